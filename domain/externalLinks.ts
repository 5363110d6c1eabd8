import {z} from 'zod';

export const LINK_TOPICS = ['research', 'agronomy', 'publications', 'figures', 'other'] as const;

export const externalLinkSchema = z.object({
    id: z.string(),
    code: z.string(),
    title: z.string(),
    url: z.string(),
    order: z.int(),
    /** Chooses the tile's icon. */
    topic: z.enum(LINK_TOPICS),
    description: z.string().nullable(),
});
export type ExternalLink = z.infer<typeof externalLinkSchema>;

/** The site that an https address really leads to: `https://bank.example@other.example/` is on other.example. */
export function siteOf(url: string): string | undefined {
    return /^https:\/\/(?:[^/\\?#]*@)?([^/\\?#]+)/i.exec(url)?.[1];
}
