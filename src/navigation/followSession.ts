import {openTappedAlerts} from '../alerts/openTappedAlerts';
import {pollNotifications} from '../alerts/pollNotifications';
import {remindOfPickups} from '../alerts/remindOfPickups';
import type {Services, Unsubscribe} from '../services/services';
import {api} from '../store/api';
import type {AppStore, RootState} from '../store/createStore';
import {onChange} from '../store/onChange';
import type {Router} from './router';

export interface SessionFollower {
    /** Shows the tabs or Sign-in, whichever the session calls for. */
    showRoot(): Promise<void>;
    stop(): void;
}

/** Keeps the root screen, and the work that runs for as long as a member is signed in, in step with the session. */
export function followSession(store: AppStore, services: Services, router: Router): SessionFollower {
    let memberWork: Unsubscribe[] = [];

    function stopMemberWork(): void {
        memberWork.forEach(stop => stop());
        memberWork = [];
    }

    async function showRoot(): Promise<void> {
        stopMemberWork();
        const {member} = store.getState().session;
        services.crashReports.setMemberId(member?.id ?? null);
        if (!member) {
            store.dispatch(api.util.resetApiState());
            services.alerts.cancelAll().catch(services.crashReports.report);
            await router.showEntrance('SignIn');
            return;
        }

        await router.showTabs();
        // The server may have ended the session while the tabs were opening.
        if (store.getState().session.member) {
            memberWork = [
                askForCodeWhenIdle(store, router),
                pollNotifications(store, services, router),
                remindOfPickups(store, services),
                openTappedAlerts(services, router),
            ];
        }
    }

    const stopFollowing = onChange(store, state => state.session.member?.id, showRoot);
    return {
        showRoot,
        stop() {
            stopFollowing();
            stopMemberWork();
        },
    };
}

/** No code can be checked without a signal, so the prompt then steps aside and the saved pass stays in reach. */
function askForCodeWhenIdle(store: AppStore, router: Router): Unsubscribe {
    const needsCode = ({session, phone}: RootState): boolean => session.idle && phone.online;
    if (needsCode(store.getState())) {
        router.showUnlock();
    }
    return onChange(store, needsCode, isNeeded => {
        if (isNeeded) {
            router.showUnlock();
        } else if (store.getState().session.member) {
            router.hideUnlock();
        }
    });
}
