import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {Modal, Pressable, ScrollView, View} from 'react-native';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {useTexts} from '../hooks/useTexts';
import {layout} from '../styles/layout';
import {SIZES} from '../styles/theme';
import {ChoiceRow} from './ChoiceRow';
import {IconButton} from './IconButton';
import {RowGroup} from './RowGroup';
import {SectionTitle} from './SectionTitle';

export interface Option<Value> {
    value: Value;
    label: string;
    hint?: string;
}

/** One choice among options. */
export interface Selection<Value> {
    label: string;
    options: Option<Value>[];
    value: Value | undefined;
    onChange(value: Value): void;
}

interface OptionSheetProps<Value> extends Selection<Value> {
    onClose(): void;
}

export function OptionSheet<Value>({label, options, value, onChange, onClose}: OptionSheetProps<Value>): ReactElement {
    const styles = useStyles();
    const texts = useTexts().common;

    function choose(option: Option<Value>): void {
        onClose();
        onChange(option.value);
    }

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={label}
            onRequestClose={onClose}>
            <View style={styles.scrim}>
                <Pressable role="button" aria-label={texts.cancel} onPress={onClose} style={layout.fill} />
                <View style={styles.sheet}>
                    <SectionTitle
                        title={label}
                        trailing={<IconButton icon="close" label={texts.close} onPress={onClose} />}
                    />
                    <ScrollView>
                        <RowGroup>
                            {options.map(option => (
                                <ChoiceRow
                                    key={String(option.value)}
                                    role="radio"
                                    title={option.label}
                                    subtitle={option.hint}
                                    checked={option.value === value}
                                    onPress={() => choose(option)}
                                />
                            ))}
                        </RowGroup>
                    </ScrollView>
                </View>
            </View>
        </Modal>
    );
}

const useStyles = makeStyles(({colors}) => ({
    scrim: {flex: 1, backgroundColor: colors.scrim},
    sheet: {
        maxHeight: '80%',
        gap: 8,
        paddingHorizontal: SIZES.margin,
        // The sheet covers the tabs too, so it takes the window's inset and not its screen's.
        paddingBottom: 24 + (initialWindowMetrics?.insets.bottom ?? 0),
        backgroundColor: colors.background,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
    },
}));
