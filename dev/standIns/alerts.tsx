import {type ReactElement, useEffect, useSyncExternalStore} from 'react';
import logo from '../../assets/logo.svg';
import {SECOND} from '../../domain/dates';
import type {Alerts, LocalAlert} from '../../src/services/services';
import {phoneSettings} from '../phoneSettings';
import {emitter, observable} from './observable';
import {links} from './systemSheets';

const TOAST_TIME = 6 * SECOND;

/** `setTimeout` fires at once when given more than this, which is about 25 days. */
const LONGEST_DELAY = 2 ** 31 - 1;

const onShow = observable<LocalAlert | null>(null);
const taps = emitter<string | null>();
const timers = new Map<string, number>();

async function isAllowed(): Promise<boolean> {
    return !phoneSettings().notificationsDenied;
}

async function show(alert: LocalAlert): Promise<void> {
    if (await isAllowed()) {
        onShow.set(alert);
    }
}

function unschedule(id: string): void {
    window.clearTimeout(timers.get(id));
    timers.delete(id);
}

export const alerts: Alerts = {
    isAllowed,
    askPermission: isAllowed,
    async openSettings() {
        await links.open('app-settings:');
    },
    show,
    async schedule(alert, at) {
        const fire = (): void => {
            unschedule(alert.id);
            show(alert);
        };
        unschedule(alert.id);
        timers.set(alert.id, window.setTimeout(fire, Math.min(at - Date.now(), LONGEST_DELAY)));
    },
    scheduledIds: async () => [...timers.keys()],
    cancel: async id => unschedule(id),
    async cancelAll() {
        [...timers.keys()].forEach(unschedule);
        onShow.set(null);
    },
    onOpened: taps.subscribe,
};

export function AlertToast(): ReactElement {
    const alert = useSyncExternalStore(onShow.subscribe, onShow.get);

    useEffect(() => {
        const timer = setTimeout(() => onShow.set(null), TOAST_TIME);
        return () => clearTimeout(timer);
    }, [alert]);

    const open = ({link}: LocalAlert): void => {
        onShow.set(null);
        taps.emit(link);
    };

    return (
        <div aria-live="polite">
            {alert && (
                <button className="plain-button toast" onClick={() => open(alert)}>
                    <img src={logo} alt="" />
                    <span>
                        <strong>{alert.title}</strong>
                        {alert.body}
                    </span>
                </button>
            )}
        </div>
    );
}
