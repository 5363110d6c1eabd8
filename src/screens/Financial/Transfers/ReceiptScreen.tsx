import type {ReactElement} from 'react';
import type {Transfer} from '../../../../domain/transfers';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {FactRow} from '../../../components/FactRow';
import {dataToShow, type Query} from '../../../components/queries/query';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RecordHeader} from '../../../components/RecordHeader';
import {RowGroup} from '../../../components/RowGroup';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useTransferQuery} from '../../../store/endpoints/transfers';
import {TRANSFER_TONES} from './transferTones';
import {useReceiptWording} from './useReceiptWording';

interface ReceiptScreenProps {
    id: string;
    /** What the last screen had. It shows until a fresh copy comes, since the signal may be gone by now. */
    known?: Pick<Query<Transfer>, 'currentData' | 'fulfilledTimeStamp'>;
}

export function ReceiptScreen({id, known}: ReceiptScreenProps): ReactElement {
    const fresh = useTransferQuery(id);
    const isKnownNewer = (known?.fulfilledTimeStamp ?? 0) > (fresh.fulfilledTimeStamp ?? 0);
    const query: Query<Transfer> = isKnownNewer ? {...fresh, ...known} : fresh;
    const shown = dataToShow(query);

    return (
        <QueryPage query={query} action={shown && <ShareButton transfer={shown} />}>
            {transfer => <Receipt transfer={transfer} />}
        </QueryPage>
    );
}

function Receipt({transfer}: {transfer: Transfer}): ReactElement {
    const {receipt: texts, transfers} = useTexts();
    const formats = useFormats();
    const wording = useReceiptWording();
    const {status, staffNote} = transfer;
    const isRejected = status === 'rejected';

    return (
        <>
            <RecordHeader
                icon={isRejected ? 'close' : 'check'}
                tone={isRejected ? 'error' : 'primary'}
                caption={texts.captions[status]}
                figure={formats.money(transfer.amountCents)}
                status={{label: transfers.statuses[status], tone: TRANSFER_TONES[status]}}
            />
            {staffNote !== null && (
                <Banner
                    tone={isRejected ? 'warning' : 'info'}
                    icon="message-text-outline"
                    lead={texts.staffNote}
                    text={staffNote}
                />
            )}
            <RowGroup>
                {wording.facts(transfer).map(fact => (
                    <FactRow key={fact.label} {...fact} />
                ))}
            </RowGroup>
            {status === 'pending' && <Banner tone="info" icon="bell-outline" text={texts.willTell} />}
            {isRejected && <Banner tone="info" text={texts.availableAgain} />}
        </>
    );
}

function ShareButton({transfer}: {transfer: Transfer}): ReactElement {
    const texts = useTexts().receipt;
    const wording = useReceiptWording();
    const {sharing, crashReports} = useServices();
    return (
        <Button
            kind="tinted"
            icon="share-variant-outline"
            label={texts.share}
            onPress={() => sharing.shareText(wording.asText(transfer)).catch(crashReports.report)}
        />
    );
}
