import {z} from 'zod';
import {type Context, today} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import type {RowSchema} from '../imports/readRows';
import {exchangeRateQueries, type RateRow} from './queries';

const MAX_RATE = 1_000_000;

export function exchangeRatesImport(context: Context): Route[] {
    return [
        importRoute(context, {
            kind: 'exchange-rates',
            summary: 'Import daily exchange rates, in reais for one unit of the currency',
            query: importQuerySchema,
            row: cell => rowSchema(cell, today(context)),
            key: ['currency', 'date'],
            write: exchangeRateQueries(context).save,
        }),
    ];
}

function rowSchema(cell: Cells, latestDate: string): RowSchema<RateRow> {
    return z.object({
        currency: cell.code
            .transform(code => code.toUpperCase())
            .refine(code => /^[A-Z]{3}$/.test(code), 'A currency is a code of three letters, such as USD.'),
        date: cell.date.refine(date => date <= latestDate, 'A rate cannot be dated after today.'),
        rate: cell.decimal({places: 8, max: MAX_RATE}),
    });
}
