import {z} from 'zod';
import {instantSchema, toInstant} from '../../../domain/dates';
import {fromThousandths, MEASURES} from '../../../domain/quantities';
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

interface HandOutQueries {
    between(after: number, upTo: number): HandOut[];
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

    return {between: (after, upTo) => selectBetween.all({after, upTo}).map(toHandOut)};
}

function toHandOut(row: HandOutRow): HandOut {
    return {...row, handedOutAt: toInstant(row.handedOutAt), quantity: fromThousandths(row.quantity)};
}
