import {MINUTE} from '../../../domain/dates';
import type {Challenge} from '../../../domain/signIn';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {randomToken, sha256} from '../../secrets';
import {secondFactors} from '../secondFactor/secondFactors';
import {ENROLMENT_LIFETIME, secretCipher} from '../secondFactor/totp';

const LIFETIME = 5 * MINUTE;

interface ChallengeOwner {
    memberId: string;
    /** The idle session to revive, or null at sign-in. */
    sessionId: string | null;
}

export interface OpenChallenge extends ChallengeOwner {
    /** The secret shown for enrolment. It is the challenge's own, so that no other sign-in learns it. */
    offeredSecret: string | null;
}

interface ChallengeRow extends ChallengeOwner {
    encryptedSecret: string | null;
}

interface Challenges {
    open(owner: ChallengeOwner): Challenge;
    /** Refuses one that is unknown or has expired. */
    get(challengeId: string): OpenChallenge;
    offerSecret(challengeId: string, secret: string): void;
    remove(challengeId: string): void;
    removeAll(memberId: string): void;
}

export function challenges(context: Context): Challenges {
    const {db, clock} = context;
    const factors = secondFactors(context);
    const cipher = secretCipher(context);
    const insertChallenge = db.prepare(`
        INSERT INTO challenges (id_hash, member_id, session_id, expires_at)
        VALUES (:idHash, :memberId, :sessionId, :expiresAt)
    `);
    const selectChallenge = db.prepare<{idHash: string; now: number}, ChallengeRow>(`
        SELECT challenges.member_id AS memberId, session_id AS sessionId, encrypted_secret AS encryptedSecret
        FROM challenges LEFT JOIN sessions ON sessions.id = session_id
        WHERE id_hash = :idHash AND challenges.expires_at > :now AND (session_id IS NULL OR sessions.expires_at > :now)
    `);
    const updateSecret = db.prepare('UPDATE challenges SET encrypted_secret = :encrypted WHERE id_hash = :idHash');
    const deleteChallenge = db.prepare('DELETE FROM challenges WHERE id_hash = :idHash');
    const deleteChallenges = db.prepare('DELETE FROM challenges WHERE member_id = :memberId');

    return {
        open({memberId, sessionId}) {
            const challengeId = randomToken();
            const enrolled = factors.has(memberId);
            const expiresAt = clock() + (enrolled ? LIFETIME : ENROLMENT_LIFETIME);
            insertChallenge.run({idHash: sha256(challengeId), memberId, sessionId, expiresAt});
            return {challengeId, enrolled};
        },
        get(challengeId) {
            const row = selectChallenge.get({idHash: sha256(challengeId), now: clock()});
            if (!row) {
                throw new Refusal('signedOut');
            }
            const {encryptedSecret, ...owner} = row;
            return {...owner, offeredSecret: encryptedSecret && cipher.decrypt(encryptedSecret)};
        },
        offerSecret(challengeId, secret) {
            updateSecret.run({idHash: sha256(challengeId), encrypted: cipher.encrypt(secret)});
        },
        remove(challengeId) {
            deleteChallenge.run({idHash: sha256(challengeId)});
        },
        removeAll(memberId) {
            deleteChallenges.run({memberId});
        },
    };
}
