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
const MAX_REMEMBERED = 50_000;

const claimsSchema = z.object({sub: z.string(), sid: z.string(), exp: z.number()});
type Claims = z.infer<typeof claimsSchema>;

interface AccessTokens {
    issue(caller: MemberCaller): string;
    verify(token: string): MemberCaller;
}

export function accessTokens({clock, settings}: Context): AccessTokens {
    const key = deriveKey(settings.SERVER_SECRET, 'access tokens');
    const nowInSeconds = (): number => Math.floor(clock() / SECOND);

    // A phone sends the same token with every request for ten minutes, so its signature is checked only once.
    const remembered = new Map<string, Claims>();

    function checkAndRemember(token: string): Claims | null {
        if (remembered.size >= MAX_REMEMBERED) {
            remembered.clear();
        }
        try {
            const claims = claimsSchema.parse(
                jwt.verify(token, key, {algorithms: [ALGORITHM], audience: AUDIENCE, clockTimestamp: nowInSeconds()}),
            );
            remembered.set(token, claims);
            return claims;
        } catch {
            return null;
        }
    }

    return {
        issue: ({memberId, sessionId}) =>
            jwt.sign({sub: memberId, sid: sessionId, iat: nowInSeconds()}, key, {
                algorithm: ALGORITHM,
                audience: AUDIENCE,
                expiresIn: LIFETIME / SECOND,
            }),
        verify(token) {
            const claims = remembered.get(token) ?? checkAndRemember(token);
            if (!claims || claims.exp <= nowInSeconds()) {
                throw new Refusal('signedOut');
            }
            return {memberId: claims.sub, sessionId: claims.sid};
        },
    };
}
