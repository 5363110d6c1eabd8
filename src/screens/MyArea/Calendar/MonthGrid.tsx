import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {addMonths, type CalendarEvent, firstDayOf, weeksOf} from '../../../../domain/calendar';
import {toDate} from '../../../../domain/dates';
import {capitalized} from '../../../../domain/formats';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {DayCell, MAX_GRID_FONT_SCALE} from './DayCell';

export interface CalendarView {
    month: string;
    /** Narrows the events to this day. */
    date?: string;
}

interface MonthGridProps {
    view: CalendarView;
    today: string;
    eventsByDate: Map<string, CalendarEvent[]>;
    onChange(view: CalendarView): void;
}

export function MonthGrid({view, today, eventsByDate, onChange}: MonthGridProps): ReactElement {
    const texts = useTexts().calendar;
    const formats = useFormats();
    const {month} = view;
    const weeks = weeksOf(month);
    const moveBy = (months: number): void => onChange({month: addMonths(month, months)});

    function renderDay(date: string): ReactElement {
        if (!date.startsWith(month)) {
            return <View key={date} style={layout.fill} />;
        }
        return (
            <DayCell
                key={date}
                date={date}
                eventCount={eventsByDate.get(date)?.length ?? 0}
                isToday={date === today}
                isChosen={date === view.date}
                onPress={() => onChange(date === view.date ? {month} : {month, date})}
            />
        );
    }

    return (
        <Card flush style={styles.card}>
            <View style={layout.row}>
                <IconButton
                    icon="chevron-left"
                    color="primary"
                    label={texts.previousMonth}
                    onPress={() => moveBy(-1)}
                />
                <Text variant="section" role="heading" aria-live="polite" align="center" style={layout.fill}>
                    {formats.monthAndYear(firstDayOf(month))}
                </Text>
                <IconButton icon="chevron-right" color="primary" label={texts.nextMonth} onPress={() => moveBy(1)} />
            </View>
            <View aria-hidden style={styles.week}>
                {weeks[0]?.map(day => (
                    <Text
                        key={day.weekday}
                        variant="tag"
                        color="muted"
                        align="center"
                        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                        style={layout.fill}>
                        {capitalized(formats.weekday(day))}
                    </Text>
                ))}
            </View>
            {weeks.map((week, index) => (
                <View key={index} style={styles.week}>
                    {week.map(toDate).map(renderDay)}
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({card: {padding: 4}, week: {flexDirection: 'row'}});
