import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {harvestYearLabel, type Ticket} from '../../../../domain/tickets';
import {awaitedForAdjustment} from '../../../../domain/weights';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {WeightFigure} from '../GrainStock/WeightFigure';
import {LoadProgress, LoadTag} from './LoadProgress';
import {useAwaitedText} from './useAwaitedText';

export function TicketSummary({ticket}: {ticket: Ticket}): ReactElement {
    const texts = useTexts().ticket;
    const formats = useFormats();
    const awaitedText = useAwaitedText(ticket);
    const {product, harvestYear, date, adjustedNetKg, loadStatus} = ticket;

    return (
        <Card>
            <View accessible>
                <View style={layout.spread}>
                    <Caption>{texts.adjustedNet}</Caption>
                    <LoadTag status={loadStatus} />
                </View>
                {adjustedNetKg === null ? (
                    <Text variant="title">{awaitedText(awaitedForAdjustment(ticket))}</Text>
                ) : (
                    <WeightFigure kilograms={adjustedNetKg} shownIn="kg" />
                )}
            </View>
            {loadStatus !== 'closed' && <LoadProgress status={loadStatus} />}
            <Caption>
                {product} · {harvestYearLabel(harvestYear)} · {formats.dateAndTime(DateTime.fromISO(date))}
            </Caption>
        </Card>
    );
}
