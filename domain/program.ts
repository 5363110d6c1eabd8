import {z} from 'zod';
import {instantSchema} from './dates';

export const programSchema = z.object({
    title: z.string(),
    sections: z.array(z.object({title: z.string(), body: z.string()})),
    updatedAt: instantSchema,
});
export type Program = z.infer<typeof programSchema>;
