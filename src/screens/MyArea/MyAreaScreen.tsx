import type {ReactElement} from 'react';
import {Page} from '../../components/Page';
import {Tag} from '../../components/Tag';
import {useTexts} from '../../hooks/useTexts';
import {MenuSection} from '../../navigation/MenuSection';
import {selectUnreadCount} from '../../store/endpoints/notifications';
import {useAppSelector} from '../../store/hooks';
import {SignOutButton} from '../SignIn/SignOutButton';

export function MyAreaScreen(): ReactElement {
    const {sections, notifications} = useTexts();
    const unreadCount = useAppSelector(selectUnreadCount);
    const unreadTag = unreadCount > 0 && <Tag tone="error" label={notifications.newCount(unreadCount)} />;

    return (
        <Page>
            <MenuSection section="account" title={sections.account} news={{notifications: {trailing: unreadTag}}} />
            <MenuSection section="cooperative" title={sections.cooperative} />
            <SignOutButton />
        </Page>
    );
}
