import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {bagsIn} from '../../../../domain/grainStock';
import {Caption} from '../../../components/Caption';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useNavigation} from '../../../navigation/useNavigation';
import {LoadTag} from './LoadProgress';
import type {ListedTicket} from './TicketScreen';

export function TicketRow({ticket, asOf}: ListedTicket): ReactElement {
    const formats = useFormats();
    const navigation = useNavigation();
    const {product, number, date, unitName, adjustedNetKg, loadStatus} = ticket;

    return (
        <Row
            title={`${product} · ${number}`}
            subtitle={`${formats.time(DateTime.fromISO(date))} · ${unitName}`}
            trailing={
                loadStatus === 'closed' && adjustedNetKg !== null ? (
                    <>
                        <Text variant="strong">{formats.quantity(adjustedNetKg, 'kg')}</Text>
                        <Caption>{formats.quantity(bagsIn(adjustedNetKg), 'bag')}</Caption>
                    </>
                ) : (
                    <LoadTag status={loadStatus} />
                )
            }
            onPress={() => navigation.push('Operational/Tickets/Ticket', {ticket, asOf})}
        />
    );
}
