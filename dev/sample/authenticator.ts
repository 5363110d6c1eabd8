import {TOTP} from 'otpauth';
import {SECOND} from '../../domain/dates';
import type {Context} from '../../server/context';
import {secondFactors} from '../../server/features/secondFactor/secondFactors';
import {secretCipher} from '../../server/features/secondFactor/totp';
import type {NextCode} from '../server/panelState';
import type {Person} from './people';
import {memberIdOf} from './sessions';

/** Null for a member with no second factor. It never offers the last step's code, which may run out while being typed. */
export function nextCodeOf(context: Context, person: Person): NextCode | null {
    const memberId = memberIdOf(context, person);
    const secret = secondFactors(context).secretOf(memberId);
    if (!secret) {
        return null;
    }

    const totp = new TOTP({secret});
    const now = context.clock();
    const spentSteps = context.db.prepare('SELECT step FROM spent_codes WHERE member_id = ?').pluck().all(memberId);
    const unspent = [now, now + totp.period * SECOND].find(
        timestamp => !spentSteps.includes(totp.counter({timestamp})),
    );
    return unspent
        ? {code: totp.generate({timestamp: unspent})}
        : {waitSeconds: Math.ceil(totp.remaining({timestamp: now}) / SECOND)};
}

/** The code of a factor that the member is setting up, at first sign-in or in a reset. Null at any other time. */
export function enrolmentCodeOf(context: Context, person: Person): string | null {
    const selectPending = context.db.prepare<{memberId: string; now: number}, {encryptedSecret: string}>(`
        SELECT encrypted_secret AS encryptedSecret
        FROM (
            SELECT member_id, encrypted_secret, expires_at FROM challenges
            UNION ALL
            SELECT member_id, encrypted_secret, factor_resets.expires_at
            FROM factor_resets JOIN sessions ON sessions.id = session_id
        )
        WHERE member_id = :memberId AND encrypted_secret IS NOT NULL AND expires_at > :now
        ORDER BY expires_at DESC
    `);
    const now = context.clock();
    const pending = selectPending.get({memberId: memberIdOf(context, person), now});
    if (!pending) {
        return null;
    }
    return new TOTP({secret: secretCipher(context).decrypt(pending.encryptedSecret)}).generate({timestamp: now});
}
