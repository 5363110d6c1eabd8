import notifee, {AlarmType, AuthorizationStatus} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {createAlerts} from './alerts';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const NOTICE = {id: 'notice', title: 'Corn', body: 'Moisture <14% & clean\nGate 2', link: null};

function alertsOn(os, language = 'en') {
    notifee.getInitialNotification.mockResolvedValue(null);
    jest.replaceProperty(Platform, 'OS', os);
    return createAlerts(language, () => 1000);
}

function shown() {
    return notifee.displayNotification.mock.lastCall[0];
}

test("Android's channel is named in the phone's language", async () => {
    await alertsOn('android', 'pt').show(NOTICE);

    expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({name: 'Avisos e lembretes'}));
});

test('tapping an alert on Android opens the app', async () => {
    await alertsOn('android').show(NOTICE);

    expect(shown().android.pressAction).toEqual({id: 'default'});
});

test.each([
    ['android', 'Moisture &lt;14% &amp; clean<br>Gate 2'],
    ['ios', NOTICE.body],
])("staff's text stays text on %s", async (os, body) => {
    await alertsOn(os).show(NOTICE);

    expect(shown().body).toBe(body);
});

test.each([
    ['seed-pickups/1', {shownAt: '1000', link: 'seed-pickups/1'}],
    [null, {shownAt: '1000'}],
])('an alert with link %s carries only strings', async (link, data) => {
    await alertsOn('ios').show({...NOTICE, link});

    expect(shown().data).toStrictEqual(data);
});

test('a reminder needs no exact-alarm permission', async () => {
    await alertsOn('android').schedule(NOTICE, 5000);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger).toMatchObject({timestamp: 5000, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}});
});

test.each([
    {status: 'AUTHORIZED', channelBlocked: false, allowed: true},
    {status: 'AUTHORIZED', channelBlocked: true, allowed: false},
    {status: 'DENIED', channelBlocked: false, allowed: false},
    {status: 'NOT_DETERMINED', channelBlocked: false, allowed: false},
])('alerts need both the permission and the channel: %j', async ({status, channelBlocked, allowed}) => {
    notifee.getNotificationSettings.mockResolvedValue({authorizationStatus: AuthorizationStatus[status]});
    notifee.isChannelBlocked.mockResolvedValue(channelBlocked);

    expect(await alertsOn('android').isAllowed()).toBe(allowed);
});

test("iOS opens the app's page in Settings", async () => {
    await alertsOn('ios').openSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
});
