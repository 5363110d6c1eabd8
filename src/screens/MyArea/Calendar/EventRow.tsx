import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CalendarEvent} from '../../../../domain/calendar';
import {atItsOffset, toDate} from '../../../../domain/dates';
import {capitalized} from '../../../../domain/formats';
import {Caption} from '../../../components/Caption';
import {DateTile} from '../../../components/DateTile';
import {Icon} from '../../../components/Icon';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {SIZES} from '../../../styles/theme';

export function EventRow({event, today}: {event: CalendarEvent; today: string}): ReactElement {
    const texts = useTexts().calendar.timing;
    const formats = useFormats();
    const start = atItsOffset(event.start);
    const isPast = toDate(start) < today;

    return (
        <View accessible style={styles.event}>
            <DateTile date={start} tone={isPast ? 'neutral' : 'primary'} />
            <View style={styles.words}>
                <View style={layout.spread}>
                    <Caption>{`${capitalized(formats.weekday(start))} · ${formats.time(start)}`}</Caption>
                    {isPast && <Tag tone="neutral" label={texts.past} />}
                    {toDate(start) === today && <Tag tone="primary" label={texts.today} />}
                </View>
                <Text variant="strong">{event.title}</Text>
                <View style={styles.place}>
                    <Icon name="map-marker-outline" size={18} />
                    <Caption style={layout.shrink}>{event.place}</Caption>
                </View>
                {event.description !== null && (
                    <Text variant="caption" style={styles.description}>
                        {event.description}
                    </Text>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    event: {flexDirection: 'row', alignItems: 'flex-start', gap: SIZES.gap, padding: 14},
    words: {flex: 1, gap: 2},
    place: {flexDirection: 'row', gap: 2, marginLeft: -3},
    description: {marginTop: 4},
});
