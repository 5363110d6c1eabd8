import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTexts} from '../../hooks/useTexts';
import {SIZES} from '../../styles/theme';
import {RowGroup} from '../RowGroup';

export function Skeleton({rows = 5}: {rows?: number}): ReactElement {
    const styles = useStyles();
    const texts = useTexts().common;
    return (
        <View accessible role="progressbar" aria-label={texts.loading}>
            <RowGroup>
                {Array.from({length: rows}, (_, index) => (
                    <View key={index} style={styles.row}>
                        <View style={styles.tile} />
                        <View style={styles.lines}>
                            <View style={[styles.line, styles.long]} />
                            <View style={[styles.line, styles.short]} />
                        </View>
                    </View>
                ))}
            </RowGroup>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap, padding: 14},
    tile: {width: 40, height: 40, borderRadius: 12, backgroundColor: colors.neutralTint},
    lines: {flex: 1, gap: 8},
    line: {height: 12, borderRadius: 6, backgroundColor: colors.neutralTint},
    long: {width: '70%'},
    short: {width: '40%'},
}));
