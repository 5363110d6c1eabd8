import {type ReactElement, useState} from 'react';
import {isWorthRetrying} from '../../../../domain/errors';
import {accountName, type BankAccount, type TransferDraft} from '../../../../domain/transfers';
import {Banner} from '../../../components/Banner';
import {FactRow} from '../../../components/FactRow';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {OnlineButton} from '../../../components/OnlineButton';
import {Page} from '../../../components/Page';
import {RecordHeader} from '../../../components/RecordHeader';
import {RowGroup} from '../../../components/RowGroup';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {useSendTransferMutation} from '../../../store/endpoints/transfers';
import type {KeyFor} from '../../../store/idempotency';
import {useCodePrompt} from '../../SignIn/SecondFactor/useCodePrompt';

interface TransferSummaryScreenProps {
    draft: TransferDraft;
    account: BankAccount;
    /** The form's, so that going back and forth does not make the same transfer a new one. */
    keyFor: KeyFor;
    onRefused(error: unknown): void;
}

export function TransferSummaryScreen({draft, account, keyFor, onRefused}: TransferSummaryScreenProps): ReactElement {
    const {newTransfer: texts, transfers} = useTexts();
    const {clock} = useServices();
    const navigation = useNavigation();
    const askForCode = useCodePrompt();
    const [sendTransfer, attempt] = useSendTransferMutation();
    const [refusal, setRefusal] = useState<unknown>();
    const amount = useFormats().money(draft.amountCents);
    useUnsentInput(true);

    function confirm(): Promise<void> {
        setRefusal(undefined);
        return askForCode({
            purpose: texts.purpose(amount, accountName(account)),
            send: code => sendTransfer({key: keyFor(draft), body: {...draft, code}}),
            async onAnswer({data: transfer, error}) {
                if (transfer) {
                    const known = {currentData: transfer, fulfilledTimeStamp: clock()};
                    await navigation.finishWith('Financial/Transfers/Receipt', {id: transfer.id, known});
                } else {
                    setRefusal(error);
                    onRefused(error);
                }
            },
        });
    }

    return (
        <Page
            action={
                <>
                    <FailureBanner error={refusal} onRetry={confirm} />
                    <OnlineButton
                        label={texts.confirm}
                        busy={attempt.isLoading || attempt.isSuccess}
                        onPress={confirm}
                    />
                </>
            }>
            <RecordHeader icon="swap-horizontal" tone="info" caption={texts.check} figure={amount} />
            <RowGroup>
                <FactRow label={transfers.to} value={accountName(account)} />
                <FactRow label={transfers.bank} value={account.bank} />
                {draft.note !== null && <FactRow label={transfers.note} value={draft.note} />}
            </RowGroup>
            {attempt.isError && isWorthRetrying(attempt.error) ? (
                <Banner tone="warning" text={texts.mayBeSent} />
            ) : (
                <Banner tone="info" icon="shield-check-outline" text={texts.askForCode} />
            )}
        </Page>
    );
}
