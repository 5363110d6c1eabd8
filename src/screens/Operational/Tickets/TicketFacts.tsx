import type {ReactElement} from 'react';
import type {Load} from '../../../../domain/reception';
import type {Ticket} from '../../../../domain/tickets';
import {type AwaitedFigure, awaitedForNet} from '../../../../domain/weights';
import {FactRow} from '../../../components/FactRow';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useAwaitedText} from './useAwaitedText';

export function WeighingFacts({ticket}: {ticket: Ticket}): ReactElement {
    const texts = useTexts().ticket;
    const formats = useFormats();
    const awaitedText = useAwaitedText(ticket);

    function weightText(kilograms: number | null, awaited: AwaitedFigure): string {
        return kilograms === null ? awaitedText(awaited) : formats.quantity(kilograms, 'kg');
    }

    return (
        <>
            <SectionTitle title={texts.weighing} />
            <RowGroup>
                <FactRow label={texts.gross} value={weightText(ticket.grossKg, 'gross')} />
                <FactRow label={texts.tare} value={weightText(ticket.tareKg, 'tare')} />
                <FactRow label={texts.net} value={weightText(ticket.netKg, awaitedForNet(ticket))} />
            </RowGroup>
        </>
    );
}

export function LoadFacts({ticket}: {ticket: Ticket | Load}): ReactElement {
    const texts = useTexts().ticket;
    return (
        <>
            <SectionTitle title={texts.load} />
            <RowGroup>
                <FactRow label={texts.unit} value={ticket.unitName} />
                <FactRow label={texts.plate} value={ticket.plate ?? texts.notRecorded} />
                {'memberName' in ticket && <FactRow label={texts.member} value={ticket.memberName} />}
            </RowGroup>
        </>
    );
}
