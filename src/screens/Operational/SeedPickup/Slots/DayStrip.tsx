import {DateTime} from 'luxon';
import {type ReactElement, useRef} from 'react';
import {type LayoutChangeEvent, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {capitalized} from '../../../../../domain/formats';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {SIZES} from '../../../../styles/theme';
import {SlotTile} from './SlotTile';

interface DayStripProps {
    days: Array<{date: string; room: number}>;
    shownDate: string;
    onShow(date: string): void;
}

export function DayStrip({days, shownDate, onShow}: DayStripProps): ReactElement {
    const texts = useTexts().slots;
    const formats = useFormats();
    const screenWidth = useWindowDimensions().width;
    const strip = useRef<ScrollView>(null);

    /** The strip may open on a day that lies past the screen's edge. */
    function bringIntoSight({nativeEvent: {layout}}: LayoutChangeEvent): void {
        if (layout.x + layout.width > screenWidth) {
            strip.current?.scrollTo({x: layout.x - screenWidth / 2, animated: false});
        }
    }

    return (
        <ScrollView
            ref={strip}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.days}>
            {days.map(({date, room}) => {
                const day = DateTime.fromISO(date);
                return (
                    <View key={date} onLayout={event => date === shownDate && bringIntoSight(event)}>
                        <SlotTile
                            overline={capitalized(formats.weekday(day))}
                            title={String(day.day)}
                            label={formats.day(day)}
                            note={room > 0 ? texts.roomInDay(room) : texts.full}
                            selected={date === shownDate}
                            unavailable={room === 0}
                            style={styles.day}
                            onPress={() => onShow(date)}
                        />
                    </View>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: {flexGrow: 0, marginHorizontal: -SIZES.margin},
    days: {gap: 8, paddingHorizontal: SIZES.margin},
    day: {minWidth: 62},
});
