import {textsFor} from './locales/texts';
import {followSession, type SessionFollower} from './navigation/followSession';
import {appWideOptions} from './navigation/options';
import {registerScreens} from './navigation/registerScreens';
import {createRouter} from './navigation/router';
import {isOnboardingDone} from './screens/Onboarding/onboardingDone';
import type {Services} from './services/services';
import {api} from './store/api';
import {createStore} from './store/createStore';
import {storeSavedLists} from './store/saved/savedStorage';
import {endSession, restoreSession} from './store/session/sessionThunks';
import {watchPhone} from './store/watchPhone';

interface RunningApp {
    /** Shows the first screen. Android calls for it again whenever it has rebuilt the app's window. */
    launch(): Promise<void>;
    stop(): void;
}

export function startApp(services: Services): RunningApp {
    const texts = textsFor(services.device);
    const store = createStore(services);
    const router = createRouter(services, texts);
    registerScreens(services, store, router);

    const running = [watchPhone(store, services)];
    let session: SessionFollower | undefined;

    async function launch(): Promise<void> {
        services.navigation.setDefaultOptions(appWideOptions(texts, services.modalStyle));
        const isFirstLaunch = !(await isOnboardingDone(services));
        if (!session) {
            // iOS keeps the keychain when an app is deleted, and a new install must not wake up signed in.
            await store.dispatch(isFirstLaunch ? endSession('member') : restoreSession());
            session = followSession(store, services, router);
            running.push(session.stop, storeSavedLists(store, services));
        }
        await (isFirstLaunch ? router.showEntrance('Onboarding') : session.showRoot());
    }

    function stop(): void {
        running.forEach(stopWork => stopWork());
        store.dispatch(api.util.resetApiState());
    }

    return {launch, stop};
}
