import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useState} from 'react';
import type {ItemList} from '../../../../../domain/lists';
import type {NearbyUnit} from '../../../../../domain/reception';
import type {Position} from '../../../../../domain/units';
import type {Query} from '../../../../components/queries/query';
import {useServices} from '../../../../hooks/useServices';
import {useNearestUnitsQuery} from '../../../../store/endpoints/reception';

interface NearestUnits {
    isLocating: boolean;
    /** Null without a position. */
    nearest: Query<ItemList<NearbyUnit>> | null;
}

/** Takes one position when its screen opens. Unless it `mayAsk` for permission, only if the member has given it. */
export function useNearestUnits({mayAsk}: {mayAsk: boolean}): NearestUnits {
    const {location, crashReports} = useServices();
    const [position, setPosition] = useState<Position | null>(null);
    const [isLocating, setLocating] = useState(true);
    const query = useNearestUnitsQuery(position ?? skipToken);

    useEffect(() => {
        async function locate(): Promise<void> {
            if (mayAsk || (await location.isAllowed())) {
                setPosition(await location.currentPosition());
            }
        }
        locate()
            .catch(crashReports.report)
            .finally(() => setLocating(false));
    }, [location, crashReports, mayAsk]);

    return {isLocating, nearest: position && query};
}
