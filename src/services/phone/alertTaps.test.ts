import notifee, {EventType} from '@notifee/react-native';
import {watchAlertTaps} from './alertTaps';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const REMINDER = {id: 'reminder', data: {shownAt: '1000', link: 'seed-pickups/1'}};

async function launchedBy(notification) {
    notifee.getInitialNotification.mockResolvedValue(notification && {notification});
    const onOpened = watchAlertTaps();
    await notifee.getInitialNotification();
    return onOpened;
}

function linksFrom(onOpened) {
    const links = [];
    onOpened(link => links.push(link));
    return links;
}

function emit(source, notification, type = EventType.PRESS) {
    const [handler] = notifee[source].mock.lastCall;
    return handler({type, detail: {notification}});
}

test.each(['onForegroundEvent', 'onBackgroundEvent'])('a tap from %s reports its link', async source => {
    const links = linksFrom(await launchedBy(null));

    await emit(source, REMINDER);

    expect(links).toEqual(['seed-pickups/1']);
});

test('the tap that launched the app waits for the first subscriber only', async () => {
    const onOpened = await launchedBy(REMINDER);

    expect([linksFrom(onOpened), linksFrom(onOpened)]).toEqual([['seed-pickups/1'], []]);
});

test('a tap that arrives by two routes is reported once', async () => {
    const links = linksFrom(await launchedBy(REMINDER));

    await emit('onForegroundEvent', REMINDER);

    expect(links).toHaveLength(1);
});

test('an alert shown again under the same id can be tapped again', async () => {
    const links = linksFrom(await launchedBy(REMINDER));

    await emit('onForegroundEvent', {...REMINDER, data: {...REMINDER.data, shownAt: '2000'}});

    expect(links).toHaveLength(2);
});

test('an alert without a link reports null', async () => {
    expect(linksFrom(await launchedBy({id: 'notice', data: {shownAt: '1000'}}))).toEqual([null]);
});

test('swiping an alert away is not a tap', async () => {
    const links = linksFrom(await launchedBy(null));

    await emit('onForegroundEvent', REMINDER, EventType.DISMISSED);

    expect(links).toEqual([]);
});
