import type {Connectivity} from '../../src/services/services';
import {phoneSettings} from '../phoneSettings';

export function isOnline(): boolean {
    return !phoneSettings().offline;
}

export const connectivity: Connectivity = {
    subscribe(listener) {
        let reported: boolean | undefined;
        const reportChange = (): void => {
            if (reported !== isOnline()) {
                reported = isOnline();
                listener(reported);
            }
        };
        queueMicrotask(reportChange);
        window.addEventListener('storage', reportChange);
        return () => window.removeEventListener('storage', reportChange);
    },
};

/** With no signal, a request fails on the phone and never reaches the server. */
export function cutRequestsWhileOffline(): void {
    const send = window.fetch.bind(window);
    window.fetch = (input: RequestInfo | URL, init?: RequestInit) =>
        isOnline() ? send(input, init) : Promise.reject(new TypeError('Network request failed'));
}
