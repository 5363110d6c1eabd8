import type {Request} from 'express';
import type {Context} from '../context';
import {accessTokens} from '../features/sessions/accessTokens';
import {sessionActivity} from '../features/sessions/sessionActivity';
import {staffKeys} from '../features/staff/staffKeys';
import {Refusal} from './errors';
import type {MemberCaller, StaffCaller} from './route';

interface Authentication {
    member(request: Request, options: {isActivity: boolean}): MemberCaller;
    staff(request: Request, options: {openToCounter?: boolean}): StaffCaller;
}

export function authentication(context: Context): Authentication {
    const tokens = accessTokens(context);
    const activity = sessionActivity(context);
    const keys = staffKeys(context);

    return {
        member(request, options) {
            const caller = tokens.verify(bearerOf(request));
            const state = activity.visit(caller.sessionId, options);
            if (state !== 'active') {
                throw new Refusal(state === 'idle' ? 'sessionIdle' : 'signedOut');
            }
            return caller;
        },
        staff(request, {openToCounter}) {
            const key = keys.find(bearerOf(request));
            if (!key) {
                throw new Refusal('signedOut');
            }
            if (key.role === 'counter' && !openToCounter) {
                throw new Refusal('noAccess', {message: 'This route needs an office key.'});
            }
            return {keyName: key.name};
        },
    };
}

function bearerOf(request: Request): string {
    const bearer = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!bearer) {
        throw new Refusal('signedOut');
    }
    return bearer;
}
