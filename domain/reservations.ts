import {z} from 'zod';

export const RESERVATION_STATUSES = ['active', 'consumed', 'cancelled'] as const;

/** The unit of a reservation of credit, whose quantity is in reais. */
export const CREDIT_UNIT = 'BRL';

export const reservationSchema = z.object({
    id: z.string(),
    item: z.string(),
    quantity: z.number(),
    /** A measure such as `bag`, the credit unit, or the ERP's own word. */
    unit: z.string().nullable(),
    status: z.enum(RESERVATION_STATUSES),
});
export type Reservation = z.infer<typeof reservationSchema>;
