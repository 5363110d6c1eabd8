import {z} from 'zod';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';

export function grainStockImport(context: Context): Route[] {
    const selectProducts = context.db.prepare<[], string>('SELECT DISTINCT product FROM grain_stock').pluck();
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO grain_stock (member_id, product, harvest_year, for_sale, kilograms)
        VALUES (:memberId, :product, :harvestYear, :forSale, :kilograms)
        ON CONFLICT DO UPDATE SET kilograms = :kilograms WHERE kilograms <> :kilograms
    `);

    return [
        importRoute(context, {
            kind: 'grain-stock',
            summary: 'Import the tonnes that members, and the cooperative itself, have in storage',
            query: importQuerySchema,
            row: (cell: Cells) =>
                z.object({
                    memberId: cell.optional(cell.memberId),
                    product: cell.name(selectProducts.all()),
                    harvestYear: cell.year,
                    forSale: cell.yesNo,
                    tonnes: cell.thousandths(),
                }),
            key: ['memberId', 'product', 'harvestYear', 'forSale'],
            write: ({memberId = null, tonnes: kilograms, ...lot}) =>
                upsertIfChanged.run({...lot, memberId, kilograms}).changes > 0,
        }),
    ];
}
