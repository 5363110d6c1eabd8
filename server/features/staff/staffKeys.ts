import type {Context} from '../../context';
import {randomToken, sha256} from '../../secrets';

export const STAFF_ROLES = ['office', 'counter'] as const;

interface StaffKey {
    name: string;
    role: (typeof STAFF_ROLES)[number];
}

interface ListedKey extends StaffKey {
    createdAt: number;
}

export interface StaffKeys {
    /** Returns the key itself, which is stored only as a hash. */
    add(key: StaffKey): string;
    find(secret: string): StaffKey | undefined;
    list(): ListedKey[];
    revoke(name: string): void;
}

export function staffKeys({db, clock}: Pick<Context, 'db' | 'clock'>): StaffKeys {
    const insertKey = db.prepare(`
        INSERT INTO staff_keys (name, key_hash, role, created_at) VALUES (:name, :keyHash, :role, :now)
        ON CONFLICT (name) DO NOTHING
    `);
    const selectKey = db.prepare<{keyHash: string}, StaffKey>(`
        SELECT name, role FROM staff_keys WHERE key_hash = :keyHash
    `);
    const selectKeys = db.prepare<[], ListedKey>(`
        SELECT name, role, created_at AS createdAt FROM staff_keys ORDER BY name
    `);
    const deleteKey = db.prepare('DELETE FROM staff_keys WHERE name = :name');

    return {
        add({name, role}) {
            const secret = randomToken();
            if (insertKey.run({name, role, keyHash: sha256(secret), now: clock()}).changes === 0) {
                throw new Error(`There is already a key named "${name}". Revoke it, or choose another name.`);
            }
            return secret;
        },
        find: secret => selectKey.get({keyHash: sha256(secret)}),
        list: () => selectKeys.all(),
        revoke(name) {
            if (deleteKey.run({name}).changes === 0) {
                throw new Error(`There is no key named "${name}".`);
            }
        },
    };
}
