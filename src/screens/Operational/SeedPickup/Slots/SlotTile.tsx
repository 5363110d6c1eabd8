import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import type {ViewStyle} from 'react-native';
import {Caption} from '../../../../components/Caption';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {SIZES} from '../../../../styles/theme';

interface SlotTileProps {
    overline?: string;
    title: string;
    note: string;
    /** What a screen reader says in place of the title. */
    label: string;
    selected: boolean;
    unavailable: boolean;
    style: ViewStyle;
    onPress(): void;
}

/** A day or a time to choose. */
export function SlotTile({
    overline,
    title,
    note,
    label,
    selected,
    unavailable,
    style,
    onPress,
}: SlotTileProps): ReactElement {
    const styles = useStyles();
    const quietInk = selected ? 'onPrimary' : 'muted';
    return (
        <Touchable
            role="radio"
            aria-label={`${label}, ${note}`}
            aria-checked={selected}
            disabled={unavailable}
            onPress={onPress}
            style={[styles.tile, unavailable && styles.unavailable, selected && styles.selected, style]}>
            {overline && <Caption color={quietInk}>{overline}</Caption>}
            <Text variant={overline ? 'title' : 'section'} color={selected || unavailable ? quietInk : 'text'}>
                {title}
            </Text>
            <Caption color={quietInk} align="center">
                {note}
            </Caption>
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    tile: {
        alignItems: 'center',
        paddingHorizontal: 8,
        paddingVertical: 9,
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderRadius: SIZES.buttonRadius,
        borderWidth: 1,
    },
    unavailable: {backgroundColor: colors.background},
    selected: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
