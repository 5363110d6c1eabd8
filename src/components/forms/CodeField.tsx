import {makeStyles} from '@rneui/themed';
import {type ReactElement, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {CODE_LENGTH} from '../../../domain/signIn';
import {SIZES} from '../../styles/theme';
import {Text} from '../Text';
import type {FieldWording} from './FieldFrame';
import {FieldProblem} from './FieldProblem';

interface CodeFieldProps extends Omit<FieldWording, 'hint'> {
    value: string;
    autoFocus: boolean;
    onChange(value: string): void;
}

/** One real input lies unseen over the boxes, so that pasting, autofill and screen readers all work. */
export function CodeField({label, problem, value, autoFocus, onChange}: CodeFieldProps): ReactElement {
    const styles = useStyles();
    const [focused, setFocused] = useState(false);

    return (
        <View style={styles.field}>
            <View>
                <View aria-hidden style={styles.boxes}>
                    {Array.from({length: CODE_LENGTH}, (_, index) => (
                        <View
                            key={index}
                            style={[
                                styles.box,
                                Boolean(problem) && styles.wrong,
                                focused && index === value.length && styles.next,
                            ]}>
                            <Text variant="title">{value.charAt(index)}</Text>
                        </View>
                    ))}
                </View>
                <TextInput
                    aria-label={label}
                    value={value}
                    onChangeText={typed => onChange(typed.replace(/\D/g, '').slice(0, CODE_LENGTH))}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    autoFocus={autoFocus}
                    autoComplete="one-time-code"
                    inputMode="numeric"
                    style={[StyleSheet.absoluteFill, styles.unseen]}
                />
            </View>
            <FieldProblem text={problem} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: 8, marginBottom: 8},
    boxes: {flexDirection: 'row', gap: 8},
    box: {
        flex: 1,
        minHeight: 62,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.surface,
        borderColor: colors.outline,
        borderRadius: SIZES.fieldRadius,
        borderWidth: 1,
    },
    next: {borderColor: colors.primary, borderWidth: 2},
    wrong: {borderColor: colors.error},
    // iOS sends no touches to a view that is fully transparent, and Android offers no Paste without a caret.
    unseen: {opacity: 0.02, color: 'transparent'},
}));
