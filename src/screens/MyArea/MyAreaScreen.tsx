import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Page} from '../../components/Page';
import {Tag} from '../../components/Tag';
import {useTexts} from '../../hooks/useTexts';
import {MenuSection} from '../../navigation/MenuSection';
import {selectUnreadCount} from '../../store/endpoints/notifications';
import {useAppSelector} from '../../store/hooks';
import {SignOutButton} from '../SignIn/SignOutButton';
import {AboutTheApp} from './AboutTheApp';
import {ProfileCard} from './Profile/ProfileCard';

export function MyAreaScreen(): ReactElement {
    const {sections, notifications} = useTexts();
    const unreadCount = useAppSelector(selectUnreadCount);
    const unreadTag = unreadCount > 0 && <Tag tone="error" label={notifications.newCount(unreadCount)} />;

    return (
        <Page>
            <ProfileCard />
            <MenuSection section="account" title={sections.account} news={{notifications: {trailing: unreadTag}}} />
            <MenuSection section="cooperative" title={sections.cooperative} />
            <Card flush>
                <SignOutButton />
            </Card>
            <AboutTheApp />
        </Page>
    );
}
