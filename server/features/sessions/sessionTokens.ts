import type {Tokens} from '../../../domain/signIn';
import type {Context} from '../../context';
import type {MemberCaller} from '../../http/route';
import {randomToken, sha256} from '../../secrets';
import {accountQueries} from '../signIn/queries';
import {accessTokens} from './accessTokens';

/** Retries can arrive out of order, so the server cannot tell which of a token's successors the phone got. */
const MAX_UNUSED_TOKENS = 10;

interface SessionTokens {
    issue(caller: MemberCaller): Tokens;
    ownerOf(refreshToken: string): MemberCaller | undefined;
    /** A token's first use shows that the phone has it, which ends the session's other refresh tokens. */
    markUsed(sessionId: string, refreshToken: string): void;
}

export function sessionTokens(context: Context): SessionTokens {
    const {db, clock} = context;
    const accounts = accountQueries(context);
    const access = accessTokens(context);
    const insertToken = db.prepare(`
        INSERT INTO refresh_tokens (token_hash, session_id) VALUES (:tokenHash, :sessionId)
    `);
    const deleteOldestUnused = db.prepare(`
        DELETE FROM refresh_tokens WHERE sequence IN (
            SELECT sequence FROM refresh_tokens WHERE session_id = :sessionId AND NOT used
            ORDER BY sequence DESC LIMIT -1 OFFSET ${MAX_UNUSED_TOKENS}
        )
    `);
    const selectOwner = db.prepare<{tokenHash: string; now: number}, MemberCaller>(`
        SELECT member_id AS memberId, session_id AS sessionId
        FROM refresh_tokens JOIN sessions ON sessions.id = session_id
        WHERE token_hash = :tokenHash AND expires_at > :now
    `);
    const markFirstUse = db.prepare('UPDATE refresh_tokens SET used = 1 WHERE token_hash = :tokenHash AND NOT used');
    const deleteOthers = db.prepare(`
        DELETE FROM refresh_tokens WHERE session_id = :sessionId AND token_hash <> :tokenHash
    `);

    return {
        issue(caller) {
            const {memberId, sessionId} = caller;
            const refreshToken = randomToken();
            insertToken.run({tokenHash: sha256(refreshToken), sessionId});
            deleteOldestUnused.run({sessionId});
            return {accessToken: access.issue(caller), refreshToken, memberName: accounts.get(memberId).name};
        },
        ownerOf: refreshToken => selectOwner.get({tokenHash: sha256(refreshToken), now: clock()}),
        markUsed(sessionId, refreshToken) {
            const tokenHash = sha256(refreshToken);
            if (markFirstUse.run({tokenHash}).changes > 0) {
                deleteOthers.run({sessionId, tokenHash});
            }
        },
    };
}
