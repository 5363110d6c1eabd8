import type {ReactElement} from 'react';
import type {Transfer} from '../../../../domain/transfers';
import {Banner} from '../../../components/Banner';
import {FactRow} from '../../../components/FactRow';
import {dataToShow, startingFrom} from '../../../components/queries/query';
import {QueryPage} from '../../../components/queries/QueryPage';
import {RecordHeader} from '../../../components/RecordHeader';
import {RowGroup} from '../../../components/RowGroup';
import {useTexts} from '../../../hooks/useTexts';
import {useTransferQuery} from '../../../store/endpoints/transfers';
import type {RequestScreenProps} from '../../Requests/RequestPage';
import {StaffNote} from '../../Requests/StaffNote';
import {ShareReceiptButton} from './ShareReceiptButton';
import {useTransferOutline} from './useTransferOutline';

export function ReceiptScreen({id, known}: RequestScreenProps<Transfer>): ReactElement {
    const fetched = useTransferQuery(id);
    const query = startingFrom(known, fetched);
    const shown = dataToShow(query);

    return (
        <QueryPage query={query} action={shown && <ShareReceiptButton transfer={shown} />}>
            {transfer => <Receipt transfer={transfer} />}
        </QueryPage>
    );
}

function Receipt({transfer}: {transfer: Transfer}): ReactElement {
    const texts = useTexts().receipt;
    const outlineOf = useTransferOutline();
    const {figure, status, facts} = outlineOf(transfer);
    const isRejected = transfer.status === 'rejected';

    return (
        <>
            <RecordHeader
                icon={isRejected ? 'close' : 'check'}
                tone={isRejected ? 'error' : 'primary'}
                caption={texts.captions[transfer.status]}
                figure={figure}
                status={status}
            />
            <StaffNote note={transfer.staffNote} tone={status.tone} />
            <RowGroup>
                {facts.map(fact => (
                    <FactRow key={fact.label} {...fact} />
                ))}
            </RowGroup>
            <Banner tone="info" text={status.outlook} />
        </>
    );
}
