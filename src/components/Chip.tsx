import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../styles/layout';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
    label: string;
    icon?: IconName;
    /** Given for one of several choices. A chip without it opens a list of its own. */
    selected?: boolean;
    onPress(): void;
}

export function Chip({label, icon, selected, onPress}: ChipProps): ReactElement {
    const styles = useStyles();
    const isChoice = selected !== undefined;
    const ink = selected ? 'onPrimary' : 'text';

    return (
        <Touchable
            role={isChoice ? 'radio' : 'button'}
            aria-checked={selected}
            hitSlop={4}
            onPress={onPress}
            style={[styles.chip, selected && styles.selected]}>
            {icon && <Icon name={icon} color={ink} size={17} />}
            <Text variant="label" color={ink} style={layout.shrink}>
                {label}
            </Text>
            {!isChoice && <Icon name="chevron-down" color={ink} size={17} />}
        </Touchable>
    );
}

export function ChipRow({children}: {children: ReactNode}): ReactElement {
    return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    chip: {
        minHeight: 44,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 5,
        paddingHorizontal: 16,
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderRadius: 22,
        borderWidth: 1,
    },
    selected: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
