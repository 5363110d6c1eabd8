import type {Context} from '../../context';
import {PAGE_LIMIT} from '../../http/paging';
import type {Input, StaffCaller} from '../../http/route';

export interface AuditRow {
    sequence: number;
    keyName: string;
    method: string;
    path: string;
    body: string | null;
    createdAt: number;
}

interface AuditTrail {
    /** Makes a change and its audit entry in one transaction, so that neither exists without the other. */
    record<Result>(input: Input & StaffCaller, change: () => Result): Result;
    before(cursor: number): AuditRow[];
}

export function auditTrail({db, clock}: Context): AuditTrail {
    const insertEntry = db.prepare(`
        INSERT INTO audit_entries (key_name, method, path, body, created_at)
        VALUES (:keyName, :method, :path, :body, :now)
    `);
    const selectEntries = db.prepare<{cursor: number}, AuditRow>(`
        SELECT sequence, key_name AS keyName, method, path, body, created_at AS createdAt
        FROM audit_entries
        WHERE sequence < :cursor
        ORDER BY sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);

    return {
        record({keyName, request, body}, change) {
            const changeAndRecord = db.transaction(() => {
                const result = change();
                insertEntry.run({
                    keyName,
                    method: request.method,
                    path: request.originalUrl,
                    body: body === undefined ? null : JSON.stringify(body),
                    now: clock(),
                });
                return result;
            });
            return changeAndRecord.immediate();
        },
        before: cursor => selectEntries.all({cursor}),
    };
}
