import {z} from 'zod';
import {type Context, today} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';
import type {RowSchema} from '../imports/readRows';
import {ledgerPosting, type Posting} from './posting';

export function ledgerImport(context: Context): Route[] {
    const ledger = ledgerPosting(context);

    /** By member, the earliest date whose balance the file being written has changed. */
    const changedSince = new Map<string, string>();

    function noteChange(memberId: string, date: string): void {
        const earliest = changedSince.get(memberId);
        if (!earliest || date < earliest) {
            changedSince.set(memberId, date);
        }
    }

    return [
        importRoute(context, {
            kind: 'ledger',
            summary: "Import the entries of members' accounts",
            query: importQuerySchema,
            row: (cell: Cells) => rowSchema(cell, today(context)),
            key: ['memberId', 'reference'],
            before: () => changedSince.clear(),
            write(row) {
                const formerDate = ledger.find(row)?.date ?? row.date;
                const hasChanged = ledger.save(row);
                if (hasChanged) {
                    noteChange(row.memberId, formerDate);
                    noteChange(row.memberId, row.date);
                }
                return hasChanged;
            },
            after: () => changedSince.forEach((date, memberId) => ledger.addUpFrom(memberId, date)),
        }),
    ];
}

function rowSchema(cell: Cells, latestDate: string): RowSchema<Posting> {
    return z.object({
        memberId: cell.memberId,
        reference: cell.code,
        date: cell.date.refine(date => date <= latestDate, `An entry cannot be dated after today (${latestDate}).`),
        description: cell.text(),
        amount: cell.cents({signed: true}),
    });
}
