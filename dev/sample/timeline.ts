import {DateTime} from 'luxon';
import {type Clock, toDate} from '../../domain/dates';

export const TIME_ZONE = 'America/Sao_Paulo';
export const SATURDAY = 6;

/** Plays the cooperative's past in order of time, whichever subject each event comes from. */
export interface Timeline {
    now: DateTime;
    /** A year ago, for what has always been there. */
    beginning: DateTime;
    /** The date that many days from today. `day(-3)` is three days ago. */
    day(offset: number): string;
    /** The same, counting only Mondays to Fridays. */
    workday(offset: number): string;
    /** Runs the event with the server's clock set back to that moment. An event may add later events. */
    at(moment: DateTime, event: () => Promise<unknown>): void;
}

interface Player {
    /** Shows the real time, except during an event. */
    clock: Clock;
    play(): Promise<void>;
}

/** A moment at the cooperative, such as `on(day(-3), '08:30')`. */
export function on(date: string, time: string): DateTime {
    return DateTime.fromISO(`${date}T${time}`, {zone: TIME_ZONE});
}

export function newTimeline(realClock: Clock): Timeline & Player {
    const now = DateTime.fromMillis(realClock(), {zone: TIME_ZONE});
    const events: {time: number; run(): Promise<unknown>}[] = [];
    let eventTime: number | null = null;

    return {
        now,
        beginning: now.minus({years: 1}),
        day: offset => toDate(now.plus({days: offset})),
        workday(offset) {
            let day = now;
            for (let counted = 0; counted < Math.abs(offset); counted += 1) {
                do {
                    day = day.plus({days: Math.sign(offset)});
                } while (day.weekday >= SATURDAY);
            }
            return toDate(day);
        },
        at(moment, run) {
            // An event of "today at 09:00" has to have happened even when the preview starts at 07:00.
            events.push({time: Math.min(moment.toMillis(), now.toMillis()), run});
            events.sort((first, second) => first.time - second.time);
        },
        clock: () => eventTime ?? realClock(),
        async play() {
            for (let event = events.shift(); event; event = events.shift()) {
                eventTime = event.time;
                await event.run();
            }
            eventTime = null;
        },
    };
}
