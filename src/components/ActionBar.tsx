import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useScreenInsets} from '../navigation/useScreenInsets';
import {SIZES} from '../styles/theme';

/** Holds a screen's main action at the bottom, within reach of a thumb. */
export function ActionBar({children}: {children: ReactNode}): ReactElement {
    const styles = useStyles();
    const {bottom} = useScreenInsets();
    return <View style={[styles.bar, {paddingBottom: Math.max(bottom, SIZES.gap)}]}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
    bar: {
        gap: 10,
        paddingHorizontal: SIZES.margin,
        paddingTop: SIZES.gap,
        backgroundColor: colors.surface,
        borderTopColor: colors.divider,
        borderTopWidth: 1,
    },
}));
