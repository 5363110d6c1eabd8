import {z} from 'zod';
import {instantSchema, toInstant} from '../../../domain/dates';
import {pageOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {sequenceQuerySchema, toSequencePage} from '../../http/paging';
import {type Route, staffRoute} from '../../http/route';
import {type AuditRow, auditTrail} from './auditTrail';

const auditEntrySchema = z.object({
    keyName: z.string(),
    method: z.string(),
    path: z.string(),
    /** The JSON that was sent. It is null for a file, or when nothing was. */
    body: z.record(z.string(), z.unknown()).nullable(),
    createdAt: instantSchema,
});

export function auditStaffRoutes(context: Context): Route[] {
    const audit = auditTrail(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/audit',
            summary: 'Every change that staff made, with the name of the key, newest first',
            query: sequenceQuerySchema,
            reply: pageOf(auditEntrySchema),
            handle: ({query}) => toSequencePage(audit.before(query.cursor), toEntry),
        }),
    ];
}

function toEntry({keyName, method, path, body, createdAt}: AuditRow): z.infer<typeof auditEntrySchema> {
    return {keyName, method, path, body: body === null ? null : JSON.parse(body), createdAt: toInstant(createdAt)};
}
