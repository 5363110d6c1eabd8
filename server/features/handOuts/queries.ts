import {z} from 'zod';
import {instantSchema, toInstant} from '../../../domain/dates';
import {fromThousandths, type Measure, MEASURES} from '../../../domain/quantities';
import type {Context} from '../../context';

/** One product of one pickup. `code` and `productCode` identify it. */
export const handOutSchema = z.object({
    code: z.string(),
    handedOutAt: instantSchema,
    registration: z.string(),
    unitCode: z.string(),
    productCode: z.string(),
    unit: z.enum(MEASURES),
    quantity: z.number(),
});
type HandOut = z.infer<typeof handOutSchema>;

interface HandOutRow extends Omit<HandOut, 'handedOutAt'> {
    handedOutAt: number;
}

export interface HandOutTotal {
    memberId: string;
    productCode: string;
    unit: Measure;
    thousandths: number;
}

interface HandOutQueries {
    between(after: number, upTo: number): HandOut[];
    totalsAfter(after: number): HandOutTotal[];
}

export function handOutQueries({db}: Context): HandOutQueries {
    const selectBetween = db.prepare<{after: number; upTo: number}, HandOutRow>(`
        SELECT
            code, handed_out_at AS handedOutAt, registration, unit_code AS unitCode,
            product_code AS productCode, unit, quantity
        FROM hand_outs
        JOIN members ON members.id = hand_outs.member_id
        JOIN slots ON slots.id = hand_outs.slot_id
        WHERE handed_out_at > :after AND handed_out_at <= :upTo
        ORDER BY handed_out_at, sequence, position
    `);
    const selectTotals = db.prepare<{after: number}, HandOutTotal>(`
        SELECT member_id AS memberId, product_code AS productCode, unit, sum(quantity) AS thousandths
        FROM hand_outs
        WHERE handed_out_at > :after
        GROUP BY member_id, product_code, unit
    `);

    return {
        between: (after, upTo) => selectBetween.all({after, upTo}).map(toHandOut),
        totalsAfter: after => selectTotals.all({after}),
    };
}

function toHandOut(row: HandOutRow): HandOut {
    return {...row, handedOutAt: toInstant(row.handedOutAt), quantity: fromThousandths(row.quantity)};
}
