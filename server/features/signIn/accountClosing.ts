import type {Context} from '../../context';
import type {MemberCaller} from '../../http/route';
import {personalRecordsEraser} from '../members/personalRecords';
import {secondFactors} from '../secondFactor/secondFactors';
import {sessions} from '../sessions/sessions';
import {trustedDevices} from '../sessions/trustedDevices';
import {activationCodes} from './activationCodes';
import {challenges} from './challenges';
import {passwords} from './passwords';

/** Each makes several writes, so call it in a transaction. */
interface AccountClosing {
    /** Ends every session, sign-in under way and device trust. */
    signOutEverywhere(memberId: string): void;
    /** The same, except for the caller's own session. */
    signOutElsewhere(caller: MemberCaller): void;
    /** Signs the member out everywhere and withdraws their activation code. */
    endAccess(memberId: string): void;
    /** Ends access and drops the password, second factor and personal records, for a registration that changed hands. */
    forgetCredentials(memberId: string): void;
}

export function accountClosing(context: Context): AccountClosing {
    const sessionStore = sessions(context);
    const challengeStore = challenges(context);
    const devices = trustedDevices(context);
    const codes = activationCodes(context);
    const passwordStore = passwords(context);
    const factors = secondFactors(context);
    const erasePersonalRecords = personalRecordsEraser(context);

    function signOut(memberId: string, keptSessionId: string | null): void {
        sessionStore.endAll(memberId, keptSessionId);
        challengeStore.removeAll(memberId);
        devices.removeAll(memberId);
    }

    function endAccess(memberId: string): void {
        signOut(memberId, null);
        codes.remove(memberId);
    }

    return {
        signOutEverywhere: memberId => signOut(memberId, null),
        signOutElsewhere: ({memberId, sessionId}) => signOut(memberId, sessionId),
        endAccess,
        forgetCredentials(memberId) {
            endAccess(memberId);
            passwordStore.remove(memberId);
            factors.remove(memberId);
            erasePersonalRecords(memberId);
        },
    };
}
