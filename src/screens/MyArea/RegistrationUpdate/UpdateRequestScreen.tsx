import type {ReactElement} from 'react';
import type {UpdateRequest} from '../../../../domain/updateRequests';
import {useUpdateRequestQuery} from '../../../store/endpoints/updateRequests';
import {RequestPage, type RequestScreenProps} from '../../Requests/RequestPage';
import {useUpdateOutlines} from './useUpdateOutlines';

export function UpdateRequestScreen({id, known}: RequestScreenProps<UpdateRequest>): ReactElement {
    const outlines = useUpdateOutlines();
    const query = useUpdateRequestQuery(id);
    return <RequestPage query={query} known={known} outlineOf={outlines.ofRequest} />;
}
