import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {SIZES} from '../styles/theme';

/** A dark green card for the one thing that a screen is about. Its text is `onBand` or `mutedOnBand`. */
export function BandCard({style, ...props}: ViewProps): ReactElement {
    return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = makeStyles(({colors}) => ({
    card: {gap: 4, padding: SIZES.margin, borderRadius: SIZES.cardRadius, backgroundColor: colors.band},
}));
