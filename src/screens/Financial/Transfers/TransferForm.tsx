import type {ReactElement} from 'react';
import {failureOf} from '../../../../domain/errors';
import {type BankAccount, draftWithin, MAX_NOTE_LENGTH} from '../../../../domain/transfers';
import {FormField} from '../../../components/forms/FormField';
import {FormPage} from '../../../components/forms/FormPage';
import {MoneyField} from '../../../components/forms/MoneyField';
import {OnlineButton} from '../../../components/OnlineButton';
import {useField} from '../../../hooks/useField';
import {useFormats} from '../../../hooks/useFormats';
import {showFieldProblems, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {useIdempotencyKeys} from '../../../store/idempotency';
import {DestinationField} from './DestinationField';

const FIELDS = ['bankAccountId', 'amountCents', 'note'] as const;

interface TransferFormProps {
    accounts: BankAccount[];
    /** While it is not known, the server alone checks the amount against it. */
    availableCents: number | undefined;
}

export function TransferForm({accounts, availableCents}: TransferFormProps): ReactElement {
    const texts = useTexts().newTransfer;
    const formats = useFormats();
    const navigation = useNavigation();
    const keyFor = useIdempotencyKeys();
    const form = useSchemaForm(draftWithin(availableCents ?? Infinity), {
        bankAccountId: accounts.length === 1 ? accounts[0]?.id : '',
        amountCents: 0,
        note: '',
    });
    useUnsentInput(form.formState.isDirty);

    const available = availableCents === undefined ? undefined : formats.money(availableCents);
    const destination = useField(form.control, 'bankAccountId', texts.accountProblems);
    const amount = useField(form.control, 'amountCents', {
        exceedsBalance: available ? texts.onlyAvailable(available) : texts.exceedsBalance,
    });

    async function showRefusal(error: unknown): Promise<void> {
        const refused = FIELDS.filter(name => failureOf(error).fields?.[name]);
        if (refused.length > 0) {
            await navigation.returnHere();
            showFieldProblems(form, error, refused);
        }
    }

    const review = form.handleSubmit(async draft => {
        const account = accounts.find(({id}) => id === draft.bankAccountId);
        if (account) {
            await navigation.push('Financial/Transfers/Summary', {draft, account, keyFor, onRefused: showRefusal});
        } else {
            form.setError('bankAccountId', {type: 'unknownAccount'});
        }
    });

    return (
        <FormPage action={<OnlineButton label={texts.review} onPress={review} />}>
            <DestinationField accounts={accounts} {...destination} />
            <MoneyField label={texts.amount} hint={available && texts.available(available)} {...amount} />
            <FormField control={form.control} name="note" label={texts.note} maxLength={MAX_NOTE_LENGTH} />
        </FormPage>
    );
}
