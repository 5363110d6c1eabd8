import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {lockout} from '../signIn/lockout';
import {secondFactors} from './secondFactors';
import {stepOfCode} from './totp';

/** Spends a code of the member's factor, or refuses. Call it outside a transaction, so that a wrong one stays counted. */
export function codeChecker(context: Context): (memberId: string, code: string) => void {
    const factors = secondFactors(context);
    const matchCode = codeMatcher(context);

    return (memberId, code) => {
        const step = matchCode(memberId, factors.secretOf(memberId), code);
        if (!factors.spend(memberId, step)) {
            throw invalid({code: 'codeUsed'});
        }
    };
}

/** Gives the step of a code, or refuses and counts it as wrong. It also serves a secret that is not confirmed yet. */
export function codeMatcher(context: Context): (memberId: string, secret: string | undefined, code: string) => number {
    const lock = lockout(context, 'code');

    return (memberId, secret, code) => {
        lock.refuseIfLocked(memberId);
        const step = secret === undefined ? null : stepOfCode(secret, code, context.clock());
        if (step === null) {
            lock.countWrongAttempt(memberId);
            throw invalid({code: 'wrongCode'});
        }
        return step;
    };
}
