import type {ReactElement, ReactNode} from 'react';
import type {Page} from '../../../domain/lists';
import type {MemberRequest} from '../../../domain/requests';
import type {PlaceholderProps} from '../../components/Placeholder';
import type {Query} from '../../components/queries/query';
import {QueryList} from '../../components/queries/QueryList';
import {useDayHeading} from '../../hooks/useDayHeading';
import {useJoinedPages} from '../../store/paging';
import type {SentOutline} from './outline';
import type {RequestScreenProps} from './RequestPage';
import {RequestRow} from './RequestRow';

interface RequestListProps<Request> {
    pages: Query<{pages: Array<Page<Request>>}>;
    outlineOf(request: Request): SentOutline;
    empty: PlaceholderProps;
    header?: ReactNode;
    action: ReactNode;
    onOpen(props: RequestScreenProps<Request>): void;
}

/** A member's requests of one kind, under the days on which they were made. */
export function RequestList<Request extends MemberRequest>({
    pages,
    outlineOf,
    onOpen,
    ...list
}: RequestListProps<Request>): ReactElement {
    const dayHeading = useDayHeading();
    const requests = useJoinedPages(pages);

    function renderRequest(request: Request): ReactElement {
        const known = {currentData: request, fulfilledTimeStamp: requests.fulfilledTimeStamp};
        return <RequestRow outline={outlineOf(request)} onPress={() => onOpen({id: request.id, known})} />;
    }

    return (
        <QueryList
            {...list}
            query={requests}
            keyOf={request => request.id}
            headingOf={request => dayHeading(request.createdAt)}
            renderItem={renderRequest}
        />
    );
}
