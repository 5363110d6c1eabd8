import jwt from 'jsonwebtoken';
import {z} from 'zod';
import {MINUTE, SECOND} from '../../../domain/dates';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import type {MemberCaller} from '../../http/route';
import {deriveKey} from '../../secrets';

const LIFETIME = 10 * MINUTE;
const ALGORITHM = 'HS256';
const AUDIENCE = 'tulha-members';

const claimsSchema = z.object({sub: z.string(), sid: z.string()});

interface AccessTokens {
    issue(caller: MemberCaller): string;
    verify(token: string): MemberCaller;
}

export function accessTokens({clock, settings}: Context): AccessTokens {
    const key = deriveKey(settings.SERVER_SECRET, 'access tokens');
    const nowInSeconds = (): number => Math.floor(clock() / SECOND);

    return {
        issue: ({memberId, sessionId}) =>
            jwt.sign({sub: memberId, sid: sessionId, iat: nowInSeconds()}, key, {
                algorithm: ALGORITHM,
                audience: AUDIENCE,
                expiresIn: LIFETIME / SECOND,
            }),
        verify(token) {
            try {
                const claims = claimsSchema.parse(
                    jwt.verify(token, key, {
                        algorithms: [ALGORITHM],
                        audience: AUDIENCE,
                        clockTimestamp: nowInSeconds(),
                    }),
                );
                return {memberId: claims.sub, sessionId: claims.sid};
            } catch {
                throw new Refusal('signedOut');
            }
        },
    };
}
