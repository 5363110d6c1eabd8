import type {Tokens} from '../../../domain/signIn';
import type {AppThunk} from '../createStore';
import {readSavedLists} from '../saved/savedStorage';
import {listsRestored} from '../saved/savedSlice';
import {type EndedBy, signedIn, signedOut} from './sessionSlice';

/** Picks up the stored session and its saved lists, with no help from the network. */
export function restoreSession(): AppThunk {
    return async (dispatch, _getState, {services, tokens}) => {
        const member = await tokens.restore().catch(services.crashReports.report);
        if (member) {
            const lists = await readSavedLists(services.storage, member.id).catch(services.crashReports.report);
            dispatch(listsRestored(lists ?? {}));
            dispatch(signedIn(member));
        }
    };
}

export function openSession(newTokens: Tokens): AppThunk {
    return async (dispatch, _getState, {tokens}) => {
        dispatch(signedIn(await tokens.accept(newTokens)));
    };
}

/** Forgets the session on this phone, without telling the server. */
export function endSession(endedBy: EndedBy): AppThunk {
    return async (dispatch, _getState, {services, tokens}) => {
        dispatch(signedOut(endedBy));
        await tokens.forget().catch(services.crashReports.report);
    };
}
