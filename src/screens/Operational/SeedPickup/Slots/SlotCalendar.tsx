import {DateTime} from 'luxon';
import {Fragment, type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {atItsOffset, partOfDay} from '../../../../../domain/dates';
import {capitalized} from '../../../../../domain/formats';
import {groupedBy} from '../../../../../domain/lists';
import {placesLeft, type Slot} from '../../../../../domain/units';
import {Placeholder} from '../../../../components/Placeholder';
import {SectionTitle} from '../../../../components/SectionTitle';
import {Text} from '../../../../components/Text';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {SIZES} from '../../../../styles/theme';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';
import {SlotTile} from './SlotTile';

interface SlotCalendarProps {
    slots: Slot[];
    chosenId: string | null;
    onChoose(slotId: string | null): void;
}

/** One unit's days and times. It opens on the chosen slot's day, or on the first day with room. */
export function SlotCalendar({slots, chosenId, onChoose}: SlotCalendarProps): ReactElement {
    const texts = useTexts().slots;
    const formats = useFormats();
    const contactSupport = useSupportAction();
    const [tappedDate, setTappedDate] = useState<string>();
    const days = [...groupedBy(slots, dateAtUnit)].map(([date, times]) => ({
        date,
        times,
        room: times.reduce((sum, slot) => sum + placesLeft(slot), 0),
    }));
    const daysWithRoom = days.filter(day => day.room > 0);
    const shownDay =
        daysWithRoom.find(day => day.date === tappedDate || day.times.some(slot => slot.id === chosenId)) ??
        daysWithRoom[0];
    if (!shownDay) {
        return <Placeholder icon="calendar-remove-outline" {...texts.allFull} action={contactSupport} />;
    }

    function showDay(date: string): void {
        if (date !== shownDay?.date) {
            setTappedDate(date);
            onChoose(null);
        }
    }

    return (
        <>
            <SectionTitle
                title={texts.when}
                trailing={
                    <Text variant="label" color="muted">
                        {formats.monthAndYear(DateTime.fromISO(shownDay.date))}
                    </Text>
                }
            />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.strip}
                contentContainerStyle={styles.days}>
                {days.map(({date, room}) => (
                    <DayTile
                        key={date}
                        day={DateTime.fromISO(date)}
                        room={room}
                        selected={date === shownDay.date}
                        onPress={() => showDay(date)}
                    />
                ))}
            </ScrollView>
            {[...groupedBy(shownDay.times, slot => partOfDay(atItsOffset(slot.start)))].map(([part, times]) => (
                <Fragment key={part}>
                    <Text variant="strong">{texts.partsOfDay[part]}</Text>
                    <View style={styles.times}>
                        {times.map(slot => (
                            <TimeTile
                                key={slot.id}
                                slot={slot}
                                selected={slot.id === chosenId}
                                onPress={() => onChoose(slot.id)}
                            />
                        ))}
                    </View>
                </Fragment>
            ))}
        </>
    );
}

/** A slot's start is written in the unit's own time, so it opens with the unit's date. */
function dateAtUnit(slot: Slot): string {
    return slot.start.slice(0, 'YYYY-MM-DD'.length);
}

interface TileProps {
    selected: boolean;
    onPress(): void;
}

function DayTile({day, room, ...tile}: TileProps & {day: DateTime; room: number}): ReactElement {
    const texts = useTexts().slots;
    const formats = useFormats();
    return (
        <SlotTile
            overline={capitalized(formats.weekday(day))}
            title={String(day.day)}
            label={formats.day(day)}
            note={room > 0 ? texts.roomInDay(room) : texts.full}
            unavailable={room === 0}
            style={styles.day}
            {...tile}
        />
    );
}

function TimeTile({slot, selected, onPress}: TileProps & {slot: Slot}): ReactElement {
    const texts = useTexts().slots;
    const time = useFormats().time(atItsOffset(slot.start));
    const room = placesLeft(slot);
    return (
        <SlotTile
            title={time}
            label={time}
            note={room > 0 ? texts.roomInSlot(room) : texts.full}
            selected={selected && room > 0}
            unavailable={room === 0}
            style={styles.time}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    strip: {flexGrow: 0, marginHorizontal: -SIZES.margin},
    days: {gap: 8, paddingHorizontal: SIZES.margin},
    day: {minWidth: 62},
    times: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8, marginTop: -6},
    time: {width: '48.8%'},
});
