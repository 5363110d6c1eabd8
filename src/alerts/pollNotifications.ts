import {MINUTE} from '../../domain/dates';
import type {NotificationPage} from '../../domain/notifications';
import type {Router} from '../navigation/router';
import type {Services, Unsubscribe} from '../services/services';
import {api, STAFF_CHANGEABLE} from '../store/api';
import type {AppStore} from '../store/createStore';
import {notificationsApi, selectLatestNotifications} from '../store/endpoints/notifications';
import {onChange} from '../store/onChange';

const POLLING = {pollingInterval: MINUTE, skipPollingIfUnfocused: true};

/** While the app is open: keeps the tab's badge right, and shows one alert for each notification that arrives. */
export function pollNotifications(store: AppStore, {alerts, crashReports}: Services, router: Router): Unsubscribe {
    let knownIds: Set<string> | undefined;

    function receive(page: NotificationPage | undefined): void {
        if (!page) {
            return;
        }
        router.setBadge('MyArea', page.unreadCount);

        // What was already waiting when the app opened shows in the badge alone.
        const arrivals = page.items.filter(item => knownIds?.has(item.id) === false && item.readAt === null);
        knownIds = new Set(page.items.map(item => item.id));
        for (const {id, title, body, link} of arrivals) {
            alerts.show({id, title, body, link}).catch(crashReports.report);
        }
        if (arrivals.length > 0) {
            store.dispatch(api.util.invalidateTags([...STAFF_CHANGEABLE, {type: 'Notifications', id: 'list'}]));
        }
    }

    const polling = store.dispatch(
        notificationsApi.endpoints.latestNotifications.initiate(undefined, {subscriptionOptions: POLLING}),
    );
    receive(selectLatestNotifications(store.getState()));
    const stopReceiving = onChange(store, selectLatestNotifications, receive);

    return () => {
        polling.unsubscribe();
        stopReceiving();
    };
}
