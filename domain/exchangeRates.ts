import {z} from 'zod';
import {dateSchema} from './dates';
import {listOf} from './lists';

export const RATE_HISTORY_DAYS = 30;

const ratePointSchema = z.object({date: dateSchema, rate: z.number()});
export type RatePoint = z.infer<typeof ratePointSchema>;

/** Each currency that has a rate between `from` and `to`, with its points oldest first. */
export const exchangeRatesSchema = listOf(z.object({currency: z.string(), points: z.array(ratePointSchema)})).extend({
    from: dateSchema,
    to: dateSchema,
});
export type ExchangeRates = z.infer<typeof exchangeRatesSchema>;

/** From the last rate but one to the last, to two decimals. */
export function latestChangePct(points: RatePoint[]): number | null {
    const [previous, latest] = points.slice(-2);
    return previous && latest ? Number(((latest.rate / previous.rate - 1) * 100).toFixed(2)) : null;
}
