import type {ReactElement} from 'react';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {QueryList} from '../../../components/queries/QueryList';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useTexts} from '../../../hooks/useTexts';
import {useTopBarAction} from '../../../navigation/topBar';
import {useMarkAllReadMutation, useNotificationsInfiniteQuery} from '../../../store/endpoints/notifications';
import {useJoinedPages} from '../../../store/paging';
import {NotificationRow} from './NotificationRow';
import {PermissionBanner} from './PermissionBanner';

export function NotificationsScreen(): ReactElement {
    const texts = useTexts().notifications;
    const dayHeading = useDayHeading();
    const pages = useNotificationsInfiniteQuery();
    const notifications = useJoinedPages(pages);
    const [markAllRead, marking] = useMarkAllReadMutation();
    useTopBarAction(notifications.currentData?.unreadCount ? texts.readAll : undefined, () => markAllRead());

    return (
        <QueryList
            query={notifications}
            header={
                <>
                    <PermissionBanner />
                    <FailureBanner error={marking.error} onRetry={() => markAllRead()} />
                </>
            }
            empty={{icon: 'bell-outline', tone: 'primary', ...texts.none}}
            keyOf={notification => notification.id}
            headingOf={notification => dayHeading(notification.createdAt)}
            renderItem={notification => <NotificationRow notification={notification} />}
        />
    );
}
