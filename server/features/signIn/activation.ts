import type {Activation} from '../../../domain/signIn';
import type {Context} from '../../context';
import {invalid, Refusal} from '../../http/errors';
import {notifier} from '../notifications/notifier';
import {secondFactors} from '../secondFactor/secondFactors';
import {ACCOUNT_RECOVERED} from '../security/notices';
import {accountClosing} from './accountClosing';
import {activationCodes} from './activationCodes';
import {lockout} from './lockout';
import {hashPassword} from './passwordHashing';
import {passwords} from './passwords';
import {passwordWeakness} from './passwordWeakness';
import {accountQueries} from './queries';

/** Trades an activation code for a new password. */
export function activation(context: Context): (request: Activation) => Promise<void> {
    const accounts = accountQueries(context);
    const codes = activationCodes(context);
    const passwordStore = passwords(context);
    const factors = secondFactors(context);
    const closing = accountClosing(context);
    const passwordLock = lockout(context, 'password');
    const codeLock = lockout(context, 'code');
    const notify = notifier(context);

    const spendCode = context.db.transaction((memberId: string, activationCode: string, passwordHash: string) => {
        // Another request may have spent it while the password was being hashed.
        const code = codes.find(memberId, activationCode);
        if (!code) {
            throw new Refusal('wrongCredentials');
        }
        if (code.resetsFactor) {
            factors.remove(memberId);
        }
        if (passwordStore.has(memberId)) {
            notify(memberId, ACCOUNT_RECOVERED);
        }
        closing.endAccess(memberId);
        passwordStore.save(memberId, passwordHash);
        passwordLock.lift(memberId);
        codeLock.lift(memberId);
    });

    return async ({activationCode, password, ...identity}) => {
        const account = accounts.find(identity);
        // The code comes first, since a verdict on the password would confirm a guess at the tax number.
        if (!account?.active || !codes.find(account.id, activationCode)) {
            throw new Refusal('wrongCredentials');
        }
        const weakness = passwordWeakness(password, account.taxId);
        if (weakness) {
            throw invalid({password: weakness});
        }
        spendCode.immediate(account.id, activationCode, await hashPassword(password));
    };
}
