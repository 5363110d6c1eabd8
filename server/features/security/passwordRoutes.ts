import {passwordChangeSchema} from '../../../domain/security';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {type MemberCaller, memberRoute, type Route} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {codeChecker} from '../secondFactor/codeChecker';
import {accountClosing} from '../signIn/accountClosing';
import {addressLimit} from '../signIn/addressLimit';
import {hashPassword} from '../signIn/passwordHashing';
import {passwords} from '../signIn/passwords';
import {passwordWeakness} from '../signIn/passwordWeakness';
import {accountQueries} from '../signIn/queries';
import {PASSWORD_CHANGED} from './notices';

export function passwordRoutes(context: Context): Route[] {
    const accounts = accountQueries(context);
    const passwordStore = passwords(context);
    const checkCode = codeChecker(context);
    const closing = accountClosing(context);
    const notify = notifier(context);

    const replacePassword = context.db.transaction((caller: MemberCaller, hash: string) => {
        passwordStore.save(caller.memberId, hash);
        closing.signOutElsewhere(caller);
        notify(caller.memberId, PASSWORD_CHANGED);
    });

    return [
        memberRoute({
            method: 'put',
            path: '/me/password',
            summary: 'Change the password, which ends the other sessions and all device trust',
            middleware: addressLimit(context),
            body: passwordChangeSchema,
            async handle({memberId, sessionId, body}) {
                const weakness = passwordWeakness(body.newPassword, accounts.get(memberId).taxId);
                if (weakness) {
                    throw invalid({newPassword: weakness});
                }
                // Hashed first, so that no other request can run between the checks and the change.
                const hash = await hashPassword(body.newPassword);
                if (!(await passwordStore.attempt(memberId, body.currentPassword))) {
                    throw invalid({currentPassword: 'wrongPassword'});
                }
                checkCode(memberId, body.code);
                replacePassword({memberId, sessionId}, hash);
            },
        }),
    ];
}
