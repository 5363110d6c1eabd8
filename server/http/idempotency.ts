import {DAY} from '../../domain/dates';
import type {Context} from '../context';
import {sha256} from '../secrets';
import {Refusal} from './errors';
import type {IdempotentRoute, Input, MemberCaller} from './route';

const KEY_LIFETIME = DAY;
export const MAX_KEY_LENGTH = 200;

type RunOnce = (route: IdempotentRoute, input: Input & MemberCaller) => unknown;

/** Runs a route the first time that its key is seen, and repeats that reply afterwards. A refusal is not kept. */
export function idempotency({db, clock}: Context): RunOnce {
    const selectReply = db.prepare<{memberId: string; key: string; now: number}, {contentHash: string; reply: string}>(`
        SELECT content_hash AS contentHash, reply
        FROM idempotency_keys
        WHERE member_id = :memberId AND key = :key AND expires_at > :now
    `);
    const insertReply = db.prepare(`
        INSERT OR REPLACE INTO idempotency_keys (member_id, key, content_hash, reply, expires_at)
        VALUES (:memberId, :key, :contentHash, :reply, :expiresAt)
    `);

    return (route, input) => {
        const {memberId, request, body} = input;
        const key = request.get('Idempotency-Key');
        if (!key || key.length > MAX_KEY_LENGTH) {
            throw new Refusal('badRequest', {
                message: `Send an Idempotency-Key header of up to ${MAX_KEY_LENGTH} characters.`,
            });
        }

        const contentHash = hashOfContent(route.path, body);
        const earlier = selectReply.get({memberId, key, now: clock()});
        if (earlier && earlier.contentHash !== contentHash) {
            throw new Refusal('keyReused');
        }
        if (earlier) {
            return JSON.parse(earlier.reply);
        }

        route.confirm?.(input);
        const handleAndRemember = db.transaction(() => {
            const reply = route.handle(input);
            const expiresAt = clock() + KEY_LIFETIME;
            insertReply.run({memberId, key, contentHash, reply: JSON.stringify(reply), expiresAt});
            return reply;
        });
        return handleAndRemember.immediate();
    };
}

/** The 2FA code is not content: a retry may have to carry a new one. */
function hashOfContent(path: string, body: unknown): string {
    return sha256(path + JSON.stringify(Object.assign({}, body, {code: undefined})));
}
