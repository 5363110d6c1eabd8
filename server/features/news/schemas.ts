import {z} from 'zod';
import {enteredInstantSchema} from '../../../domain/dates';
import {articleSchema} from '../../../domain/news';
import {filledText} from '../../http/staffRecords';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 20_000;

export const staffArticleSchema = articleSchema.extend({code: z.string()});
export type StaffArticle = z.infer<typeof staffArticleSchema>;

export const articleFieldsSchema = z.object({
    title: filledText(MAX_TITLE_LENGTH),
    body: filledText(MAX_BODY_LENGTH),
    publishedAt: enteredInstantSchema.optional(),
});
export type ArticleFields = z.infer<typeof articleFieldsSchema>;

/** A place in the list. The order of arrival settles it between articles of the same moment. */
export interface NewsCursor {
    publishedAt: number;
    sequence: number;
}

export function cursorOf({publishedAt, sequence}: NewsCursor): string {
    return `${publishedAt}_${sequence}`;
}

export const newsQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^-?\d{1,15}_\d{1,15}$/)
        .transform((cursor): NewsCursor => {
            const [publishedAt, sequence] = cursor.split('_');
            return {publishedAt: Number(publishedAt), sequence: Number(sequence)};
        })
        .optional(),
});
