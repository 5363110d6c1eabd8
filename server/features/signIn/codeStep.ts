import type {Language} from '../../../domain/languages';
import type {ChallengeAnswer, Enrolment, Tokens} from '../../../domain/signIn';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import type {MemberCaller} from '../../http/route';
import {codeChecker, codeMatcher} from '../secondFactor/codeChecker';
import {secondFactors} from '../secondFactor/secondFactors';
import {enrolmentOf, randomSecret} from '../secondFactor/totp';
import {sessions} from '../sessions/sessions';
import {sessionTokens} from '../sessions/sessionTokens';
import {trustedDevices} from '../sessions/trustedDevices';
import {challenges} from './challenges';
import {accountQueries} from './queries';

interface CodeStep {
    /** Asking again gives the same secret, which the member may already have saved. */
    enrol(challengeId: string): Enrolment;
    answer(answer: ChallengeAnswer, language: Language): Tokens;
}

/** The second step of signing in, which also revives an idle session. */
export function codeStep(context: Context): CodeStep {
    const accounts = accountQueries(context);
    const challengeStore = challenges(context);
    const factors = secondFactors(context);
    const checkCode = codeChecker(context);
    const matchCode = codeMatcher(context);
    const sessionStore = sessions(context);
    const tokens = sessionTokens(context);
    const devices = trustedDevices(context);

    return {
        enrol(challengeId) {
            const {memberId, offeredSecret} = challengeStore.get(challengeId);
            if (factors.has(memberId)) {
                throw new Refusal('alreadyEnrolled');
            }
            const secret = offeredSecret ?? randomSecret();
            challengeStore.offerSecret(challengeId, secret);
            return enrolmentOf(secret, accounts.get(memberId).registration);
        },
        answer({challengeId, code, trustDevice, deviceLabel}, language) {
            const {memberId, sessionId, offeredSecret} = challengeStore.get(challengeId);
            if (offeredSecret && !factors.has(memberId)) {
                const step = matchCode(memberId, offeredSecret, code);
                factors.save(memberId, offeredSecret);
                factors.spend(memberId, step);
            } else {
                checkCode(memberId, code);
            }

            function enterSession(): MemberCaller {
                if (sessionId) {
                    // The challenge stays open: a 401 for a retry after a lost reply would sign the member out.
                    sessionStore.revive(sessionId);
                    return {memberId, sessionId};
                }
                challengeStore.remove(challengeId);
                return sessionStore.start({memberId, deviceId: null, language});
            }

            return context.db.transaction(() => {
                const caller = enterSession();
                const deviceToken = trustDevice ? devices.trust(caller, deviceLabel || null) : undefined;
                return {...tokens.issue(caller), deviceToken};
            })();
        },
    };
}
