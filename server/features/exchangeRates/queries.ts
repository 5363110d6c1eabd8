import type {ExchangeRates, RatePoint} from '../../../domain/exchangeRates';
import {groupedBy} from '../../../domain/lists';
import type {Context} from '../../context';

export interface RateRow extends RatePoint {
    currency: string;
}

interface ExchangeRateQueries {
    /** The dollar comes first, because grain is priced against it. */
    between(from: string, to: string): ExchangeRates['items'];
    /** Says whether anything changed. */
    save(rate: RateRow): boolean;
}

export function exchangeRateQueries({db}: Context): ExchangeRateQueries {
    const selectRates = db.prepare<{from: string; to: string}, RateRow>(`
        SELECT currency, date, rate FROM exchange_rates
        WHERE date BETWEEN :from AND :to AND rate > 0
        ORDER BY currency <> 'USD', currency, date
    `);
    const upsertIfChanged = db.prepare<RateRow>(`
        INSERT INTO exchange_rates (date, currency, rate) VALUES (:date, :currency, :rate)
        ON CONFLICT DO UPDATE SET rate = :rate WHERE rate <> :rate
    `);

    return {
        between(from, to) {
            const byCurrency = groupedBy(selectRates.all({from, to}), row => row.currency);
            return Array.from(byCurrency, ([currency, rows]) => ({
                currency,
                points: rows.map(({date, rate}) => ({date, rate})),
            }));
        },
        save: rate => upsertIfChanged.run(rate).changes > 0,
    };
}
