import type {z} from 'zod';
import {type FundRequest, fundRequestSchema, type FundStatus} from '../../../domain/fundRequests';
import {shortName} from '../../../domain/grants';
import {queuedMemberSchema} from '../queues/queues';
import {memberOf, type RequestRow, toMemberRequest} from '../queues/requestRows';

export type FundTerms = Pick<FundRequest, 'amountCents' | 'purpose' | 'purposeLabel' | 'desiredDate'>;

export interface FundRequestRow extends RequestRow<FundStatus>, FundTerms {
    requesterId: string;
    requesterRegistration: string;
    requesterName: string;
}

export const queuedFundRequestSchema = fundRequestSchema.extend({
    member: queuedMemberSchema,
    requestedBy: queuedMemberSchema,
});
export type QueuedFundRequest = z.infer<typeof queuedFundRequestSchema>;

export function toFundRequest(row: FundRequestRow): FundRequest {
    return {
        ...toMemberRequest(row),
        amountCents: row.amountCents,
        purpose: row.purpose,
        purposeLabel: row.purposeLabel,
        desiredDate: row.desiredDate,
        holderName: row.memberName,
        delegateName: row.requesterId === row.memberId ? null : shortName(row.requesterName),
    };
}

export function toQueuedFundRequest(row: FundRequestRow): QueuedFundRequest {
    return {
        ...toFundRequest(row),
        member: memberOf(row),
        requestedBy: {registration: row.requesterRegistration, name: row.requesterName},
    };
}
