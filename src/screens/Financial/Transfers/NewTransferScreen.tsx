import type {ReactElement} from 'react';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {useTexts} from '../../../hooks/useTexts';
import {useStatement} from '../../../store/endpoints/statement';
import {useBankAccountsQuery} from '../../../store/endpoints/transfers';
import {useSupportAction} from '../../MyArea/Support/useSupportAction';
import {TransferForm} from './TransferForm';

export function NewTransferScreen(): ReactElement {
    const texts = useTexts().newTransfer;
    const contactSupport = useSupportAction();
    const availableCents = useStatement().currentData?.availableCents;
    const query = useBankAccountsQuery();
    const accounts = query.currentData?.items ?? [];

    if (accounts.length > 0) {
        return <TransferForm accounts={accounts} availableCents={availableCents} />;
    }
    return (
        <QueryPage query={query}>
            {() => <Placeholder icon="bank-outline" tone="info" {...texts.noAccounts} action={contactSupport} />}
        </QueryPage>
    );
}
