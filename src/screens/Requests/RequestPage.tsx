import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {MemberRequest} from '../../../domain/requests';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {type Known, type Query, startingFrom} from '../../components/queries/query';
import {QueryPage} from '../../components/queries/QueryPage';
import {useFormats} from '../../hooks/useFormats';
import {useTexts} from '../../hooks/useTexts';
import {useSupportAction} from '../MyArea/Support/useSupportAction';
import type {Fact, SentOutline} from './outline';
import {OutlineView} from './OutlineView';
import {StaffNote} from './StaffNote';

export interface RequestScreenProps<Request> {
    id: string;
    known?: Known<Request>;
}

interface RequestPageProps<Request> extends Pick<RequestScreenProps<Request>, 'known'> {
    query: Query<Request>;
    outlineOf(request: Request): SentOutline;
}

export function RequestPage<Request extends MemberRequest>({
    query,
    known,
    outlineOf,
}: RequestPageProps<Request>): ReactElement {
    return (
        <QueryPage query={startingFrom(known, query)}>
            {request => <RequestDetails request={request} outline={outlineOf(request)} />}
        </QueryPage>
    );
}

function RequestDetails({request, outline}: {request: MemberRequest; outline: SentOutline}): ReactElement {
    const texts = useTexts().requests;
    const formats = useFormats();
    const contactSupport = useSupportAction();
    const {status} = outline;

    function moment(label: string, instant: string | null): Fact[] {
        return instant ? [{label, value: formats.dateAndTime(DateTime.fromISO(instant))}] : [];
    }
    const facts = [
        ...outline.facts,
        ...moment(texts.requested, request.createdAt),
        ...moment(texts.lastUpdate, request.statusChangedAt),
    ];

    return (
        <>
            <OutlineView {...outline} facts={facts}>
                <StaffNote note={request.staffNote} tone={status.tone} />
            </OutlineView>
            <Banner tone="info" text={status.outlook} />
            <Button kind="plain" icon="headset" {...contactSupport} />
        </>
    );
}
