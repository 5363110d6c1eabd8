import {DateTime} from 'luxon';
import type {Transfer, TransferStatus} from '../../../../domain/transfers';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';
import type {SentOutline} from '../../Requests/outline';

const TONES: Record<TransferStatus, Tone> = {pending: 'warning', done: 'primary', rejected: 'error'};

export function useTransferOutline(): (transfer: Transfer) => SentOutline {
    const {receipt: texts, transfers} = useTexts();
    const formats = useFormats();
    const when = (instant: string | null): string => (instant ? formats.dateAndTime(DateTime.fromISO(instant)) : '');

    return ({status, ...transfer}) => ({
        icon: 'bank-outline',
        figure: formats.money(transfer.amountCents),
        caption: transfer.destAccount,
        status: {label: transfers.statuses[status], tone: TONES[status], outlook: texts.outlooks[status]},
        facts: [
            {label: transfers.to, value: transfer.destAccount},
            {label: transfers.bank, value: transfer.bank},
            {label: transfers.note, value: transfer.note ?? ''},
            {label: texts.requested, value: when(transfer.createdAt)},
            {label: status === 'done' ? texts.completed : texts.answered, value: when(transfer.statusChangedAt)},
            {label: texts.reference, value: transfer.receiptCode},
        ].filter(fact => fact.value !== ''),
    });
}
