import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {SIZES} from '../../styles/theme';
import {Caption} from '../Caption';
import {Text} from '../Text';
import {FieldProblem} from './FieldProblem';

export interface FieldWording {
    label: string;
    hint?: string;
    problem?: string;
}

interface FieldFrameProps extends FieldWording {
    focused?: boolean;
    children: ReactNode;
}

/** What all fields share: the label above, the outline, and the hint or problem below. */
export function FieldFrame({label, hint, problem, focused, children}: FieldFrameProps): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.field}>
            <Text variant="label" style={styles.label}>
                {label}
            </Text>
            <View style={[styles.box, focused && styles.focused, Boolean(problem) && styles.wrong]}>{children}</View>
            <FieldProblem text={problem} />
            {hint && !problem ? <Caption>{hint}</Caption> : null}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: 6},
    label: {paddingHorizontal: 2, fontSize: 15},
    box: {
        minHeight: SIZES.control,
        flexDirection: 'row',
        alignItems: 'center',
        padding: 1,
        backgroundColor: colors.surface,
        borderColor: colors.outline,
        borderRadius: SIZES.fieldRadius,
        borderWidth: 1,
    },
    focused: {padding: 0, borderWidth: 2, borderColor: colors.primary},
    wrong: {padding: 0, borderWidth: 2, borderColor: colors.error},
}));
