import {HOUR} from '../../../domain/dates';
import type {Context} from '../../context';
import {secretCipher} from './totp';

/** Far longer than a code is good for, so that correcting the server's clock does not bring a spent one back. */
const SPENT_CODE_MEMORY = HOUR;

interface SecondFactors {
    has(memberId: string): boolean;
    secretOf(memberId: string): string | undefined;
    /** Makes a base32 secret the member's confirmed factor, in place of any other. */
    save(memberId: string, secret: string): void;
    remove(memberId: string): void;
    /** False when the code of that step was spent before. */
    spend(memberId: string, step: number): boolean;
}

export function secondFactors(context: Context): SecondFactors {
    const {db, clock} = context;
    const cipher = secretCipher(context);
    const selectFactor = db.prepare<{memberId: string}, {encryptedSecret: string}>(`
        SELECT encrypted_secret AS encryptedSecret FROM second_factors WHERE member_id = :memberId
    `);
    const insertFactor = db.prepare(`
        INSERT INTO second_factors (member_id, encrypted_secret) VALUES (:memberId, :encryptedSecret)
    `);
    const deleteFactor = db.prepare('DELETE FROM second_factors WHERE member_id = :memberId');
    const insertSpentCode = db.prepare(`
        INSERT INTO spent_codes (member_id, step, expires_at) VALUES (:memberId, :step, :expiresAt)
        ON CONFLICT DO NOTHING
    `);

    return {
        has: memberId => selectFactor.get({memberId}) !== undefined,
        secretOf(memberId) {
            const factor = selectFactor.get({memberId});
            return factor && cipher.decrypt(factor.encryptedSecret);
        },
        save: db.transaction((memberId: string, secret: string) => {
            deleteFactor.run({memberId});
            insertFactor.run({memberId, encryptedSecret: cipher.encrypt(secret)});
        }),
        remove(memberId) {
            deleteFactor.run({memberId});
        },
        spend: (memberId, step) =>
            insertSpentCode.run({memberId, step, expiresAt: clock() + SPENT_CODE_MEMORY}).changes > 0,
    };
}
