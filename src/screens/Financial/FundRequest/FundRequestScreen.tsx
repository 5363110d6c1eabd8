import type {ReactElement} from 'react';
import type {FundRequest} from '../../../../domain/fundRequests';
import {useFundRequestQuery} from '../../../store/endpoints/fundRequests';
import {RequestPage, type RequestScreenProps} from '../../Requests/RequestPage';
import {useFundOutlines} from './useFundOutlines';

export function FundRequestScreen({id, known}: RequestScreenProps<FundRequest>): ReactElement {
    const outlines = useFundOutlines();
    const query = useFundRequestQuery(id);
    return <RequestPage query={query} known={known} outlineOf={outlines.ofRequest} />;
}
