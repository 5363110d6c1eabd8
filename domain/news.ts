import {z} from 'zod';
import {instantSchema} from './dates';

export const articleSchema = z.object({
    id: z.string(),
    title: z.string(),
    /** Plain text, with an empty line between paragraphs. */
    body: z.string(),
    publishedAt: instantSchema,
});
export type Article = z.infer<typeof articleSchema>;

/** An article as the list shows it. Fifty whole ones would be slow on a weak signal. */
export const headlineSchema = articleSchema.omit({body: true}).extend({excerpt: z.string()});
export type Headline = z.infer<typeof headlineSchema>;
