import {DateTime} from 'luxon';
import {z} from 'zod';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import type {RowSchema} from '../imports/readRows';
import {type NewQuote, quoteQueries} from './queries';

const MAX_PRICE = 1_000_000;
const MAX_CHANGE_PCT = 1000;

export function quotesImport(context: Context): Route[] {
    const {clock, settings} = context;
    const quotes = quoteQueries(context);

    function rowSchema(cell: Cells): RowSchema<NewQuote> {
        const endOfToday = DateTime.fromMillis(clock(), {zone: settings.TIME_ZONE}).endOf('day').toMillis();
        return z.object({
            symbol: cell.code,
            name: cell.text(),
            unit: cell.text(),
            price: cell.decimal({places: 4, max: MAX_PRICE}),
            changePct: cell.decimal({places: 4, max: MAX_CHANGE_PCT, signed: true}),
            // A mistyped year would make every true quote after it look older, and so freeze the price.
            asOf: cell.instant.refine(asOf => asOf <= endOfToday, 'A quote cannot be dated after today.'),
        });
    }

    return [
        importRoute(context, {
            kind: 'quotes',
            summary: 'Import commodity quotes. One older than the stored quote of its symbol is skipped',
            query: importQuerySchema,
            row: rowSchema,
            key: ['symbol'],
            write: quotes.save,
        }),
    ];
}
