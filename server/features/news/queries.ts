import {randomUUID} from 'node:crypto';
import {toInstant} from '../../../domain/dates';
import type {Page} from '../../../domain/lists';
import type {Article, Headline} from '../../../domain/news';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, type SortedCursor, TOP_OF_LIST, toSortedPage} from '../../http/paging';
import type {ArticleFields, StaffArticle} from './schemas';

const EXCERPT_WORDS = 12;
const END_OF_TIME = Number.MAX_SAFE_INTEGER;
const COLUMNS = 'sequence, id, code, title, body, published_at AS publishedAt';

interface NewsRow extends Omit<StaffArticle, 'publishedAt'> {
    sequence: number;
    publishedAt: number;
}

interface NewsQueries {
    publishedPage(cursor?: SortedCursor): Page<Headline>;
    published(id: string): Article;
    /** Includes the articles whose time has not come. */
    staffPage(cursor?: SortedCursor): Page<StaffArticle>;
    /** Without `publishedAt`, a new article is published now and a replaced one keeps its time. */
    save(code: string, fields: ArticleFields): StaffArticle;
    remove(code: string): void;
}

export function newsQueries({db, clock}: Context): NewsQueries {
    const selectPage = db.prepare<SortedCursor & {upTo: number}, NewsRow>(`
        SELECT ${COLUMNS} FROM news
        WHERE (published_at, sequence) < (:sortKey, :sequence) AND published_at <= :upTo
        ORDER BY published_at DESC, sequence DESC LIMIT ${PAGE_LIMIT}
    `);
    const selectPublished = db.prepare<{id: string; now: number}, NewsRow>(`
        SELECT ${COLUMNS} FROM news WHERE id = :id AND published_at <= :now
    `);
    const saveArticle = db.prepare<object, NewsRow>(`
        INSERT INTO news (id, code, title, body, published_at)
        VALUES (:id, :code, :title, :body, coalesce(:publishedAt, :now))
        ON CONFLICT (code) DO UPDATE SET
            title = :title, body = :body, published_at = coalesce(:publishedAt, published_at)
        RETURNING ${COLUMNS}
    `);
    const deleteArticle = db.prepare<{code: string}>('DELETE FROM news WHERE code = :code RETURNING code');

    return {
        publishedPage: (cursor = TOP_OF_LIST) =>
            toSortedPage(selectPage.all({...cursor, upTo: clock()}), row => row.publishedAt, toHeadline),
        published: id => toArticle(found(selectPublished.get({id, now: clock()}))),
        staffPage: (cursor = TOP_OF_LIST) =>
            toSortedPage(selectPage.all({...cursor, upTo: END_OF_TIME}), row => row.publishedAt, toStaffArticle),
        save(code, fields) {
            const publishedAt = fields.publishedAt ? Date.parse(fields.publishedAt) : null;
            const row = saveArticle.get({...fields, id: randomUUID(), code, publishedAt, now: clock()});
            return toStaffArticle(found(row));
        },
        remove(code) {
            found(deleteArticle.get({code}));
        },
    };
}

function toArticle({id, title, body, publishedAt}: NewsRow): Article {
    return {id, title, body, publishedAt: toInstant(publishedAt)};
}

function toStaffArticle(row: NewsRow): StaffArticle {
    return {code: row.code, ...toArticle(row)};
}

function toHeadline(row: NewsRow): Headline {
    const {body, ...headline} = toArticle(row);
    const words = body.split(/\s+/, EXCERPT_WORDS + 1);
    const opening = words.slice(0, EXCERPT_WORDS).join(' ');
    return {...headline, excerpt: words.length > EXCERPT_WORDS ? `${opening.replace(/[.,;:]$/, '')}…` : opening};
}
