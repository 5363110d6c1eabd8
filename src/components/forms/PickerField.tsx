import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTexts} from '../../hooks/useTexts';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldWording} from './FieldFrame';

interface PickerFieldProps extends FieldWording {
    valueText: string | undefined;
    icon: IconName;
    onPress(): void;
}

/** A field whose value is picked, not typed. */
export function PickerField({valueText, icon, onPress, ...wording}: PickerFieldProps): ReactElement {
    const texts = useTexts().common;
    const shown = valueText ?? texts.choose;
    return (
        <FieldFrame {...wording}>
            <Touchable aria-label={`${wording.label}: ${shown}`} onPress={onPress} style={[layout.row, styles.picker]}>
                <Text color={valueText ? 'text' : 'muted'} style={layout.fill}>
                    {shown}
                </Text>
                <Icon name={icon} />
            </Touchable>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    picker: {flex: 1, minHeight: SIZES.touchTarget, paddingHorizontal: 13, paddingVertical: 6},
});
