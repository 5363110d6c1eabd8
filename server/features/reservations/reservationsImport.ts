import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {CREDIT_UNIT, type Reservation, RESERVATION_STATUSES} from '../../../domain/reservations';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import type {RowSchema} from '../imports/readRows';

interface FileRow extends Pick<Reservation, 'item' | 'status'> {
    memberId: string;
    reference: string;
    /** In thousandths. */
    quantity: number;
    unit?: string | null;
}

export function reservationsImport(context: Context): Route[] {
    const selectUnit = context.db.prepare<FileRow, Pick<Reservation, 'unit'>>(`
        SELECT unit FROM reservations WHERE member_id = :memberId AND reference = :reference
    `);
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO reservations (id, member_id, reference, item, quantity, unit, status)
        VALUES (:id, :memberId, :reference, :item, :quantity, :unit, :status)
        ON CONFLICT DO UPDATE SET item = :item, quantity = :quantity, unit = :unit, status = :status
        WHERE (item, quantity, unit, status) IS NOT (:item, :quantity, :unit, :status)
    `);

    return [
        importRoute(context, {
            kind: 'reservations',
            summary: 'Import credit and products set aside for members',
            query: importQuerySchema,
            row: rowSchema,
            key: ['memberId', 'reference'],
            write: row =>
                upsertIfChanged.run({id: randomUUID(), unit: null, ...selectUnit.get(row), ...row}).changes > 0,
        }),
    ];
}

function rowSchema(cell: Cells): RowSchema<FileRow> {
    const credit = cell.choice([CREDIT_UNIT], {R$: CREDIT_UNIT, reais: CREDIT_UNIT});
    return z.object({
        memberId: cell.memberId,
        reference: cell.code,
        item: cell.text(),
        quantity: cell.thousandths(),
        unit: cell.optional(cell.code.pipe(z.union([cell.measure, credit, z.string()]))),
        status: cell.choice(RESERVATION_STATUSES),
    });
}
