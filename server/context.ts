import type {Database} from 'better-sqlite3';
import {DateTime} from 'luxon';
import {type Clock, toDate} from '../domain/dates';
import type {Settings} from './settings';

/** What every feature is built from. */
export interface Context {
    db: Database;
    clock: Clock;
    settings: Settings;
}

/** The present moment at the cooperative, wherever the server or the member may be. */
export function localNow({clock, settings}: Context): DateTime {
    return DateTime.fromMillis(clock(), {zone: settings.TIME_ZONE});
}

export function today(context: Context): string {
    return toDate(localNow(context));
}
