import type {Context} from '../../context';
import type {Input, StaffCaller} from '../../http/route';

interface AuditTrail {
    /** Makes a change and its audit entry in one transaction, so that neither exists without the other. */
    record<Result>(input: Input & StaffCaller, change: () => Result): Result;
}

export function auditTrail({db, clock}: Context): AuditTrail {
    const insertEntry = db.prepare(`
        INSERT INTO audit_entries (key_name, method, path, body, created_at)
        VALUES (:keyName, :method, :path, :body, :now)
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
    };
}
