import type {ReactElement} from 'react';
import type {Ticket} from '../../../../domain/tickets';
import {adjustmentOf, type DiscountCause, discountRate} from '../../../../domain/weights';
import {Caption} from '../../../components/Caption';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {RowGroup} from '../../../components/RowGroup';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useAwaitedText} from './useAwaitedText';

const ICONS: Record<DiscountCause, ReactElement> = {
    moisture: <IconTile icon="water-outline" tone="info" />,
    impurity: <IconTile icon="grain" tone="warning" />,
};

export function TicketDiscounts({ticket}: {ticket: Ticket}): ReactElement {
    const texts = useTexts().ticket;
    return (
        <>
            <SectionTitle title={texts.discounts} />
            <RowGroup>
                <DiscountRow ticket={ticket} cause="moisture" />
                <DiscountRow ticket={ticket} cause="impurity" />
            </RowGroup>
            {ticket.adjustedNetKg !== null && ticket.adjustedNetKg !== ticket.netKg && (
                <Caption>{texts.rounding}</Caption>
            )}
        </>
    );
}

function DiscountRow({ticket, cause}: {ticket: Ticket; cause: DiscountCause}): ReactElement {
    const texts = useTexts().ticket;
    const {number, quantity} = useFormats();
    const awaitedText = useAwaitedText(ticket);
    const measuredPct = ticket[`${cause}Pct`];
    if (measuredPct === null) {
        return <Row leading={ICONS[cause]} title={texts.causes[cause]} subtitle={awaitedText('sample')} />;
    }

    const {limitPct, pointsOver, pctOfNet} = discountRate(cause, measuredPct);
    const discountKg = adjustmentOf(ticket)?.discountKg[cause] ?? 0;
    return (
        <Row
            leading={ICONS[cause]}
            title={`${texts.causes[cause]} ${number(measuredPct)}%`}
            subtitle={
                pointsOver > 0
                    ? `${texts.overLimit(number(pointsOver), number(limitPct))} · ${texts.shareOfNet(number(pctOfNet))}`
                    : texts.withinLimit(number(limitPct))
            }
            trailing={discountKg > 0 && <Text variant="strong">−{quantity(discountKg, 'kg')}</Text>}
        />
    );
}
