import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {ApplicationMock} from 'react-native-navigation/Mock';
import {startApp} from '../../src/startApp';
import {startFakeServer} from '../fakeServer/fakeServer';
import {addAccount, signIn} from '../server/accounts';
import {newCooperative} from '../server/cooperative';
import {fakeServices} from './fakeServices';
import {settle} from './settle';

const phonesInUse = [];
const appStateListeners = new Set();

AppState.addEventListener.mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
});

afterEach(async () => {
    for (const phone of phonesInUse.splice(0)) {
        await phone.quit();
        phone.server.close();
    }
});

/** A phone with the app newly installed, and a cooperative of its own with one `member` who can sign in. */
export async function newPhone({languageTag = 'en-US', clockError = 0, member: details = {}} = {}) {
    const cooperative = newCooperative();
    const member = addAccount(cooperative, details);
    const server = await startFakeServer(cooperative);
    const {services, state} = fakeServices({
        apiUrl: server.url,
        clock: () => cooperative.clock() + clockError,
        languageTag,
    });
    let running = null;

    const phone = {
        cooperative,
        member,
        server,
        services,
        keychain: state.keychain,
        storage: state.storage,
        reminders: state.reminders,
        webView: state.webView,

        /** A cold start. With `settled: false` it does not wait for the server's answers. */
        async launch({settled = true} = {}) {
            await phone.quit();
            const app = startApp(services);
            await app.launch();
            running = {app, view: render(<ApplicationMock entryPoint={() => {}} />)};
            if (settled) {
                await settle();
            }
        },

        launchAtSignIn() {
            state.storage.set('onboardingDone', 'true');
            return phone.launch();
        },

        /** A cold start with a session already in the keychain. */
        async launchSignedIn(account = member) {
            const {refreshToken} = await signIn(cooperative, account);
            state.keychain.set('session', JSON.stringify({refreshToken, member: {id: account.id, name: account.name}}));
            await phone.launchAtSignIn();
        },

        /** Android builds a new window around JavaScript that is still running. */
        async rebuildWindow() {
            await act(() => running.app.launch());
            await settle();
        },

        async quit() {
            running?.view.unmount();
            running?.app.stop();
            running = null;
        },

        async setOnline(online) {
            state.online = online;
            server.setFault(online ? null : {kind: 'unreachable'});
            await act(async () => state.connectivityListeners.forEach(listener => listener(online)));
        },

        /** Switches to another app and back. */
        async leaveAndReturn() {
            for (const status of ['background', 'active']) {
                await act(async () => appStateListeners.forEach(listener => listener(status)));
            }
            await settle();
        },

        async tapAlert(link) {
            await act(async () => state.alertListeners.forEach(listener => listener(link)));
            await settle();
        },
    };
    phonesInUse.push(phone);
    return phone;
}
