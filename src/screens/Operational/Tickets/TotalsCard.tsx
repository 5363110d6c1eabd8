import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {TicketTotals} from '../../../../domain/tickets';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {useGrainWording} from '../GrainStock/useGrainWording';
import {Tally} from './Tally';

export function TotalsCard({totals: {tickets, adjustedNetKg, discountKg}}: {totals: TicketTotals}): ReactElement {
    const texts = useTexts();
    const formats = useFormats();
    const wording = useGrainWording();

    return (
        <Card>
            <View accessible>
                <Caption>{texts.tickets.delivered}</Caption>
                <Figure value={wording.tonnes(adjustedNetKg)} suffix="t" />
                <Caption>{wording.bagsOfSize(adjustedNetKg)}</Caption>
            </View>
            <View style={layout.spread}>
                <Tally label={texts.tickets.count} value={formats.number(tickets)} />
                <Tally label={texts.ticket.net} value={wording.tonnes(adjustedNetKg + discountKg)} suffix="t" />
                <Tally label={texts.ticket.discounts} value={wording.tonnes(discountKg)} suffix="t" />
            </View>
        </Card>
    );
}
