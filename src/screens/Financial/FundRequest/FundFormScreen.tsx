import {DateTime} from 'luxon';
import {type ReactElement, useState} from 'react';
import {toDate} from '../../../../domain/dates';
import {MAX_FUND_CENTS, type NewFundRequest, newFundRequestSchema} from '../../../../domain/fundRequests';
import {Banner} from '../../../components/Banner';
import {DateField} from '../../../components/forms/DateField';
import {MoneyField} from '../../../components/forms/MoneyField';
import {SelectField} from '../../../components/forms/SelectField';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {useField} from '../../../hooks/useField';
import {useFormats} from '../../../hooks/useFormats';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useFundPurposesQuery, useRequestFundsMutation} from '../../../store/endpoints/fundRequests';
import {useSharedAccounts} from '../../MyArea/Access/useSharedAccounts';
import {useSupportAction} from '../../MyArea/Support/useSupportAction';
import type {Outline} from '../../Requests/outline';
import {RequestForm} from '../../Requests/RequestForm';
import {useFundOutlines} from './useFundOutlines';

/** With no holder, the account is the member's own. */
interface FundFormScreenProps {
    firstHolderId: string | undefined;
    onSentFor(holderId: string | undefined): void;
}

export function FundFormScreen({firstHolderId, onSentFor}: FundFormScreenProps): ReactElement {
    const {fundRequests: texts, grants} = useTexts();
    const limit = useFormats().money(MAX_FUND_CENTS);
    const today = toDate(DateTime.fromMillis(useServices().clock()));
    const outlines = useFundOutlines();
    const navigation = useNavigation();
    const contactSupport = useSupportAction();
    const accounts = useSharedAccounts('fund_request');
    const purposesQuery = useFundPurposesQuery();
    const purposes = purposesQuery.currentData?.items ?? [];
    const [send] = useRequestFundsMutation();

    // Apart from the form, which cannot hold `undefined` as a chosen value.
    const [holderId, setHolderId] = useState(firstHolderId);
    const form = useSchemaForm(
        newFundRequestSchema.transform(terms => ({...terms, holderId})),
        {amountCents: 0, purpose: '', desiredDate: undefined},
    );
    const amount = useField(form.control, 'amountCents', {tooLarge: texts.overLimit(limit)});
    const purpose = useField(form.control, 'purpose', texts.purposeProblems);
    const desiredDate = useField(form.control, 'desiredDate', texts.dateProblems);

    function outlineOf(body: NewFundRequest): Outline {
        const purposeLabel = purposes.find(({code}) => code === body.purpose)?.label ?? body.purpose;
        const holderName = accounts.find(account => account.value === holderId)?.label ?? texts.accountNotShared;
        return outlines.ofDraft({...body, purposeLabel}, holderId ? holderName : grants.myAccount);
    }

    if (purposes.length === 0) {
        return (
            <QueryPage query={purposesQuery}>
                {() => <Placeholder icon="hand-coin-outline" {...texts.noPurposes} action={contactSupport} />}
            </QueryPage>
        );
    }
    return (
        <RequestForm
            form={form}
            fields={['amountCents', 'purpose', 'desiredDate']}
            outlineOf={outlineOf}
            send={send}
            onSent={props => {
                onSentFor(holderId);
                return navigation.finishWith('Financial/FundRequest/Detail', props);
            }}>
            {accounts.length > 0 && (
                <SelectField
                    label={texts.account}
                    hint={holderId && texts.holderIsTold}
                    options={accounts}
                    value={holderId}
                    onChange={setHolderId}
                />
            )}
            <MoneyField label={texts.amount} hint={texts.upTo(limit)} {...amount} />
            <SelectField
                label={texts.purpose}
                options={purposes.map(({code, label}) => ({value: code, label}))}
                {...purpose}
            />
            <DateField label={texts.desiredDate} earliest={today} {...desiredDate} />
            <Banner tone="info" text={texts.howItWorks} />
        </RequestForm>
    );
}
