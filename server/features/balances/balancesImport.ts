import {z} from 'zod';
import {instantSchema} from '../../../domain/dates';
import {groupedBy} from '../../../domain/lists';
import {fromThousandths, type Measure, precisionProblem} from '../../../domain/quantities';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import {handOutQueries, type HandOutTotal} from '../handOuts/queries';
import {handOutTimeline} from '../handOuts/timeline';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import {RowProblem} from '../imports/problems';
import type {RowSchema} from '../imports/readRows';
import {notifier} from '../notifications/notifier';
import {overBalanceNotice} from '../seedPickups/notices';
import {pickupQueries} from '../seedPickups/queries';

/** Quantities are in thousandths. */
interface FileRow {
    memberId: string;
    productCode: string;
    product: string;
    isSeed: 0 | 1;
    unit: Measure;
    contracted: number;
    withdrawn: number;
}

export function balancesImport(context: Context): Route[] {
    const timeline = handOutTimeline(context);
    const handOuts = handOutQueries(context);
    const pickups = pickupQueries(context);
    const notify = notifier(context);

    // Members wait while this runs for every row, and named parameters would make it about a third slower.
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO balances (member_id, product_code, product, is_seed, unit, contracted, withdrawn)
        VALUES (?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET
            product = excluded.product, is_seed = excluded.is_seed, unit = excluded.unit,
            contracted = excluded.contracted, withdrawn = excluded.withdrawn
        WHERE (product, is_seed, unit, contracted, withdrawn)
            <> (excluded.product, excluded.is_seed, excluded.unit, excluded.contracted, excluded.withdrawn)
    `);

    function save({memberId, productCode, product, isSeed, unit, contracted, withdrawn}: FileRow): boolean {
        return upsertIfChanged.run(memberId, productCode, product, isSeed, unit, contracted, withdrawn).changes > 0;
    }

    // Read at the start of each file's transaction, so nothing that happened while the file was parsed is missed.
    let unrecordedByMember = new Map<string, HandOutTotal[]>();
    let alreadyOverBalance = new Set<string>();

    return [
        importRoute(context, {
            kind: 'balances',
            summary: 'Import contracted and withdrawn quantities, as of the last hand-out that the ERP has recorded',
            query: importQuerySchema.extend({asOf: instantSchema.transform(instant => Date.parse(instant))}),
            row: rowSchema,
            key: ['memberId', 'productCode'],
            before({asOf}) {
                timeline.acceptAsOf(asOf);
                unrecordedByMember = groupedBy(handOuts.totalsAfter(asOf), total => total.memberId);
                alreadyOverBalance = new Set(pickups.codesOverBalance());
            },
            write(row) {
                const unrecorded = unrecordedByMember.get(row.memberId) ?? [];
                return save(withHandOuts(row, unrecorded));
            },
            after() {
                const newlyOverBalance = pickups.codesOverBalance().filter(code => !alreadyOverBalance.has(code));
                for (const pickup of newlyOverBalance.map(pickups.byCode)) {
                    notify(pickup.member.id, overBalanceNotice(pickup));
                }
            },
        }),
    ];
}

function rowSchema(cell: Cells): RowSchema<FileRow> {
    return z
        .object({
            memberId: cell.memberId,
            productCode: cell.code,
            product: cell.text(),
            isSeed: cell.yesNo,
            unit: cell.measure,
            contracted: cell.thousandths(),
            withdrawn: cell.thousandths(),
        })
        .superRefine((row, check) => {
            for (const field of ['contracted', 'withdrawn'] as const) {
                if (precisionProblem(fromThousandths(row[field]), row.unit)) {
                    const message = `A quantity in ${row.unit} must be a whole number.`;
                    check.addIssue({code: 'custom', path: [field], message});
                }
            }
        });
}

/** Adds to `withdrawn` what the counter handed out after the file's `asOf`. */
function withHandOuts(row: FileRow, totalsOfMember: HandOutTotal[]): FileRow {
    const total = totalsOfMember.find(({productCode}) => productCode === row.productCode);
    if (!total) {
        return row;
    }
    if (total.unit !== row.unit) {
        throw new RowProblem(
            'unit',
            `Some was handed out in ${total.unit} after asOf. Record that hand-out before changing the unit.`,
        );
    }
    return {...row, withdrawn: row.withdrawn + total.thousandths};
}
