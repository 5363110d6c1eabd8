import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {Notification} from '../../../../domain/notifications';
import {Icon} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {targetOfLink} from '../../../navigation/links';
import {useNavigation} from '../../../navigation/useNavigation';
import {useMarkReadMutation} from '../../../store/endpoints/notifications';

export function NotificationRow({notification}: {notification: Notification}): ReactElement {
    const texts = useTexts().notifications;
    const formats = useFormats();
    const navigation = useNavigation();
    const [markRead] = useMarkReadMutation();
    const link = notification.link ?? '';
    const target = targetOfLink(link);
    const isUnread = notification.readAt === null;
    const time = formats.time(DateTime.fromISO(notification.createdAt));

    function open(): void {
        if (isUnread) {
            markRead(notification.id);
        }
        navigation.openLink(link);
    }

    return (
        <Row
            leading={<IconTile icon={target?.icon ?? 'bullhorn-outline'} tone={isUnread ? 'primary' : 'neutral'} />}
            overline={isUnread ? `${texts.unread} · ${time}` : time}
            title={notification.title}
            subtitle={notification.body}
            accessory={isUnread ? <Icon name="circle-medium" color="error" size={24} /> : undefined}
            onPress={isUnread || target ? open : undefined}
        />
    );
}
