import {z} from 'zod';
import {enteredInstantSchema} from '../../../domain/dates';
import {articleSchema} from '../../../domain/news';
import {mayBeLeftOut} from '../../../domain/optional';
import {filledText} from '../../http/staffRecords';

const MAX_TITLE_LENGTH = 200;
const MAX_BODY_LENGTH = 20_000;

export const staffArticleSchema = articleSchema.extend({code: z.string()});
export type StaffArticle = z.infer<typeof staffArticleSchema>;

export const articleFieldsSchema = z.object({
    title: filledText(MAX_TITLE_LENGTH),
    body: filledText(MAX_BODY_LENGTH),
    publishedAt: mayBeLeftOut(enteredInstantSchema),
});
export type ArticleFields = z.infer<typeof articleFieldsSchema>;
