import {FORMATS} from '../../domain/formats';
import {pageOf} from '../../domain/lists';
import {queuedTransferSchema} from '../../server/features/transfers/schemas';
import type {Cooperative} from '../sample/cooperative';
import type {StaffTask} from './staffTask';

export async function completeTransfers({office}: Cooperative): Promise<StaffTask[]> {
    const pending = pageOf(queuedTransferSchema).parse(await office.get('/admin/transfers?status=pending'));
    return pending.items.map(({id, receiptCode, amountCents, member}) => ({
        id: `complete-transfer-${id}`,
        title: `Transfer ${receiptCode}`,
        detail: `${FORMATS.en.money(amountCents)} · ${member.name}`,
        button: 'Complete',
        run: () => office.patch(`/admin/transfers/${id}`, {status: 'done', reference: `TED-${receiptCode}`}),
    }));
}
