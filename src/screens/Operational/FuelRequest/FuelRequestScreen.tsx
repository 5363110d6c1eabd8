import type {ReactElement} from 'react';
import type {FuelRequest} from '../../../../domain/fuelRequests';
import {useFuelRequestQuery} from '../../../store/endpoints/fuelRequests';
import {RequestPage, type RequestScreenProps} from '../../Requests/RequestPage';
import {useFuelOutlines} from './useFuelOutlines';

export function FuelRequestScreen({id, known}: RequestScreenProps<FuelRequest>): ReactElement {
    const outlines = useFuelOutlines();
    const query = useFuelRequestQuery(id);
    return <RequestPage query={query} known={known} outlineOf={outlines.ofRequest} />;
}
