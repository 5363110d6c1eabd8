import {z} from 'zod';

/** R$ 999,999,999.99 */
const MAX_CENTS = 99_999_999_999;

export const amountCentsSchema = z.int().positive('notPositive').max(MAX_CENTS);

/** Money has two decimals at most, so a mark before three digits can only group thousands, in either language. */
const WRITTEN_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?$/;

/** How `Formats.money` starts an amount. People write a plain space there. */
const OWN_PREFIX = 'R$\u00a0';

/**
 * The cents in an amount field whose text went from `shown` to `edited`.
 * Bare digits fill it cents first, however many arrive at once: `10000` is R$ 100.00.
 * A pasted amount with a mark or a currency replaces it, in reais: `1.000` and `R$ 1000` are a thousand.
 */
export function centsAfterEdit(shown: string, edited: string): number {
    const cents = writtenCents(enteredText(shown, edited)) ?? digitsAsCents(edited);
    return cents > MAX_CENTS ? digitsAsCents(shown) : cents;
}

/** What was added at the end or put in the place of everything. An edit within the field's own text enters nothing. */
function enteredText(shown: string, edited: string): string {
    if (edited.startsWith(shown)) {
        return edited.slice(shown.length);
    }
    return edited.startsWith(OWN_PREFIX) ? '' : edited;
}

function writtenCents(text: string): number | null {
    const isBareDigits = /^\d*$/.test(text.trim());
    const [, reais, cents = ''] = WRITTEN_AMOUNT.exec(text.replace(/[^\d.,]/g, '')) ?? [];
    return isBareDigits || !reais ? null : digitsAsCents(reais + cents.padEnd(2, '0'));
}

function digitsAsCents(text: string): number {
    return Number(text.replace(/\D/g, ''));
}
