import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TicketTotals} from '../../../../domain/tickets';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Tag} from '../../../components/Tag';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {WeightFigure} from '../GrainStock/WeightFigure';

export function TotalsCard({totals: {tickets, adjustedNetKg, discountKg}}: {totals: TicketTotals}): ReactElement {
    const texts = useTexts();
    const formats = useFormats();

    return (
        <Card>
            <View accessible>
                <View style={layout.spread}>
                    <Caption>{texts.tickets.adjustedTotal}</Caption>
                    <Tag tone="neutral" label={texts.tickets.count(formats.number(tickets))} />
                </View>
                <WeightFigure kilograms={adjustedNetKg} shownIn="kg" />
            </View>
            <View style={layout.spread}>
                <Caption>
                    {texts.ticket.net} {formats.quantity(adjustedNetKg + discountKg, 'kg')}
                </Caption>
                <Caption>
                    {texts.ticket.discounts} {formats.quantity(discountKg, 'kg')}
                </Caption>
            </View>
        </Card>
    );
}
