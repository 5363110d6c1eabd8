import {HOUR, SECOND} from '../../../domain/dates';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';

const MAX_LOOKUPS_AN_HOUR = 10;

/** Keeps a member from listing the others. Call it outside a transaction, so that a miss stays counted. */
interface LookupLimit {
    count(memberId: string, registration: string): void;
    /** Giving access also tells who has a registration, which is news unless the member has just looked it up. */
    countUnlessLookedUp(memberId: string, registration: string): void;
}

export function lookupLimit({db, clock}: Context): LookupLimit {
    const selectRecent = db.prepare<{memberId: string; now: number}, {registration: string; expiresAt: number}>(`
        SELECT registration, expires_at AS expiresAt
        FROM member_lookups
        WHERE member_id = :memberId AND expires_at > :now
        ORDER BY expires_at DESC
    `);
    const insertLookup = db.prepare(`
        INSERT INTO member_lookups (member_id, registration, expires_at) VALUES (:memberId, :registration, :expiresAt)
    `);

    function count(memberId: string, registration: string): void {
        const now = clock();
        const blocking = selectRecent.all({memberId, now})[MAX_LOOKUPS_AN_HOUR - 1];
        if (blocking) {
            throw new Refusal('tooManyRequests', {retryAfterSeconds: Math.ceil((blocking.expiresAt - now) / SECOND)});
        }
        insertLookup.run({memberId, registration, expiresAt: now + HOUR});
    }

    return {
        count,
        countUnlessLookedUp(memberId, registration) {
            const recent = selectRecent.all({memberId, now: clock()});
            if (!recent.some(lookup => lookup.registration === registration)) {
                count(memberId, registration);
            }
        },
    };
}
