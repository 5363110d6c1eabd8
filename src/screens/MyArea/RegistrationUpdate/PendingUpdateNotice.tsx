import type {ReactElement} from 'react';
import type {UpdateRequest} from '../../../../domain/updateRequests';
import {FactRow} from '../../../components/FactRow';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {useTexts} from '../../../hooks/useTexts';
import {useUpdateRequestsInfiniteQuery} from '../../../store/endpoints/updateRequests';
import {useUpdateOutlines} from './useUpdateOutlines';

/** Says why the contacts on show are not those that the member asked for: staff have yet to answer, or said no. */
export function PendingUpdateNotice(): ReactElement[] {
    const {currentData} = useUpdateRequestsInfiniteQuery();
    const newestFirst = currentData?.pages[0]?.items ?? [];

    return newestFirst
        .filter(({status}, index) => status === 'pending' || (status === 'rejected' && index === 0))
        .map(request => <UpdateCard key={request.id} request={request} />);
}

function UpdateCard({request}: {request: UpdateRequest}): ReactElement {
    const texts = useTexts().updateRequests;
    const {facts, status} = useUpdateOutlines().ofRequest(request);
    const isPending = request.status === 'pending';
    const {title, hint} = isPending ? texts.pendingNotice : texts.rejectedNotice;

    return (
        <RowGroup>
            <Row
                leading={<IconTile icon={isPending ? 'clock-outline' : 'close-circle-outline'} tone={status.tone} />}
                title={title}
                subtitle={request.staffNote ?? hint}
            />
            {facts.map(fact => (
                <FactRow key={fact.label} {...fact} />
            ))}
        </RowGroup>
    );
}
