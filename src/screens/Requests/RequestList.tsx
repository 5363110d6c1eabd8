import type {ReactElement, ReactNode} from 'react';
import type {Page} from '../../../domain/lists';
import type {MemberRequest} from '../../../domain/requests';
import {IconTile} from '../../components/IconTile';
import type {PlaceholderProps} from '../../components/Placeholder';
import type {Query} from '../../components/queries/query';
import {QueryList} from '../../components/queries/QueryList';
import {Row} from '../../components/Row';
import {Tag} from '../../components/Tag';
import {useDayHeading} from '../../hooks/useDayHeading';
import {useJoinedPages} from '../../store/paging';
import type {SentOutline} from './outline';
import type {RequestScreenProps} from './RequestPage';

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
        const {icon, figure, caption, listCaption, status} = outlineOf(request);
        const known = {currentData: request, fulfilledTimeStamp: requests.fulfilledTimeStamp};
        return (
            <Row
                leading={<IconTile icon={icon} tone={status.tone} />}
                title={figure}
                subtitle={listCaption ?? caption}
                trailing={<Tag label={status.label} tone={status.tone} />}
                accessory={null}
                onPress={() => onOpen({id: request.id, known})}
            />
        );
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
