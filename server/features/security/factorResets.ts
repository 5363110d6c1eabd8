import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {ENROLMENT_LIFETIME, randomSecret, secretCipher} from '../secondFactor/totp';

/** New secrets that wait for their first code. Each is known only to the session that asked for it. */
interface FactorResets {
    /** Refuses a session that ended while its password was being checked. */
    start(sessionId: string): string;
    secretOf(sessionId: string): string | undefined;
}

export function factorResets(context: Context): FactorResets {
    const {db, clock} = context;
    const cipher = secretCipher(context);
    const saveReset = db.prepare(`
        INSERT OR REPLACE INTO factor_resets (session_id, encrypted_secret, expires_at)
        SELECT id, :encrypted, :expiresAt FROM sessions WHERE id = :sessionId
    `);
    const selectReset = db.prepare<{sessionId: string; now: number}, {encrypted: string}>(`
        SELECT encrypted_secret AS encrypted FROM factor_resets WHERE session_id = :sessionId AND expires_at > :now
    `);

    return {
        start(sessionId) {
            const secret = randomSecret();
            const expiresAt = clock() + ENROLMENT_LIFETIME;
            if (saveReset.run({sessionId, encrypted: cipher.encrypt(secret), expiresAt}).changes === 0) {
                throw new Refusal('signedOut');
            }
            return secret;
        },
        secretOf(sessionId) {
            const reset = selectReset.get({sessionId, now: clock()});
            return reset && cipher.decrypt(reset.encrypted);
        },
    };
}
