import type {Context} from '../../context';

/**
 * What a member was told, and what they said about themselves. It belongs to the person, whereas money, seeds and
 * harvest belong to the registration.
 */
const PERSONAL_TABLES = ['notifications', 'update_requests', 'idempotency_keys', 'member_lookups'];

/** Makes several writes, so call it in a transaction. */
export function personalRecordsEraser({db}: Context): (memberId: string) => void {
    const deletions = PERSONAL_TABLES.map(table => db.prepare(`DELETE FROM ${table} WHERE member_id = :memberId`));

    return memberId => {
        for (const deletion of deletions) {
            deletion.run({memberId});
        }
    };
}
