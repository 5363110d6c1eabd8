import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Balance, bookingProblem} from '../../../../../domain/balances';
import {Card} from '../../../../components/Card';
import {ChoiceRow} from '../../../../components/ChoiceRow';
import {FieldProblem} from '../../../../components/forms/FieldProblem';
import {IconTile} from '../../../../components/IconTile';
import {useFormats} from '../../../../hooks/useFormats';
import {useProblemText} from '../../../../hooks/useProblemText';
import {useTexts} from '../../../../hooks/useTexts';
import {QuantityStepper} from './QuantityStepper';
import {readQuantity, writeQuantity} from './typedQuantity';

interface SeedChoiceProps {
    seed: Balance;
    /** Undefined while the seed is not ticked. */
    typed: string | undefined;
    onChange(typed: string | undefined): void;
}

export function SeedChoice({seed, typed, onChange}: SeedChoiceProps): ReactElement {
    const {balance, booking} = useTexts();
    const formats = useFormats();
    const isTicked = typed !== undefined;
    const free = formats.quantity(seed.freeToBook, seed.unit);
    const code = isTicked ? bookingProblem(readQuantity(typed), seed) : null;
    const problem = useProblemText(code ? {type: code} : undefined, {exceedsBalance: booking.onlyFree(free)});

    return (
        <Card flush selected={isTicked}>
            <ChoiceRow
                role="checkbox"
                leading={<IconTile icon="seed-outline" />}
                title={seed.product}
                subtitle={balance.isFree(free)}
                checked={isTicked}
                onPress={() => onChange(isTicked ? undefined : writeQuantity(seed.freeToBook, formats.decimalMark))}
            />
            {isTicked && (
                <View style={styles.quantity}>
                    <QuantityStepper seed={seed} typed={typed} isWrong={code !== null} onChange={onChange} />
                    <FieldProblem text={problem} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({quantity: {gap: 8, padding: 14, paddingTop: 2}});
