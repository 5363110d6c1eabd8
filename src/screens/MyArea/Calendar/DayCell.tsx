import {makeStyles} from '@rneui/themed';
import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {SIZES} from '../../../styles/theme';

/** Seven columns hold no larger text. The list under the grid says the same at any size. */
export const MAX_GRID_FONT_SCALE = 1.3;

interface DayCellProps {
    date: string;
    eventCount: number;
    isToday: boolean;
    isChosen: boolean;
    onPress(): void;
}

/** Only a day with events can be pressed, and a screen reader skips the others. */
export function DayCell({date, eventCount, isToday, isChosen, onPress}: DayCellProps): ReactElement {
    const styles = useStyles();
    const texts = useTexts().calendar;
    const formats = useFormats();
    const moment = DateTime.fromISO(date);

    if (eventCount === 0) {
        return (
            <View aria-hidden style={styles.cell}>
                <View style={[styles.face, isToday && styles.today]}>
                    <Text maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>{moment.day}</Text>
                </View>
            </View>
        );
    }
    return (
        <Touchable
            role="checkbox"
            aria-checked={isChosen}
            aria-label={`${formats.day(moment)}, ${texts.eventCount(eventCount)}`}
            onPress={onPress}
            style={styles.cell}>
            <View style={[styles.face, isChosen ? styles.chosen : styles.marked, isToday && styles.today]}>
                <Text
                    variant="strong"
                    color={isChosen ? 'onPrimary' : 'primary'}
                    maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                    {moment.day}
                </Text>
                <View style={styles.dot} />
            </View>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    cell: {flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center'},
    face: {width: 42, maxWidth: '94%', height: 42, alignItems: 'center', justifyContent: 'center', borderRadius: 12},
    today: {borderColor: colors.primary, borderWidth: 2},
    marked: {backgroundColor: colors.primaryTint},
    chosen: {backgroundColor: colors.primary},
    dot: {position: 'absolute', bottom: 4, width: 5, height: 5, borderRadius: 3, backgroundColor: colors.barAmber},
}));
