import {MINUTE} from '../../../domain/dates';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';

const IDLE_LIMIT = 15 * MINUTE;

/** A write on every request would cost more than the request itself. */
const WRITE_INTERVAL = MINUTE;

interface SessionActivity {
    /** Refuses a session that has ended or gone idle. */
    admit(sessionId: string, options: {isActivity: boolean}): void;
}

export function sessionActivity({db, clock}: Context): SessionActivity {
    const selectSession = db.prepare<{sessionId: string; now: number}, {lastActiveAt: number}>(`
        SELECT last_active_at AS lastActiveAt FROM sessions WHERE id = :sessionId AND expires_at > :now
    `);
    const markActive = db.prepare('UPDATE sessions SET last_active_at = :now WHERE id = :sessionId');

    return {
        admit(sessionId, {isActivity}) {
            const now = clock();
            const session = selectSession.get({sessionId, now});
            if (!session) {
                throw new Refusal('signedOut');
            }
            const quietFor = now - session.lastActiveAt;
            if (quietFor > IDLE_LIMIT) {
                throw new Refusal('sessionIdle');
            }
            if (isActivity && quietFor >= WRITE_INTERVAL) {
                markActive.run({sessionId, now});
            }
        },
    };
}
