import {z} from 'zod';

const farmSchema = z.object({id: z.string(), name: z.string(), municipality: z.string(), areaHa: z.number()});
export type Farm = z.infer<typeof farmSchema>;

export const profileSchema = z.object({
    id: z.string(),
    registration: z.string(),
    taxIdType: z.enum(['individual', 'company']),
    /** Without punctuation. */
    taxId: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    farms: z.array(farmSchema),
});
export type Profile = z.infer<typeof profileSchema>;
