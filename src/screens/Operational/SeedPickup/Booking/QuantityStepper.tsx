import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Balance} from '../../../../../domain/balances';
import {isCountedWhole, sumOfQuantities} from '../../../../../domain/quantities';
import {Input} from '../../../../components/forms/Input';
import {IconButton} from '../../../../components/IconButton';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {useFormats} from '../../../../hooks/useFormats';
import {useRoomForText} from '../../../../hooks/useRoomForText';
import {useTexts} from '../../../../hooks/useTexts';
import {FONTS, SIZES} from '../../../../styles/theme';
import {readQuantity, tidyQuantity, writeQuantity} from './typedQuantity';

const MAX_TYPED_LENGTH = 14;
const DIGIT_WIDTH = 15;
const MEASURE_WIDTH = 80;

interface QuantityStepperProps {
    seed: Balance;
    typed: string;
    isWrong: boolean;
    onChange(typed: string): void;
}

export function QuantityStepper({seed, typed, isWrong, onChange}: QuantityStepperProps): ReactElement {
    const styles = useStyles();
    const texts = useTexts().booking;
    const formats = useFormats();
    const quantity = readQuantity(typed);
    const measure = formats.measure(quantity, seed.unit);
    // Sized for all that is free, so that the buttons stay where they are as the quantity changes.
    const roomForQuantity = useRoomForText(String(seed.freeToBook).length * DIGIT_WIDTH + MEASURE_WIDTH);
    const isAll = quantity === seed.freeToBook;

    function setWithinBalance(wanted: number): void {
        onChange(writeQuantity(Math.min(wanted, seed.freeToBook), formats.decimalMark));
    }

    return (
        <View style={styles.stepper}>
            <View style={styles.step}>
                <IconButton
                    icon="minus"
                    color="primary"
                    label={texts.less(seed.product)}
                    disabled={quantity <= 1}
                    onPress={() => setWithinBalance(sumOfQuantities([quantity, -1]))}
                />
            </View>
            <View style={[roomForQuantity, styles.box, isWrong && styles.wrong]}>
                <Input
                    aria-label={texts.quantityOf(seed.product)}
                    value={typed}
                    onChangeText={text => onChange(tidyQuantity(text, formats.decimalMark))}
                    inputMode={isCountedWhole(seed.unit) ? 'numeric' : 'decimal'}
                    maxLength={MAX_TYPED_LENGTH}
                    selectTextOnFocus
                    style={styles.input}
                />
                <Text color="muted" style={styles.measure}>
                    {measure}
                </Text>
            </View>
            <View style={styles.step}>
                <IconButton
                    icon="plus"
                    color="primary"
                    label={texts.more(seed.product)}
                    disabled={quantity >= seed.freeToBook}
                    onPress={() => setWithinBalance(sumOfQuantities([quantity, 1]))}
                />
            </View>
            <Touchable
                aria-label={texts.allOf(seed.product)}
                onPress={() => setWithinBalance(seed.freeToBook)}
                style={[styles.all, isAll && styles.allChosen]}>
                <Text variant="label" color={isAll ? 'onPrimary' : 'text'}>
                    {texts.all}
                </Text>
            </Touchable>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    stepper: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    step: {justifyContent: 'center', borderRadius: SIZES.fieldRadius, backgroundColor: colors.primaryTint},
    box: {
        flexGrow: 100,
        flexDirection: 'row',
        alignItems: 'center',
        borderColor: colors.outline,
        borderRadius: SIZES.fieldRadius,
        borderWidth: 1,
    },
    wrong: {borderColor: colors.error},
    input: {paddingLeft: 4, paddingRight: 6, fontFamily: FONTS.bold, fontSize: 22, textAlign: 'right'},
    measure: {minWidth: 62, paddingRight: 8},
    // It grows only when a narrow screen gives it a line of its own.
    all: {
        flexGrow: 1,
        minWidth: SIZES.control,
        minHeight: SIZES.touchTarget,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderColor: colors.divider,
        borderRadius: SIZES.fieldRadius,
        borderWidth: 1,
    },
    allChosen: {backgroundColor: colors.primary, borderColor: colors.primary},
}));
