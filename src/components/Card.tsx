import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {SIZES} from '../styles/theme';

interface CardProps extends ViewProps {
    /** No padding, for rows that bring their own. */
    flush?: boolean;
    selected?: boolean;
}

export function Card({flush, selected, style, ...props}: CardProps): ReactElement {
    const styles = useStyles();
    return <View style={[styles.card, !flush && styles.padded, selected && styles.selected, style]} {...props} />;
}

const useStyles = makeStyles(({colors}) => ({
    card: {
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderRadius: SIZES.cardRadius,
        borderWidth: 1,
        overflow: 'hidden',
    },
    padded: {padding: SIZES.margin, gap: 10},
    selected: {borderColor: colors.primary},
}));
