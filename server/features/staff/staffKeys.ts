import type {Context} from '../../context';
import {randomToken, sha256} from '../../secrets';

export type StaffRole = 'office' | 'counter';

export interface StaffKey {
    name: string;
    role: StaffRole;
}

interface StaffKeys {
    /** Returns the key itself, which is stored only as a hash. */
    add(key: StaffKey): string;
    find(secret: string): StaffKey | undefined;
}

export function staffKeys({db, clock}: Pick<Context, 'db' | 'clock'>): StaffKeys {
    const insertKey = db.prepare(`
        INSERT INTO staff_keys (name, key_hash, role, created_at) VALUES (:name, :keyHash, :role, :now)
    `);
    const selectKey = db.prepare<{keyHash: string}, StaffKey>(`
        SELECT name, role FROM staff_keys WHERE key_hash = :keyHash
    `);

    return {
        add({name, role}) {
            const secret = randomToken();
            insertKey.run({name, role, keyHash: sha256(secret), now: clock()});
            return secret;
        },
        find: secret => selectKey.get({keyHash: sha256(secret)}),
    };
}
