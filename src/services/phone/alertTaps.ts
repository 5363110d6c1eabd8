import notifee, {EventType, type Event, type Notification} from '@notifee/react-native';
import type {Alerts} from '../services';

type Listener = (link: string | null) => void;

/**
 * Starts listening at once, because notifee wants its background handler set while the bundle loads.
 * A tap that comes before anyone has subscribed waits for the first subscriber.
 */
export function watchAlertTaps(): Alerts['onOpened'] {
    const listeners = new Set<Listener>();
    const seen = new Set<string>();
    let waiting: {link: string | null} | undefined;

    function deliver(): void {
        if (waiting && listeners.size > 0) {
            const {link} = waiting;
            waiting = undefined;
            listeners.forEach(listener => listener(link));
        }
    }

    function onTap({id, data}: Notification): void {
        // The tap that launches the app arrives both as an event and as the initial notification.
        const showing = `${id} ${data?.shownAt}`;
        if (!seen.has(showing)) {
            seen.add(showing);
            waiting = {link: typeof data?.link === 'string' ? data.link : null};
            deliver();
        }
    }

    async function onEvent({type, detail}: Event): Promise<void> {
        if (type === EventType.PRESS && detail.notification) {
            onTap(detail.notification);
        }
    }

    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(onEvent);
    notifee.getInitialNotification().then(initial => initial && onTap(initial.notification));

    return listener => {
        listeners.add(listener);
        deliver();
        return () => listeners.delete(listener);
    };
}
