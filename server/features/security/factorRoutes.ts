import {factorConfirmationSchema, factorResetSchema} from '../../../domain/security';
import {enrolmentSchema} from '../../../domain/signIn';
import type {Context} from '../../context';
import {invalid, Refusal} from '../../http/errors';
import {type MemberCaller, memberRoute, type Route} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {codeChecker, codeMatcher} from '../secondFactor/codeChecker';
import {secondFactors} from '../secondFactor/secondFactors';
import {enrolmentOf} from '../secondFactor/totp';
import {accountClosing} from '../signIn/accountClosing';
import {addressLimit} from '../signIn/addressLimit';
import {passwords} from '../signIn/passwords';
import {accountQueries} from '../signIn/queries';
import {factorResets} from './factorResets';
import {FACTOR_CHANGED} from './notices';

export function factorRoutes(context: Context): Route[] {
    const accounts = accountQueries(context);
    const passwordStore = passwords(context);
    const factors = secondFactors(context);
    const resets = factorResets(context);
    const checkCode = codeChecker(context);
    const matchCode = codeMatcher(context);
    const closing = accountClosing(context);
    const notify = notifier(context);

    const replaceFactor = context.db.transaction((caller: MemberCaller, secret: string, step: number) => {
        factors.save(caller.memberId, secret);
        factors.spend(caller.memberId, step);
        closing.signOutElsewhere(caller);
        notify(caller.memberId, FACTOR_CHANGED);
    });

    return [
        memberRoute({
            method: 'post',
            path: '/me/2fa/reset',
            summary: 'Get the secret for a new authenticator. The old one works until the new one is confirmed',
            middleware: addressLimit(context),
            body: factorResetSchema,
            reply: enrolmentSchema,
            async handle({memberId, sessionId, body}) {
                if (!(await passwordStore.attempt(memberId, body.password))) {
                    throw invalid({password: 'wrongPassword'});
                }
                checkCode(memberId, body.code);
                return enrolmentOf(resets.start(sessionId), accounts.get(memberId).registration);
            },
        }),
        memberRoute({
            method: 'post',
            path: '/me/2fa/confirm',
            summary: 'Switch to the new authenticator, which ends the other sessions and all device trust',
            body: factorConfirmationSchema,
            handle({memberId, sessionId, body}) {
                const secret = resets.secretOf(sessionId);
                if (!secret) {
                    throw new Refusal('wrongStatus', {message: 'No new authenticator is waiting. Start again.'});
                }
                const step = matchCode(memberId, secret, body.code);
                // A retry after a lost reply succeeds too, or the member would think that the old factor still works.
                if (factors.secretOf(memberId) !== secret) {
                    replaceFactor({memberId, sessionId}, secret, step);
                }
            },
        }),
    ];
}
