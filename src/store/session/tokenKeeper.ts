import {jwtDecode} from 'jwt-decode';
import {z} from 'zod';
import {MINUTE, SECOND} from '../../../domain/dates';
import type {ErrorReply} from '../../../domain/errors';
import type {Tokens} from '../../../domain/signIn';
import type {Services} from '../../services/services';
import type {Member} from './sessionSlice';

/** Leaves time for the token's journey here, and for a slow request's journey back. */
const EXPIRY_MARGIN = MINUTE;

const storedSessionSchema = z.object({refreshToken: z.string(), member: z.object({id: z.string(), name: z.string()})});

type Renewal = Promise<ErrorReply | undefined>;

/** Holds the tokens outside the store's state: the access token in memory, the refresh token in the keychain too. */
export interface TokenKeeper {
    restore(): Promise<Member | null>;
    accept(tokens: Tokens): Promise<Member>;
    forget(): Promise<void>;
    refreshToken(): string | undefined;
    /** Undefined when it is about to expire. */
    accessToken(): string | undefined;
    /** Runs the renewal, or joins the one that is under way. */
    renewOnce(renew: () => Renewal): Renewal;
}

export function createTokenKeeper({keychain, clock, crashReports}: Services): TokenKeeper {
    let refreshToken: string | undefined;
    let access: {token: string; arrivedAt: number; goodFor: number} | undefined;
    let renewal: Renewal | undefined;

    return {
        async restore() {
            const stored = await keychain.read('session');
            if (stored === null) {
                return null;
            }
            const session = storedSessionSchema.parse(JSON.parse(stored));
            refreshToken = session.refreshToken;
            return session.member;
        },
        async accept(tokens) {
            const claims = jwtDecode<{sub: string; iat: number; exp: number}>(tokens.accessToken);
            const member = {id: claims.sub, name: tokens.memberName};
            // A phone's clock is often wrong, so the lifetime counts from arrival and `exp` is never compared with it.
            const goodFor = (claims.exp - claims.iat) * SECOND - EXPIRY_MARGIN;
            access = {token: tokens.accessToken, arrivedAt: clock(), goodFor};
            refreshToken = tokens.refreshToken;
            await keychain.write('session', JSON.stringify({refreshToken, member})).catch(crashReports.report);
            return member;
        },
        async forget() {
            access = undefined;
            refreshToken = undefined;
            await keychain.remove('session');
        },
        refreshToken: () => refreshToken,
        accessToken() {
            if (!access) {
                return undefined;
            }
            const age = clock() - access.arrivedAt;
            return age >= 0 && age < access.goodFor ? access.token : undefined;
        },
        renewOnce(renew) {
            renewal ??= renew().finally(() => {
                renewal = undefined;
            });
            return renewal;
        },
    };
}
