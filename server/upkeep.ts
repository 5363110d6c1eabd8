import type {Logger} from 'pino';
import {HOUR} from '../domain/dates';
import type {Context} from './context';
import {lapseMissedPickups} from './features/seedPickups/lapseMissedPickups';
import {sessionActivity} from './features/sessions/sessionActivity';

/** A row of these has no use past its `expires_at`, so purging only frees the space. */
const EXPIRING_TABLES = [
    'activation_codes',
    'challenges',
    'factor_resets',
    'idempotency_keys',
    'member_lookups',
    'sessions',
    'spent_codes',
    'trusted_devices',
    'wrong_attempts',
];

const CHORES = [lapseMissedPickups, saveSessionActivity, purgeExpiredRows];

/** Does the chores now and every hour, until the returned function is called. */
export function startUpkeep(context: Context, log: Logger): () => void {
    function doChores(): void {
        for (const chore of CHORES) {
            try {
                chore(context);
            } catch (error) {
                log.error({err: error, chore: chore.name}, 'upkeep failed');
            }
        }
    }

    doChores();
    const timer = setInterval(doChores, HOUR);
    return () => {
        clearInterval(timer);
        saveSessionActivity(context);
    };
}

function saveSessionActivity(context: Context): void {
    sessionActivity(context).saveAll();
}

function purgeExpiredRows({db, clock}: Context): void {
    for (const table of EXPIRING_TABLES) {
        db.prepare(`DELETE FROM ${table} WHERE expires_at <= :now`).run({now: clock()});
    }
}
