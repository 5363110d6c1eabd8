import type {Context} from '../../context';
import {lockout} from './lockout';
import {matchesHash} from './passwordHashing';

interface Passwords {
    has(memberId: string): boolean;
    /** Takes the result of `hashPassword`. */
    save(memberId: string, hash: string): void;
    remove(memberId: string): void;
    /** Whether it is an active member's password. A wrong one counts toward the lock, and a lock throws. */
    attempt(memberId: string, password: string): Promise<boolean>;
}

export function passwords(context: Context): Passwords {
    const {db} = context;
    const lock = lockout(context, 'password');
    const selectHash = db.prepare<{memberId: string}, {hash: string}>(`
        SELECT hash FROM passwords JOIN members ON members.id = member_id WHERE member_id = :memberId AND active
    `);
    const saveHash = db.prepare('INSERT OR REPLACE INTO passwords (member_id, hash) VALUES (:memberId, :hash)');
    const deleteHash = db.prepare('DELETE FROM passwords WHERE member_id = :memberId');
    const hashOf = (memberId: string): string | undefined => selectHash.get({memberId})?.hash;

    return {
        has: memberId => hashOf(memberId) !== undefined,
        save(memberId, hash) {
            saveHash.run({memberId, hash});
        },
        remove(memberId) {
            deleteHash.run({memberId});
        },
        async attempt(memberId, password) {
            lock.refuseIfLocked(memberId);
            const hash = hashOf(memberId);
            const matches = await matchesHash(password, hash);

            // During the wait, parallel guesses may have set the lock, or the account may have changed.
            lock.refuseIfLocked(memberId);
            const isRight = matches && hashOf(memberId) === hash;
            if (!isRight) {
                lock.countWrongAttempt(memberId);
            }
            return isRight;
        },
    };
}
