import {StyleSheet} from 'react-native';
import {SIZES} from './theme';

/** Arrangements that many screens need. */
export const layout = StyleSheet.create({
    fill: {flex: 1},
    shrink: {flexShrink: 1},
    column: {gap: SIZES.gap},
    centered: {alignItems: 'center', gap: 8},
    row: {flexDirection: 'row', alignItems: 'center', gap: 8},
    /** The ends apart, and one under the other when large text leaves no room. */
    spread: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: SIZES.gap,
    },
});
