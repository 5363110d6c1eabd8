export type Language = 'en' | 'pt';

/** Takes a phone's language tag, or an `Accept-Language` header. */
export function languageOf(tag: string): Language {
    return /^pt\b/i.test(tag) ? 'pt' : 'en';
}
