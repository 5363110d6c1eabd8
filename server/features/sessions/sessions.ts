import {randomUUID} from 'node:crypto';
import {DAY} from '../../../domain/dates';
import type {Language} from '../../../domain/languages';
import type {Context} from '../../context';
import type {MemberCaller} from '../../http/route';
import {accountQueries} from '../signIn/queries';

const LIFETIME = 30 * DAY;

interface Sessions {
    /** From then on, the server writes to the member in this language. */
    start(session: {memberId: string; deviceId: string | null; language: Language}): MemberCaller;
    /** Ends the idleness, and adds nothing to the session's lifetime. */
    revive(sessionId: string): void;
    end(sessionId: string): void;
    endAll(memberId: string, keptSessionId: string | null): void;
}

export function sessions(context: Context): Sessions {
    const {db, clock} = context;
    const accounts = accountQueries(context);
    const insertSession = db.prepare(`
        INSERT INTO sessions (id, member_id, device_id, last_active_at, expires_at)
        VALUES (:sessionId, :memberId, :deviceId, :now, :expiresAt)
    `);
    const reviveSession = db.prepare('UPDATE sessions SET last_active_at = :now WHERE id = :sessionId');
    const deleteSession = db.prepare('DELETE FROM sessions WHERE id = :sessionId');
    const deleteSessions = db.prepare('DELETE FROM sessions WHERE member_id = :memberId AND id IS NOT :keptSessionId');

    return {
        start({memberId, deviceId, language}) {
            const sessionId = randomUUID();
            const now = clock();
            insertSession.run({sessionId, memberId, deviceId, now, expiresAt: now + LIFETIME});
            accounts.setLanguage(memberId, language);
            return {memberId, sessionId};
        },
        revive(sessionId) {
            reviveSession.run({sessionId, now: clock()});
        },
        end(sessionId) {
            deleteSession.run({sessionId});
        },
        endAll(memberId, keptSessionId) {
            deleteSessions.run({memberId, keptSessionId});
        },
    };
}
