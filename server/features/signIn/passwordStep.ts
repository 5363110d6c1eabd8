import {normalizeIdentifier} from '../../../domain/identifiers';
import type {Language} from '../../../domain/languages';
import type {Challenge, Identity, Login, Tokens} from '../../../domain/signIn';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {deriveKey, keyedHash} from '../../secrets';
import {sessions} from '../sessions/sessions';
import {sessionTokens} from '../sessions/sessionTokens';
import {trustedDevices} from '../sessions/trustedDevices';
import {challenges} from './challenges';
import {passwords} from './passwords';
import {accountQueries} from './queries';

/** The first step of signing in, and on a trusted device the only one. */
export function passwordStep(context: Context): (login: Login, language: Language) => Promise<Tokens | Challenge> {
    const accounts = accountQueries(context);
    const passwordStore = passwords(context);
    const devices = trustedDevices(context);
    const challengeStore = challenges(context);
    const sessionStore = sessions(context);
    const tokens = sessionTokens(context);
    const decoyKey = deriveKey(context.settings.SERVER_SECRET, 'unknown identifiers');

    /** Stands in for a member's id, so that an unknown identifier is counted and locked like a known one. */
    function decoyIdOf({identifierType, identifier}: Identity): string {
        return keyedHash(decoyKey, normalizeIdentifier(identifierType, identifier));
    }

    const startSession = context.db.transaction((memberId: string, deviceId: string, language: Language) =>
        tokens.issue(sessionStore.start({memberId, deviceId, language})),
    );

    return async ({password, deviceToken, ...identity}, language) => {
        const memberId = accounts.find(identity)?.id ?? decoyIdOf(identity);
        if (!(await passwordStore.attempt(memberId, password))) {
            throw new Refusal('wrongCredentials');
        }
        const deviceId = deviceToken && devices.idOf(memberId, deviceToken);
        return deviceId ? startSession(memberId, deviceId, language) : challengeStore.open({memberId, sessionId: null});
    };
}
