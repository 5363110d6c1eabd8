import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Caption} from '../../../components/Caption';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useNavigation} from '../../../navigation/useNavigation';
import {useGrainWording} from '../GrainStock/useGrainWording';
import {LoadTag} from './LoadProgress';
import type {ListedTicket} from './TicketScreen';

export function TicketRow({ticket, asOf}: ListedTicket): ReactElement {
    const formats = useFormats();
    const wording = useGrainWording();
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
                        <Caption>{wording.bags(adjustedNetKg)}</Caption>
                    </>
                ) : (
                    <LoadTag status={loadStatus} />
                )
            }
            onPress={() => navigation.push('Operational/Tickets/Ticket', {ticket, asOf})}
        />
    );
}
