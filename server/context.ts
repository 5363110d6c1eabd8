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

/** The date at the cooperative, wherever the server or the member may be. */
export function today({clock, settings}: Context): string {
    return toDate(DateTime.fromMillis(clock(), {zone: settings.TIME_ZONE}));
}
