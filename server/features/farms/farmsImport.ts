import {z} from 'zod';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import type {RowSchema} from '../imports/readRows';
import {farmQueries, type FarmRow} from './queries';

/** Land records give hectares to the square metre. */
const AREA = {places: 4, max: 10_000_000};

function farmRow(cell: Cells): RowSchema<FarmRow> {
    return z.object({
        memberId: cell.memberId,
        reference: cell.code,
        name: cell.text(),
        municipality: cell.text(),
        areaHa: cell.decimal(AREA),
    });
}

export function farmsImport(context: Context): Route[] {
    return [
        importRoute(context, {
            kind: 'farms',
            summary: 'Import members’ farms',
            query: importQuerySchema,
            row: farmRow,
            key: ['memberId', 'reference'],
            write: farmQueries(context).save,
        }),
    ];
}
