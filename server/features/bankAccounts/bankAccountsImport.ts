import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {Context} from '../../context';
import type {Route} from '../../http/route';
import type {Cells} from '../imports/cells';
import {importQuerySchema, importRoute} from '../imports/importRoute';

export function bankAccountsImport(context: Context): Route[] {
    const selectActive = context.db.prepare<{memberId: string; reference: string}, {active: number}>(`
        SELECT active FROM bank_accounts WHERE member_id = :memberId AND reference = :reference
    `);
    // Other bank details get another id, so that a form that still shows the old ones cannot send money to the new.
    const upsertIfChanged = context.db.prepare(`
        INSERT INTO bank_accounts (member_id, reference, id, label, bank, branch, number, active)
        VALUES (:memberId, :reference, :id, :label, :bank, :branch, :number, :active)
        ON CONFLICT DO UPDATE SET
            id = CASE WHEN (bank, branch, number) = (:bank, :branch, :number) THEN id ELSE :id END,
            label = :label, bank = :bank, branch = :branch, number = :number, active = :active
        WHERE (label, bank, branch, number, active) <> (:label, :bank, :branch, :number, :active)
    `);

    return [
        importRoute(context, {
            kind: 'bank-accounts',
            summary: 'Import the bank accounts that members can transfer to',
            query: importQuerySchema,
            row: (cell: Cells) =>
                z.object({
                    memberId: cell.memberId,
                    reference: cell.code,
                    label: cell.text(),
                    bank: cell.text(),
                    branch: cell.text(),
                    number: cell.text(),
                    active: cell.optional(cell.yesNo),
                }),
            key: ['memberId', 'reference'],
            write(row) {
                const account = {id: randomUUID(), ...selectActive.get(row), ...row};
                return upsertIfChanged.run({...account, active: account.active ?? 1}).changes > 0;
            },
        }),
    ];
}
