import NetInfo from '@react-native-community/netinfo';
import {MINUTE, SECOND} from '../../../domain/dates';
import {createConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn(() => () => {})}));
jest.useFakeTimers();

const ONLINE = {isConnected: true, isInternetReachable: true};
const UNREACHABLE = {isConnected: true, isInternetReachable: false};
const NO_NETWORK = {isConnected: false, isInternetReachable: false};

function phoneStarting(state) {
    const reports = [];
    const unsubscribe = createConnectivity('https://coop.test/api').subscribe(online => reports.push(online));
    const [probe] = NetInfo.configure.mock.lastCall;
    const [becomes] = NetInfo.addEventListener.mock.lastCall;
    becomes(state);

    function spend(duration, nextState) {
        becomes(nextState);
        jest.advanceTimersByTime(duration);
    }
    return {reports, probe, spend, unsubscribe};
}

test("the probe goes to the cooperative's own server", () => {
    expect(phoneStarting(ONLINE).probe.reachabilityUrl).toBe('https://coop.test/api/health');
});

test('a server that answers 503 is reachable', async () => {
    expect(await phoneStarting(ONLINE).probe.reachabilityTest({status: 503})).toBe(true);
});

test('a launch in airplane mode is offline at once', () => {
    expect(phoneStarting(NO_NETWORK).reports).toEqual([false]);
});

test('unknown reachability is not offline', () => {
    const phone = phoneStarting(ONLINE);

    phone.spend(MINUTE, {isConnected: null, isInternetReachable: null});

    expect(phone.reports).toEqual([true]);
});

test.each([
    ['a switch between networks', SECOND, NO_NETWORK],
    ['one lost probe', 10 * SECOND, UNREACHABLE],
])('%s is not reported', (_, duration, state) => {
    const phone = phoneStarting(ONLINE);

    phone.spend(duration, state);
    phone.spend(MINUTE, ONLINE);

    expect(phone.reports).toEqual([true]);
});

test.each([NO_NETWORK, UNREACHABLE])('a loss that lasts is offline: %j', state => {
    const phone = phoneStarting(ONLINE);

    phone.spend(MINUTE, state);

    expect(phone.reports).toEqual([true, false]);
});

test('a returning signal is reported at once', () => {
    const phone = phoneStarting(NO_NETWORK);

    phone.spend(0, ONLINE);

    expect(phone.reports).toEqual([false, true]);
});

test("an answer from the server outweighs Android's own verdict", async () => {
    const phone = phoneStarting(UNREACHABLE);

    await phone.probe.reachabilityTest({status: 200});
    jest.advanceTimersByTime(MINUTE);

    expect(phone.reports).toEqual([true]);
});

test('nothing is reported after unsubscribing', () => {
    const phone = phoneStarting(UNREACHABLE);

    phone.unsubscribe();
    jest.advanceTimersByTime(MINUTE);

    expect(phone.reports).toEqual([true]);
});
