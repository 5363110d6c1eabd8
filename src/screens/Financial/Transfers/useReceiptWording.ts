import {DateTime} from 'luxon';
import type {Transfer} from '../../../../domain/transfers';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useAppSelector} from '../../../store/hooks';

interface Fact {
    label: string;
    value: string;
}

interface ReceiptWording {
    facts(transfer: Transfer): Fact[];
    /** For the share sheet. It names the status, so that a pending transfer cannot pass for a payment. */
    asText(transfer: Transfer): string;
}

export function useReceiptWording(): ReceiptWording {
    const {receipt: texts, transfers} = useTexts();
    const formats = useFormats();
    const memberName = useAppSelector(state => state.session.member?.name ?? '');
    const when = (instant: string | null): string => (instant ? formats.dateAndTime(DateTime.fromISO(instant)) : '');

    function facts(transfer: Transfer): Fact[] {
        return [
            {label: transfers.to, value: transfer.destAccount},
            {label: transfers.bank, value: transfer.bank},
            {label: transfers.note, value: transfer.note ?? ''},
            {label: texts.requested, value: when(transfer.createdAt)},
            {label: transfer.status === 'done' ? texts.completed : texts.answered, value: when(transfer.answeredAt)},
            {label: texts.reference, value: transfer.receiptCode},
        ].filter(fact => fact.value !== '');
    }

    return {
        facts,
        asText: transfer =>
            [
                `${texts.captions[transfer.status]}: ${formats.money(transfer.amountCents)}`,
                `${texts.status}: ${transfers.statuses[transfer.status]}`,
                `${texts.from}: ${memberName}`,
                ...facts(transfer).map(({label, value}) => `${label}: ${value}`),
            ].join('\n'),
    };
}
