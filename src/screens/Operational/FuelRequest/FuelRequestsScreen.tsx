import type {ReactElement} from 'react';
import {OnlineButton} from '../../../components/OnlineButton';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useFuelRequestsInfiniteQuery} from '../../../store/endpoints/fuelRequests';
import {useProfileQuery} from '../../../store/endpoints/profile';
import {RequestList} from '../../Requests/RequestList';
import {useFuelOutlines} from './useFuelOutlines';

export function FuelRequestsScreen(): ReactElement {
    const texts = useTexts().fuelRequests;
    const outlines = useFuelOutlines();
    const navigation = useNavigation();
    const pages = useFuelRequestsInfiniteQuery();
    // The farms are fetched here so that the form opens with no wait.
    useProfileQuery();

    return (
        <RequestList
            pages={pages}
            outlineOf={outlines.ofRequest}
            empty={{icon: 'gas-station-outline', tone: 'primary', ...texts.none}}
            action={
                <OnlineButton
                    icon="plus"
                    label={texts.formTitle}
                    onPress={() => navigation.openModal('Operational/FuelRequest/Form')}
                />
            }
            onOpen={props => navigation.push('Operational/FuelRequest/Detail', props)}
        />
    );
}
