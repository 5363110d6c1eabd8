import type {BaseQueryApi, FetchArgs} from '@reduxjs/toolkit/query';
import {type ErrorReply, UNREACHABLE} from '../../../domain/errors';
import {tokensOrChallengeSchema} from '../../../domain/signIn';
import type {AppThunk} from '../createStore';
import {type Outcome, send} from '../send';
import {endSession, openSession} from './sessionThunks';
import {wentIdle} from './sessionSlice';

const IDLE: ErrorReply = {error: 'sessionIdle', message: 'The session is idle.'};
const SIGNED_OUT: ErrorReply = {error: 'signedOut', message: 'The session has ended.'};

/** Sends a request with the member's token. If the session is idle, it waits for the code and sends it again. */
export function sendAsMember(request: FetchArgs, call: BaseQueryApi): AppThunk<Outcome> {
    return async (dispatch, getState, {until}) => {
        const senderId = getState().session.member?.id;
        const isStillSignedIn = (): boolean => senderId !== undefined && getState().session.member?.id === senderId;

        while (isStillSignedIn()) {
            const outcome = await dispatch(sendWithFreshToken(request, call));
            if (!isStillSignedIn()) {
                break;
            }
            if (outcome.error?.error === SIGNED_OUT.error) {
                await dispatch(endSession('server'));
            }
            if (outcome.error?.error !== IDLE.error) {
                return outcome;
            }
            dispatch(wentIdle());
            await until(({session, phone}) => !session.idle || !phone.online);
            // Nothing is queued: by the time that the signal is back, the member may have given up on this.
            if (!getState().phone.online) {
                return {error: UNREACHABLE};
            }
        }
        return {error: SIGNED_OUT};
    };
}

function sendWithFreshToken(request: FetchArgs, call: BaseQueryApi): AppThunk<Outcome> {
    return async (dispatch, getState, {tokens}) => {
        if (getState().session.idle) {
            return {error: IDLE};
        }
        const error = tokens.accessToken() ? undefined : await tokens.renewOnce(() => dispatch(renewTokens(call)));
        return error ? {error} : dispatch(send(request, call, tokens.accessToken()));
    };
}

function renewTokens(call: BaseQueryApi): AppThunk<ErrorReply | undefined> {
    return async (dispatch, _getState, {tokens}) => {
        const refreshToken = tokens.refreshToken();
        const {data, error} = await dispatch(send({url: '/auth/refresh', method: 'POST', body: {refreshToken}}, call));
        const reply = tokensOrChallengeSchema.safeParse(data).data;
        if (!reply) {
            return error ?? UNREACHABLE;
        }
        if ('challengeId' in reply) {
            return IDLE;
        }
        // A member who signed out in the meantime must stay signed out.
        if (tokens.refreshToken() === refreshToken) {
            await dispatch(openSession(reply));
        }
        return undefined;
    };
}
