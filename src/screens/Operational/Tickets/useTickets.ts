import {type Crop, matchesFilter, type TicketFilter, type TicketPage, totalsOf} from '../../../../domain/tickets';
import type {Query} from '../../../components/queries/query';
import {savedTickets, useTicketsInfiniteQuery} from '../../../store/endpoints/tickets';
import {useAppSelector} from '../../../store/hooks';
import {useSavedPages} from '../../../store/saved/useSaved';

/** A filter without a harvest year means the latest. Until the server answers, the saved tickets that match it show. */
export function useTickets(filter: TicketFilter): Query<TicketPage> & {crops: Crop[]} {
    const isSavedView = filter.harvestYear === undefined && filter.product === undefined;
    const pages = useTicketsInfiniteQuery(filter);
    const query = useSavedPages(isSavedView ? savedTickets : null, pages);
    const saved = useAppSelector(savedTickets.select);
    const crops = (query.currentData ?? saved?.data)?.crops ?? [];

    if (query.currentData || !saved) {
        return {...query, crops};
    }
    return {...query, crops, currentData: narrowed(saved.data, filter), fulfilledTimeStamp: saved.asOf};
}

/** Undefined when the filter has tickets and none of them is on the page, which must not read as an empty list. */
function narrowed(page: TicketPage, {harvestYear, product}: TicketFilter): TicketPage | undefined {
    const filter = {harvestYear: harvestYear ?? page.crops[0]?.harvestYear, product};
    const items = page.items.filter(ticket => matchesFilter(ticket, filter));
    const totals = totalsOf(page.crops, filter);
    return items.length === 0 && totals.tickets > 0 ? undefined : {...page, items, totals};
}
