import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Load} from '../../../../domain/reception';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {Touchable} from '../../../components/Touchable';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {LoadProgress, LoadTag} from '../Tickets/LoadProgress';

interface LoadCardProps {
    load: Load;
    isOwn: boolean;
    asOf: number | undefined;
}

export function LoadCard({load, isOwn, asOf}: LoadCardProps): ReactElement {
    const texts = useTexts().reception;
    const formats = useFormats();
    const navigation = useNavigation();
    const {clock} = useServices();
    const arrival = DateTime.fromISO(load.date);
    const isToday = arrival.hasSame(DateTime.fromMillis(clock()), 'day');
    const details = [
        isOwn ? texts.you : load.memberName,
        isToday ? formats.time(arrival) : formats.dayAndMonth(arrival),
        load.adjustedNetKg === null ? load.plate : formats.quantity(load.adjustedNetKg, 'kg'),
    ];

    return (
        <Touchable
            onPress={() => navigation.push('Operational/Tickets/Ticket', {ticket: load, asOf})}
            style={styles.card}>
            <Row
                leading={<IconTile icon="truck-outline" />}
                title={`${load.product} · ${load.number}`}
                subtitle={details.filter(detail => detail !== null).join(' · ')}
                trailing={<LoadTag status={load.loadStatus} />}
            />
            <View style={styles.progress}>
                <LoadProgress status={load.loadStatus} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {paddingTop: 4, paddingBottom: 16},
    progress: {paddingHorizontal: 14},
});
