import type {Ticket} from '../../../../domain/tickets';
import type {AwaitedFigure} from '../../../../domain/weights';
import {useTexts} from '../../../hooks/useTexts';

/** Words a figure that the ticket lacks. A closed ticket waits for nothing more. */
export function useAwaitedText({loadStatus}: Ticket): (awaited: AwaitedFigure) => string {
    const texts = useTexts().ticket;
    return awaited => (loadStatus === 'closed' ? texts.notRecorded : texts.waitingFor[awaited]);
}
