import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useTexts} from '../../../hooks/useTexts';

/** Lies over the top of the page, so that nothing shifts when it goes. `progress` is from 0 to 1. */
export function LoadingLine({progress}: {progress: number}): ReactElement {
    const styles = useStyles();
    const texts = useTexts().common;
    const percent = Math.round(progress * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={texts.loading}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}>
            <View style={[styles.loaded, {width: `${percent}%`}]} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    track: {position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.neutralTint},
    loaded: {height: 4, backgroundColor: colors.barGreen},
}));
