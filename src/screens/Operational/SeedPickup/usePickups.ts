import type {Page} from '../../../../domain/lists';
import type {Pickup} from '../../../../domain/seedPickups';
import type {Query} from '../../../components/queries/query';
import {useServices} from '../../../hooks/useServices';
import {savedPickups, usePickupQuery, usePickupsInfiniteQuery} from '../../../store/endpoints/seedPickups';
import {useAppSelector} from '../../../store/hooks';
import {useSavedPages} from '../../../store/saved/useSaved';

export function usePickups(): Query<Page<Pickup>> {
    return useSavedPages(savedPickups, usePickupsInfiniteQuery());
}

/** The pickups as last fetched, at the cost of no request. Home keeps them fresh. */
export function useKnownPickups(): Pickup[] | undefined {
    return useAppSelector(savedPickups.select)?.data.items;
}

/** One pickup, from the saved list until the server has a newer copy. */
export function usePickup(id: string): Query<Pickup> {
    const query = usePickupQuery(id);
    const saved = useAppSelector(savedPickups.select);
    const savedPickup = saved?.data.items.find(pickup => pickup.id === id);
    if (!saved || !savedPickup) {
        return query;
    }
    return {
        ...query,
        currentData: savedPickup,
        fulfilledTimeStamp: Math.max(saved.asOf, query.fulfilledTimeStamp ?? 0),
    };
}

/** The soonest pickup whose slot is not over. Failing that, one for which the member may just be running late. */
export function useNextPickup(pickups: Pickup[] = []): Pickup | undefined {
    const now = useServices().clock();
    const open = pickups.filter(pickup => pickup.status === 'booked');
    return open.find(pickup => Date.parse(pickup.slot.end) > now) ?? open.at(-1);
}
