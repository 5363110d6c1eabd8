import type {ReactElement} from 'react';
import type {Load} from '../../../../domain/reception';
import type {Ticket} from '../../../../domain/tickets';
import {startingFrom} from '../../../components/queries/query';
import {QueryPage} from '../../../components/queries/QueryPage';
import {useTexts} from '../../../hooks/useTexts';
import {useTitle} from '../../../navigation/topBar';
import {useTicketQuery} from '../../../store/endpoints/tickets';
import {TicketDiscounts} from './TicketDiscounts';
import {LoadFacts, WeighingFacts} from './TicketFacts';
import {TicketSummary} from './TicketSummary';

/** A ticket as a list has it. */
export interface ListedTicket {
    ticket: Ticket | Load;
    /** When that list came from the server. */
    asOf: number | undefined;
}

/** Shows the list's copy until the server sends a newer one, so whatever is listed opens with no signal too. */
export function TicketScreen({ticket: listed, asOf}: ListedTicket): ReactElement {
    const texts = useTexts().ticket;
    const query = useTicketQuery(listed.id);
    useTitle(texts.title(listed.number));

    return (
        <QueryPage query={startingFrom({currentData: listed, fulfilledTimeStamp: asOf}, query)}>
            {ticket => (
                <>
                    <TicketSummary ticket={ticket} />
                    <WeighingFacts ticket={ticket} />
                    <TicketDiscounts ticket={ticket} />
                    <LoadFacts ticket={ticket} />
                </>
            )}
        </QueryPage>
    );
}
