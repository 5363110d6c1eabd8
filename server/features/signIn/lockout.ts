import {MINUTE, SECOND} from '../../../domain/dates';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';

const MAX_WRONG_ATTEMPTS = 5;

/** How long a wrong attempt counts, and how long the lock then lasts. */
const LOCK_PERIOD = 15 * MINUTE;

interface Lockout {
    refuseIfLocked(subject: string): void;
    /** Call it outside a transaction, or the refusal that follows takes the count back. */
    countWrongAttempt(subject: string): void;
    lift(subject: string): void;
}

export function lockout({db, clock}: Context, kind: 'password' | 'code'): Lockout {
    const selectAttempts = db.prepare<{kind: string; subject: string; now: number}, {expiresAt: number}>(`
        SELECT expires_at AS expiresAt
        FROM wrong_attempts
        WHERE subject = :subject AND kind = :kind AND expires_at > :now
    `);
    const insertAttempt = db.prepare(`
        INSERT INTO wrong_attempts (kind, subject, expires_at) VALUES (:kind, :subject, :expiresAt)
    `);
    const extendAttempts = db.prepare(`
        UPDATE wrong_attempts SET expires_at = :expiresAt
        WHERE subject = :subject AND kind = :kind AND expires_at > :now
    `);
    const deleteAttempts = db.prepare('DELETE FROM wrong_attempts WHERE subject = :subject AND kind = :kind');

    return {
        refuseIfLocked(subject) {
            const now = clock();
            const lockingAttempt = selectAttempts.all({kind, subject, now})[MAX_WRONG_ATTEMPTS - 1];
            if (lockingAttempt) {
                throw new Refusal('locked', {retryAfterSeconds: Math.ceil((lockingAttempt.expiresAt - now) / SECOND)});
            }
        },
        countWrongAttempt: db.transaction((subject: string) => {
            const now = clock();
            const expiresAt = now + LOCK_PERIOD;
            insertAttempt.run({kind, subject, expiresAt});
            if (selectAttempts.all({kind, subject, now}).length >= MAX_WRONG_ATTEMPTS) {
                // The lock runs from the last attempt, so the earlier ones must count for as long.
                extendAttempts.run({kind, subject, now, expiresAt});
            }
        }),
        lift(subject) {
            deleteAttempts.run({kind, subject});
        },
    };
}
