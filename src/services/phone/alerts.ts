import notifee, {
    AlarmType,
    AndroidImportance,
    AndroidStyle,
    AuthorizationStatus,
    TriggerType,
    type Notification,
    type NotificationSettings,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {Clock} from '../../../domain/dates';
import type {Language} from '../../../domain/languages';
import type {Alerts, LocalAlert} from '../services';
import {watchAlertTaps} from './alertTaps';

const CHANNEL_ID = 'notices';
const CHANNEL_NAMES: Record<Language, string> = {en: 'Notices and reminders', pt: 'Avisos e lembretes'};
const ICON_COLOR = '#1E5B3A';

/** Android reads a notification's title and body as HTML. */
function toHtml(text: string): string {
    return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

async function androidContent({title, body}: LocalAlert, language: Language): Promise<Notification> {
    // Creating the channel again keeps the member's choices, and renames it if the phone's language has changed.
    const channelId = await notifee.createChannel({
        id: CHANNEL_ID,
        name: CHANNEL_NAMES[language],
        importance: AndroidImportance.HIGH,
        sound: 'default',
    });
    return {
        title: toHtml(title),
        body: toHtml(body),
        android: {
            channelId,
            smallIcon: 'ic_notification',
            color: ICON_COLOR,
            pressAction: {id: 'default'},
            style: {type: AndroidStyle.BIGTEXT, text: toHtml(body)},
        },
    };
}

function iosContent({title, body}: LocalAlert): Notification {
    return {title, body, ios: {sound: 'default'}};
}

async function allowsAlerts({authorizationStatus}: NotificationSettings): Promise<boolean> {
    return authorizationStatus === AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL_ID));
}

export function createAlerts(language: Language, clock: Clock): Alerts {
    async function toNotification(alert: LocalAlert, shownAt: number): Promise<Notification> {
        const content = Platform.OS === 'android' ? await androidContent(alert, language) : iosContent(alert);
        // notifee refuses null as a data value.
        const data = {shownAt: String(shownAt), ...(alert.link !== null && {link: alert.link})};
        return {...content, id: alert.id, data};
    }

    return {
        isAllowed: async () => allowsAlerts(await notifee.getNotificationSettings()),
        askPermission: async () => allowsAlerts(await notifee.requestPermission()),
        openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
        async show(alert) {
            await notifee.displayNotification(await toNotification(alert, clock()));
        },
        async schedule(alert, at) {
            await notifee.createTriggerNotification(await toNotification(alert, at), {
                type: TriggerType.TIMESTAMP,
                timestamp: at,
                // An inexact alarm needs no permission, and this kind also fires while the phone dozes.
                alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
            });
        },
        scheduledIds: () => notifee.getTriggerNotificationIds(),
        cancel: id => notifee.cancelNotification(id),
        cancelAll: () => notifee.cancelAllNotifications(),
        onOpened: watchAlertTaps(),
    };
}
