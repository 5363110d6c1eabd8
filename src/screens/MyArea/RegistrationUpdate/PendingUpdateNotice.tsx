import type {ReactElement} from 'react';
import {Banner} from '../../../components/Banner';
import {useTexts} from '../../../hooks/useTexts';
import {useUpdateRequestsInfiniteQuery} from '../../../store/endpoints/updateRequests';
import {useUpdateOutlines} from './useUpdateOutlines';

/** Says why the contacts on show are not those that the member asked for: staff have yet to answer, or said no. */
export function PendingUpdateNotice(): ReactElement {
    const texts = useTexts().updateRequests;
    const outlines = useUpdateOutlines();
    const {currentData} = useUpdateRequestsInfiniteQuery();
    const newestFirst = currentData?.pages[0]?.items ?? [];
    const noteworthy = newestFirst.filter(
        ({status}, index) => status === 'pending' || (status === 'rejected' && index === 0),
    );

    return (
        <>
            {noteworthy.map(request => {
                const isPending = request.status === 'pending';
                const {facts, status} = outlines.ofRequest(request);
                const changes = facts.map(({label, value}) => `${label}: ${value}`).join('\n');
                return (
                    <Banner
                        key={request.id}
                        tone={status.tone}
                        icon={isPending ? 'clock-outline' : 'close-circle-outline'}
                        lead={isPending ? texts.awaitingReview : texts.wasRejected}
                        text={request.staffNote ? `${changes}\n“${request.staffNote}”` : changes}
                    />
                );
            })}
        </>
    );
}
