import {DateTime} from 'luxon';
import {Fragment, type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {atItsOffset, partOfDay} from '../../../../../domain/dates';
import {groupedBy} from '../../../../../domain/lists';
import {placesLeft, type Slot} from '../../../../../domain/units';
import {Placeholder} from '../../../../components/Placeholder';
import {SectionTitle} from '../../../../components/SectionTitle';
import {Text} from '../../../../components/Text';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';
import {DayStrip} from './DayStrip';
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
            <DayStrip days={days} shownDate={shownDay.date} onShow={showDay} />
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

interface TimeTileProps {
    slot: Slot;
    selected: boolean;
    onPress(): void;
}

function TimeTile({slot, selected, onPress}: TimeTileProps): ReactElement {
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
    times: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 8, marginTop: -6},
    time: {width: '48.8%'},
});
