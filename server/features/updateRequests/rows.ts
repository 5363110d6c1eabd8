import type {z} from 'zod';
import {
    type ContactField,
    type UpdateRequest,
    updateRequestSchema,
    type UpdateStatus,
} from '../../../domain/updateRequests';
import {queuedMemberSchema} from '../queues/queues';
import {memberOf, type RequestRow, toMemberRequest} from '../queues/requestRows';

export type UpdateRequestRow = RequestRow<UpdateStatus> & Record<ContactField, string | null>;

export const queuedUpdateRequestSchema = updateRequestSchema.extend({member: queuedMemberSchema});
export type QueuedUpdateRequest = z.infer<typeof queuedUpdateRequestSchema>;

export function toUpdateRequest(row: UpdateRequestRow): UpdateRequest {
    return {
        ...toMemberRequest(row),
        changes: {phone: row.phone ?? undefined, email: row.email ?? undefined, address: row.address ?? undefined},
    };
}

export function toQueuedUpdateRequest(row: UpdateRequestRow): QueuedUpdateRequest {
    return {...toUpdateRequest(row), member: memberOf(row)};
}
