import {z} from 'zod';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import {surplusQueries} from './queries';

export function surplusImport(context: Context): Route[] {
    const surplus = surplusQueries(context);
    const selectActivities = context.db.prepare<[], string>('SELECT DISTINCT activity FROM surplus_lines').pluck();

    return [
        importRoute(context, {
            kind: 'surplus',
            summary: "Import each member's share of a year's surplus, by activity",
            query: importQuerySchema,
            row: (cell: Cells) =>
                z.object({
                    memberId: cell.memberId,
                    year: cell.year,
                    activity: cell.name(selectActivities.all()),
                    amount: cell.cents({signed: true}),
                }),
            key: ['memberId', 'year', 'activity'],
            write: ({memberId, year, activity, amount}) => surplus.saveLine(memberId, {year, activity, cents: amount}),
        }),
    ];
}
