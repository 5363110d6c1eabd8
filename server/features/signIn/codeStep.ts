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
import {challenges, type OpenChallenge} from './challenges';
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

    /** A first code also confirms the secret that was offered for enrolment. */
    function acceptCode({memberId, offeredSecret}: OpenChallenge, code: string): void {
        if (offeredSecret && !factors.has(memberId)) {
            const step = matchCode(memberId, offeredSecret, code);
            factors.save(memberId, offeredSecret);
            factors.spend(memberId, step);
        } else {
            checkCode(memberId, code);
        }
    }

    function enterSession({memberId, sessionId}: OpenChallenge, challengeId: string, language: Language): MemberCaller {
        if (sessionId) {
            // The challenge stays open: a 401 for a retry after a lost reply would sign the member out.
            sessionStore.revive(sessionId);
            return {memberId, sessionId};
        }
        challengeStore.remove(challengeId);
        return sessionStore.start({memberId, deviceId: null, language});
    }

    const admit = context.db.transaction((challenge: OpenChallenge, answer: ChallengeAnswer, language: Language) => {
        const caller = enterSession(challenge, answer.challengeId, language);
        const deviceToken = answer.trustDevice ? devices.trust(caller, answer.deviceLabel || null) : undefined;
        return {...tokens.issue(caller), deviceToken};
    });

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
        answer(answer, language) {
            const challenge = challengeStore.get(answer.challengeId);
            acceptCode(challenge, answer.code);
            return admit(challenge, answer, language);
        },
    };
}
