import {atItsOffset} from '../../domain/dates';
import {FORMATS} from '../../domain/formats';
import {languageOf} from '../../domain/languages';
import type {Pickup} from '../../domain/seedPickups';
import {textsFor} from '../locales/texts';
import type {LocalAlert, Services, Unsubscribe} from '../services/services';
import type {AppStore} from '../store/createStore';
import {savedPickups} from '../store/endpoints/seedPickups';
import {onChange} from '../store/onChange';

const EVENING = {hour: 18, minute: 0};

/** Keeps one reminder on the phone for each open pickup, on the evening before it. */
export function remindOfPickups(store: AppStore, services: Services): Unsubscribe {
    // One pass at a time, so that an earlier pass cannot bring back a reminder that a later one removed.
    let passes = Promise.resolve();

    async function reschedule(): Promise<void> {
        const scheduledIds = await services.alerts.scheduledIds();
        const pickups = savedPickups.select(store.getState())?.data.items ?? [];
        const reminders = pickups
            .filter(pickup => pickup.status === 'booked')
            .map(pickup => reminderOf(pickup, services))
            .filter(reminder => reminder.at > services.clock());
        const outdatedIds = scheduledIds.filter(id => !reminders.some(({alert}) => alert.id === id));

        await Promise.all([
            ...outdatedIds.map(id => services.alerts.cancel(id)),
            ...reminders.map(({alert, at}) => services.alerts.schedule(alert, at)),
        ]);
    }

    function queuePass(): void {
        passes = passes.then(reschedule).catch(services.crashReports.report);
    }

    queuePass();
    return onChange(store, savedPickups.select, queuePass);
}

function reminderOf(pickup: Pickup, {device}: Services): {alert: LocalAlert; at: number} {
    const texts = textsFor(device).pass;
    const start = atItsOffset(pickup.slot.start);
    const time = FORMATS[languageOf(device.languageTag)].time(start);
    return {
        alert: {
            id: `reminder-${pickup.id}`,
            title: texts.reminderTitle,
            body: texts.reminderBody(time, pickup.unit.name),
            link: `seed-pickups/${pickup.id}`,
        },
        at: start.minus({days: 1}).set(EVENING).toMillis(),
    };
}
