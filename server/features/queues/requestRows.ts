import type {z} from 'zod';
import {toInstant, toInstantOrNull} from '../../../domain/dates';
import type {MemberRequest} from '../../../domain/requests';
import type {queuedMemberSchema} from './queues';

/** The columns that fund, fuel and update requests all select. */
export interface RequestRow<Status> {
    sequence: number;
    id: string;
    status: Status;
    staffNote: string | null;
    createdAt: number;
    statusChangedAt: number | null;
    memberId: string;
    memberRegistration: string;
    memberName: string;
}

/** Those columns, for a table named `requests` that is joined to `members`. */
export const REQUEST_COLUMNS = `
    requests.sequence, requests.id, requests.status, requests.staff_note AS staffNote,
    requests.created_at AS createdAt, requests.status_changed_at AS statusChangedAt,
    members.id AS memberId, members.registration AS memberRegistration, members.name AS memberName
`;

export type Move<Status> = Pick<RequestRow<Status>, 'status' | 'staffNote'>;

export function toMemberRequest<Status>(row: RequestRow<Status>): MemberRequest & {status: Status} {
    return {
        id: row.id,
        status: row.status,
        staffNote: row.staffNote,
        createdAt: toInstant(row.createdAt),
        statusChangedAt: toInstantOrNull(row.statusChangedAt),
    };
}

export function memberOf(row: RequestRow<string>): z.infer<typeof queuedMemberSchema> {
    return {registration: row.memberRegistration, name: row.memberName};
}
