import {type ReactElement, useState} from 'react';
import type {TicketFilter} from '../../../../domain/tickets';
import {Caption} from '../../../components/Caption';
import {QueryList} from '../../../components/queries/QueryList';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useTexts} from '../../../hooks/useTexts';
import {TicketFilters} from './TicketFilters';
import {TicketRow} from './TicketRow';
import {TotalsCard} from './TotalsCard';
import {useTickets} from './useTickets';

export function TicketsScreen(): ReactElement {
    const texts = useTexts().tickets;
    const dayHeading = useDayHeading();
    const [filter, setFilter] = useState<TicketFilter>({});
    const query = useTickets(filter);
    const page = query.currentData;
    const isOnlyPartSaved = page && !query.hasNextPage && page.items.length < page.totals.tickets;

    return (
        <QueryList
            query={query}
            keyOf={ticket => ticket.id}
            headingOf={ticket => dayHeading(ticket.date)}
            renderItem={ticket => <TicketRow ticket={ticket} asOf={query.fulfilledTimeStamp} />}
            header={
                <>
                    {query.crops.length > 0 && (
                        <TicketFilters crops={query.crops} filter={filter} onChange={setFilter} />
                    )}
                    {page && page.totals.tickets > 0 && <TotalsCard totals={page.totals} />}
                </>
            }
            footer={isOnlyPartSaved && <Caption align="center">{texts.onlyLatestSaved}</Caption>}
            empty={{icon: 'receipt-text-outline', ...texts.none}}
        />
    );
}
