import {type ReactElement, useState} from 'react';
import {SECOND} from '../../../../domain/dates';
import type {LoadFilter} from '../../../../domain/reception';
import {dataToShow} from '../../../components/queries/query';
import {QueryList} from '../../../components/queries/QueryList';
import {useTexts} from '../../../hooks/useTexts';
import {useTopBarAction} from '../../../navigation/topBar';
import {useNavigation} from '../../../navigation/useNavigation';
import {useGrantsQuery} from '../../../store/endpoints/grants';
import {useAppSelector} from '../../../store/hooks';
import {DaySummaryCard} from './DaySummaryCard';
import {LoadCard} from './LoadCard';
import {LoadFilters} from './LoadFilters';
import {NearestUnitCard} from './Units/NearestUnitCard';
import {useLoads} from './useLoads';

const POLLING_INTERVAL = 15 * SECOND;

export function ReceptionScreen({startsWithFamily = false}: {startsWithFamily?: boolean}): ReactElement {
    const {reception: texts, receptionUnits} = useTexts();
    const navigation = useNavigation();
    const memberId = useAppSelector(state => state.session.member?.id);
    const grants = useGrantsQuery();
    const holders = grants.currentData?.received.filter(grant => grant.functions.includes('harvest_loads'));

    const [chosen, setChosen] = useState<LoadFilter>({family: startsWithFamily});
    const isStillShared = chosen.holderId === memberId || holders?.some(holder => holder.memberId === chosen.holderId);
    const filter = isStillShared ? chosen : {...chosen, holderId: undefined};
    const loads = useLoads(filter, POLLING_INTERVAL);
    const page = dataToShow(loads);

    // In a busy week the card at the end of the list is a long way down.
    useTopBarAction(receptionUnits.shortTitle, () => navigation.push('Operational/Reception/Units'));

    return (
        <QueryList
            query={{...loads, refetch: () => Promise.all([loads.refetch(), grants.refetch()])}}
            separate
            keyOf={load => load.id}
            renderItem={load => (
                <LoadCard load={load} isOwn={load.memberId === memberId} asOf={loads.fulfilledTimeStamp} />
            )}
            header={
                <>
                    <LoadFilters memberId={memberId} holders={holders} filter={filter} onChange={setChosen} />
                    {page && page.items.length > 0 && <DaySummaryCard summary={page.summary} />}
                </>
            }
            footer={<NearestUnitCard />}
            empty={{icon: 'truck-outline', ...(filter.status ? texts.noMatch : texts.none)}}
        />
    );
}
