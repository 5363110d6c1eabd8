import {z} from 'zod';
import {COMMITMENT_KINDS, commitmentPageSchema, nextCommitmentSchema} from '../../../domain/commitments';
import type {Context} from '../../context';
import {toPage} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {commitmentQueries, type Position} from './queries';

const cursorSchema = z
    .string()
    .regex(/^\d_-?\d{1,15}_\d{1,15}$/)
    .transform((cursor): Position => {
        const [stage, day, sequence] = cursor.split('_');
        return {stage: Number(stage), day: Number(day), sequence: Number(sequence)};
    })
    .optional();

const START: Position = {stage: 0, day: 0, sequence: 0};

export function commitmentRoutes(context: Context): Route[] {
    const commitments = commitmentQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/commitments',
            summary: 'What the member has to pay and to receive: overdue first, then upcoming, then paid',
            query: z.object({kind: z.enum(COMMITMENT_KINDS).optional(), cursor: cursorSchema}),
            reply: commitmentPageSchema,
            handle({memberId, query: {kind = null, cursor = START}}) {
                const page = toPage(
                    commitments.after(cursor, {memberId, kind}),
                    ({stage, day, sequence}) => `${stage}_${day}_${sequence}`,
                    ({stage: _stage, day: _day, sequence: _sequence, ...commitment}) => commitment,
                );
                return {...commitments.totalsOf(memberId), ...page};
            },
        }),
        memberRoute({
            method: 'get',
            path: '/commitments/next',
            summary: 'The unpaid commitment with the earliest due date, overdue or not',
            reply: nextCommitmentSchema,
            handle: ({memberId}) => ({commitment: commitments.nextOf(memberId) ?? null}),
        }),
    ];
}
