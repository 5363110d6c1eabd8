import {toInstant} from '../../../domain/dates';
import {isDelayedAt, type Quote} from '../../../domain/quotes';
import type {Context} from '../../context';
import {endOfNextTradingDay} from './tradingDays';

export interface NewQuote {
    symbol: string;
    name: string;
    unit: string;
    price: number;
    changePct: number;
    asOf: number;
}

interface QuoteRow extends NewQuote {
    freshUntil: number;
}

interface QuoteQueries {
    /** In the order in which their symbols first arrived. */
    list(): Quote[];
    /** Says whether anything changed. A quote older than the stored one changes nothing. */
    save(quote: NewQuote): boolean;
    holidays(): string[];
    replaceHolidays(dates: string[]): void;
}

export function quoteQueries({db, clock, settings}: Context): QuoteQueries {
    const selectQuotes = db.prepare<[], QuoteRow>(`
        SELECT symbol, name, unit, price, change_pct AS changePct, as_of AS asOf, fresh_until AS freshUntil
        FROM quotes WHERE price > 0 ORDER BY sequence
    `);
    const upsertUnlessOlder = db.prepare<QuoteRow>(`
        INSERT INTO quotes (symbol, name, unit, price, change_pct, as_of, fresh_until)
        VALUES (:symbol, :name, :unit, :price, :changePct, :asOf, :freshUntil)
        ON CONFLICT (symbol) DO UPDATE SET
            name = :name, unit = :unit, price = :price, change_pct = :changePct,
            as_of = :asOf, fresh_until = :freshUntil
        WHERE as_of <= :asOf AND (name, unit, price, change_pct, as_of) <> (:name, :unit, :price, :changePct, :asOf)
    `);
    const updateFreshUntil = db.prepare('UPDATE quotes SET fresh_until = :freshUntil WHERE symbol = :symbol');
    const selectHolidays = db.prepare<[], string>('SELECT date FROM market_holidays ORDER BY date').pluck();
    const deleteHolidays = db.prepare('DELETE FROM market_holidays');
    const insertHoliday = db.prepare('INSERT INTO market_holidays (date) VALUES (:date) ON CONFLICT DO NOTHING');

    function withFreshUntil(quote: NewQuote): QuoteRow {
        return {...quote, freshUntil: endOfNextTradingDay(quote.asOf, selectHolidays.all(), settings.TIME_ZONE)};
    }

    function toQuote(row: QuoteRow): Quote {
        const freshUntil = toInstant(row.freshUntil);
        return {...row, asOf: toInstant(row.asOf), freshUntil, delayed: isDelayedAt(clock(), freshUntil)};
    }

    return {
        list: () => selectQuotes.all().map(toQuote),
        save: quote => upsertUnlessOlder.run(withFreshUntil(quote)).changes > 0,
        holidays: () => selectHolidays.all(),
        replaceHolidays(dates) {
            deleteHolidays.run();
            for (const date of dates) {
                insertHoliday.run({date});
            }
            for (const quote of selectQuotes.all()) {
                updateFreshUntil.run(withFreshUntil(quote));
            }
        },
    };
}
