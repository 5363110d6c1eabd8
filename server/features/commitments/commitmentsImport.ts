import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {COMMITMENT_KINDS, COMMITMENT_STATUSES} from '../../../domain/commitments';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';

export function commitmentsImport(context: Context): Route[] {
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO commitments (id, member_id, reference, description, due_date, amount, kind, status)
        VALUES (:id, :memberId, :reference, :description, :dueDate, :amount, :kind, :status)
        ON CONFLICT DO UPDATE SET
            description = :description, due_date = :dueDate, amount = :amount, kind = :kind, status = :status
        WHERE (description, due_date, amount, kind, status) <> (:description, :dueDate, :amount, :kind, :status)
    `);

    return [
        importRoute(context, {
            kind: 'commitments',
            summary: 'Import what members have to pay and to receive',
            query: importQuerySchema,
            row: (cell: Cells) =>
                z.object({
                    memberId: cell.memberId,
                    reference: cell.code,
                    description: cell.text(),
                    dueDate: cell.date,
                    amount: cell.cents(),
                    kind: cell.choice(COMMITMENT_KINDS),
                    status: cell.choice(COMMITMENT_STATUSES),
                }),
            key: ['memberId', 'reference'],
            write: row => upsertIfChanged.run({id: randomUUID(), ...row}).changes > 0,
        }),
    ];
}
