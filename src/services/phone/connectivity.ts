import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import {SECOND} from '../../../domain/dates';
import type {Connectivity, Unsubscribe} from '../services';

const PROBE_TIMEOUT = 15 * SECOND;
const PROBE_RETRY_DELAY = 5 * SECOND;

// Going offline disables every submit button, so a loss has to last before it counts. A recovery counts at once.
const TIME_TO_SWITCH_NETWORKS = 2 * SECOND;
const TIME_FOR_ANOTHER_PROBE = PROBE_RETRY_DELAY + PROBE_TIMEOUT;

export function createConnectivity(apiUrl: string): Connectivity {
    const answerListeners = new Set<() => void>();

    NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityRequestTimeout: PROBE_TIMEOUT,
        reachabilityShortTimeout: PROBE_RETRY_DELAY,
        useNativeReachability: false,
        // Any answer proves the connection. A server that answers 5xx is down, and the screens offer Retry for that.
        reachabilityTest: async () => {
            // NetInfo still passes on Android's own verdict, and does not correct it when the next probe succeeds.
            answerListeners.forEach(onAnswer => onAnswer());
            return true;
        },
    });

    function subscribe(listener: (online: boolean) => void): Unsubscribe {
        let reported: boolean | undefined;
        let pendingLoss: ReturnType<typeof setTimeout> | undefined;

        function report(online: boolean): void {
            clearTimeout(pendingLoss);
            if (online !== reported) {
                reported = online;
                listener(online);
            }
        }

        function reportLossAfter(delay: number): void {
            clearTimeout(pendingLoss);
            pendingLoss = setTimeout(() => report(false), delay);
        }

        function onChange({isConnected, isInternetReachable}: NetInfoState): void {
            if (reported === undefined) {
                report(isConnected !== false);
            }
            if (isConnected === false) {
                reportLossAfter(TIME_TO_SWITCH_NETWORKS);
            } else if (isInternetReachable === false) {
                reportLossAfter(TIME_FOR_ANOTHER_PROBE);
            } else {
                report(true);
            }
        }

        const onAnswer = (): void => report(true);
        answerListeners.add(onAnswer);
        const stopListening = NetInfo.addEventListener(onChange);

        return () => {
            stopListening();
            answerListeners.delete(onAnswer);
            clearTimeout(pendingLoss);
        };
    }

    return {subscribe};
}
