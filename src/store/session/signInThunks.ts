import type {AppThunk} from '../createStore';
import {signInApi} from '../endpoints/signIn';
import {endSession, openSession} from './sessionThunks';
import {failureOf} from '../../../domain/errors';

const {answerChallenge, logout, refresh} = signInApi.endpoints;

// Replies that hold tokens stay out of the store's state.
const UNTRACKED = {track: false};

/** The second step of signing in. Resolves to the error, if there is one. */
export function finishSignIn(challengeId: string, code: string, trustDevice: boolean): AppThunk<unknown> {
    return async (dispatch, _getState, {services: {device, keychain, crashReports}}) => {
        const answer = {challengeId, code, trustDevice, deviceLabel: device.label};
        const {data: tokens, error} = await dispatch(answerChallenge.initiate(answer, UNTRACKED));
        if (tokens) {
            // A token that did not skip the code has expired, or is another member's.
            const storing = tokens.deviceToken
                ? keychain.write('deviceToken', tokens.deviceToken)
                : keychain.remove('deviceToken');
            await storing.catch(crashReports.report);
            await dispatch(openSession(tokens));
        }
        return error;
    };
}

/** Wakes an idle session. It asks for the challenge only now, because the prompt may have waited for hours. */
export function unlockSession(code: string): AppThunk<unknown> {
    return async (dispatch, getState, {tokens}) => {
        let reply = await dispatch(refresh.initiate(tokens.refreshToken(), UNTRACKED));
        if (reply.data && 'challengeId' in reply.data) {
            const answer = {challengeId: reply.data.challengeId, code, trustDevice: false};
            reply = await dispatch(answerChallenge.initiate(answer, UNTRACKED));
        }
        if (reply.data && 'accessToken' in reply.data && getState().session.idle) {
            await dispatch(openSession(reply.data));
        } else if (failureOf(reply.error).error === 'signedOut') {
            await dispatch(endSession('server'));
        }
        return reply.error;
    };
}

/** The phone forgets first, so that signing out works with no signal too. */
export function signOut(): AppThunk {
    return async (dispatch, _getState, {tokens}) => {
        const refreshToken = tokens.refreshToken();
        await dispatch(endSession('member'));
        await dispatch(logout.initiate(refreshToken, UNTRACKED));
    };
}
