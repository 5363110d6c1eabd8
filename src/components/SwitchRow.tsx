import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Row, type RowProps} from './Row';
import {Touchable} from './Touchable';

interface SwitchRowProps extends Pick<RowProps, 'leading' | 'title' | 'subtitle'> {
    value: boolean;
    onChange(value: boolean): void;
}

/** The whole row is the switch, so that a thumb in a moving cab cannot miss it. */
export function SwitchRow({value, onChange, ...row}: SwitchRowProps): ReactElement {
    const styles = useStyles();
    const track = (
        <View style={[styles.track, value && styles.trackOn]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
    );

    return (
        <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
            <Row {...row} accessory={track} />
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    track: {width: 48, borderRadius: 14, padding: 3, backgroundColor: colors.outline},
    trackOn: {alignItems: 'flex-end', backgroundColor: colors.primary},
    thumb: {width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onBand},
    thumbOn: {backgroundColor: colors.onPrimary},
}));
