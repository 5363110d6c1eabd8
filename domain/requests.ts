import {z} from 'zod';
import {instantSchema} from './dates';

/** What fund, fuel and update requests have in common. */
export const memberRequestSchema = z.object({
    id: z.string(),
    /** What staff wrote when they set the present status. */
    staffNote: z.string().nullable(),
    createdAt: instantSchema,
    /** Null until staff first answer. */
    statusChangedAt: instantSchema.nullable(),
});
export type MemberRequest = z.infer<typeof memberRequestSchema>;

/** An id or a code that the app got from the server and sends back. */
export const referenceSchema = z.string().min(1).max(100);
