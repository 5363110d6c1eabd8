import {refreshRequestSchema, tokensOrChallengeSchema} from '../../../domain/signIn';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {publicRoute, type Route} from '../../http/route';
import {challenges} from '../signIn/challenges';
import {sessionActivity} from './sessionActivity';
import {sessions} from './sessions';
import {sessionTokens} from './sessionTokens';

export function sessionRoutes(context: Context): Route[] {
    const sessionStore = sessions(context);
    const tokens = sessionTokens(context);
    const activity = sessionActivity(context);
    const challengeStore = challenges(context);

    const refresh = context.db.transaction((refreshToken: string) => {
        const caller = tokens.ownerOf(refreshToken);
        if (!caller) {
            throw new Refusal('signedOut');
        }
        tokens.markUsed(caller.sessionId, refreshToken);
        const state = activity.visit(caller.sessionId, {isActivity: false});
        return state === 'active' ? tokens.issue(caller) : challengeStore.open(caller);
    });

    return [
        publicRoute({
            method: 'post',
            path: '/auth/refresh',
            summary: 'Get new tokens, or a challenge when the session is idle',
            body: refreshRequestSchema,
            reply: tokensOrChallengeSchema,
            handle: ({body}) => refresh.immediate(body.refreshToken),
        }),
        publicRoute({
            method: 'post',
            path: '/auth/logout',
            summary: 'End a session, idle or not',
            body: refreshRequestSchema,
            handle({body}) {
                const caller = tokens.ownerOf(body.refreshToken);
                if (caller) {
                    sessionStore.end(caller.sessionId);
                }
            },
        }),
    ];
}
