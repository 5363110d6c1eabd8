import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {LOAD_STATUSES, type LoadStatus} from '../../../domain/tickets';
import {adjustmentOf, type Measurements} from '../../../domain/weights';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import {type Cell, cellOf} from '../imports/cellOf';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import {CellProblem, RowProblem} from '../imports/problems';
import type {RowSchema} from '../imports/readRows';

/** Well above the heaviest road train. */
const MAX_WEIGHT_KG = 200_000;

type OptionalColumns = Measurements & {plate: string | null};

const ALL_EMPTY: OptionalColumns = {plate: null, grossKg: null, tareKg: null, moisturePct: null, impurityPct: null};

interface FileRow extends Partial<OptionalColumns> {
    unitCode: string;
    harvestYear: number;
    number: string;
    memberId: string;
    product: string;
    date: number;
    loadStatus: LoadStatus;
}

export function ticketsImport(context: Context): Route[] {
    const selectUnit = context.db.prepare<{code: string}>('SELECT 1 FROM units WHERE code = :code');
    const selectStored = context.db.prepare<FileRow, OptionalColumns>(`
        SELECT plate, gross_kg AS grossKg, tare_kg AS tareKg, moisture_pct AS moisturePct, impurity_pct AS impurityPct
        FROM tickets
        WHERE unit_code = :unitCode AND harvest_year = :harvestYear AND number = :number
    `);
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO tickets (
            id, unit_code, harvest_year, number, member_id, product, arrived_at, plate, load_status,
            gross_kg, tare_kg, moisture_pct, impurity_pct, adjusted_net_kg
        )
        VALUES (
            :id, :unitCode, :harvestYear, :number, :memberId, :product, :date, :plate, :loadStatus,
            :grossKg, :tareKg, :moisturePct, :impurityPct, :adjustedNetKg
        )
        ON CONFLICT (unit_code, harvest_year, number) DO UPDATE SET
            member_id = :memberId, product = :product, arrived_at = :date, plate = :plate, load_status = :loadStatus,
            gross_kg = :grossKg, tare_kg = :tareKg, moisture_pct = :moisturePct, impurity_pct = :impurityPct,
            adjusted_net_kg = :adjustedNetKg
        WHERE (member_id, product, arrived_at, plate, load_status) IS NOT (:memberId, :product, :date, :plate, :loadStatus)
            OR (gross_kg, tare_kg, moisture_pct, impurity_pct) IS NOT (:grossKg, :tareKg, :moisturePct, :impurityPct)
    `);

    function readUnitCode(code: string): string {
        if (!selectUnit.get({code})) {
            throw new CellProblem('is not the code of a known unit');
        }
        return code;
    }

    function write(row: FileRow): boolean {
        // `id` comes first because Node 20 takes twenty times as long over an object that starts with a spread.
        const ticket = {id: randomUUID(), ...ALL_EMPTY, ...selectStored.get(row), ...row};
        const {grossKg, tareKg} = ticket;
        if (grossKg !== null && tareKg !== null && tareKg > grossKg) {
            throw new RowProblem('tare_kg', `The tare (${tareKg} kg) is above the gross weight (${grossKg} kg).`);
        }
        const adjustedNetKg = adjustmentOf(ticket)?.adjustedNetKg ?? null;
        return upsertIfChanged.run({adjustedNetKg, ...ticket}).changes > 0;
    }

    return [
        importRoute(context, {
            kind: 'tickets',
            summary: 'Import delivery tickets, from one load at the scale to a whole harvest',
            query: importQuerySchema,
            row: cell => rowSchema(cell, cellOf(readUnitCode)),
            key: ['unitCode', 'harvestYear', 'number'],
            write,
        }),
    ];
}

function rowSchema(cell: Cells, unitCode: Cell<string>): RowSchema<FileRow> {
    const weight = cell.optional(cell.whole({max: MAX_WEIGHT_KG}));
    const percentage = cell.optional(cell.decimal({places: 2, max: 100}));
    return z.object({
        unitCode,
        harvestYear: cell.year,
        number: cell.code,
        memberId: cell.memberId,
        product: cell.text(),
        date: cell.instant,
        plate: cell.optional(cell.code),
        grossKg: weight,
        tareKg: weight,
        moisturePct: percentage,
        impurityPct: percentage,
        loadStatus: cell.choice(LOAD_STATUSES),
    });
}
