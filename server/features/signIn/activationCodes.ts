import {HOUR, toInstant} from '../../../domain/dates';
import type {Context} from '../../context';
import {deriveKey, keyedHash, randomReadableCode} from '../../secrets';

const CODE_LENGTH = 12;
const LIFETIME = 72 * HOUR;

interface ValidCode {
    resetsFactor: 0 | 1;
}

interface ActivationCodes {
    /** Replaces the code that the member had. */
    issue(memberId: string, options: {resetSecondFactor: boolean}): {activationCode: string; expiresAt: string};
    find(memberId: string, typedCode: string): ValidCode | undefined;
    remove(memberId: string): void;
}

export function activationCodes({db, clock, settings}: Context): ActivationCodes {
    const key = deriveKey(settings.SERVER_SECRET, 'activation codes');
    const hashOf = (typedCode: string): string => keyedHash(key, typedCode.replace(/[\s\p{Pd}]/gu, '').toUpperCase());
    const saveCode = db.prepare(`
        INSERT OR REPLACE INTO activation_codes (member_id, code_hash, resets_factor, expires_at)
        VALUES (:memberId, :codeHash, :resetsFactor, :expiresAt)
    `);
    const selectCode = db.prepare<{memberId: string; codeHash: string; now: number}, ValidCode>(`
        SELECT resets_factor AS resetsFactor
        FROM activation_codes
        WHERE member_id = :memberId AND code_hash = :codeHash AND expires_at > :now
    `);
    const deleteCode = db.prepare('DELETE FROM activation_codes WHERE member_id = :memberId');

    return {
        issue(memberId, {resetSecondFactor}) {
            const activationCode = randomReadableCode(CODE_LENGTH);
            const codeHash = hashOf(activationCode);
            const expiresAt = clock() + LIFETIME;
            saveCode.run({memberId, codeHash, resetsFactor: Number(resetSecondFactor), expiresAt});
            return {activationCode, expiresAt: toInstant(expiresAt)};
        },
        find: (memberId, typedCode) => selectCode.get({memberId, codeHash: hashOf(typedCode), now: clock()}),
        remove(memberId) {
            deleteCode.run({memberId});
        },
    };
}
