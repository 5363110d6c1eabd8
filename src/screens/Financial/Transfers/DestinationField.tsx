import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {accountName, type BankAccount} from '../../../../domain/transfers';
import {ChoiceRow} from '../../../components/ChoiceRow';
import {FieldProblem} from '../../../components/forms/FieldProblem';
import {IconTile} from '../../../components/IconTile';
import {RowGroup} from '../../../components/RowGroup';
import {Text} from '../../../components/Text';
import {useTexts} from '../../../hooks/useTexts';

interface DestinationFieldProps {
    accounts: BankAccount[];
    /** The chosen account's id. */
    value: string;
    problem: string | undefined;
    onChange(id: string): void;
}

export function DestinationField({accounts, value, problem, onChange}: DestinationFieldProps): ReactElement {
    const texts = useTexts().newTransfer;
    return (
        <View role="radiogroup" aria-label={texts.destination} style={styles.field}>
            <Text variant="label" style={styles.label}>
                {texts.destination}
            </Text>
            <RowGroup>
                {accounts.map(account => (
                    <ChoiceRow
                        key={account.id}
                        role="radio"
                        leading={<IconTile icon="bank-outline" tone="info" />}
                        title={accountName(account)}
                        subtitle={account.bank}
                        checked={account.id === value}
                        onPress={() => onChange(account.id)}
                    />
                ))}
            </RowGroup>
            <FieldProblem text={problem} />
        </View>
    );
}

const styles = StyleSheet.create({field: {gap: 6}, label: {paddingHorizontal: 2, fontSize: 15}});
