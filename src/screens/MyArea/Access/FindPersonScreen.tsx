import type {ReactElement} from 'react';
import {failureOf} from '../../../../domain/errors';
import {lookupSchema} from '../../../../domain/grants';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {FormField} from '../../../components/forms/FormField';
import {FormPage} from '../../../components/forms/FormPage';
import {Intro} from '../../../components/Intro';
import {OnlineButton} from '../../../components/OnlineButton';
import {StepBar} from '../../../components/StepBar';
import {showFieldProblems, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {useGrantsQuery, useLookUpMemberMutation} from '../../../store/endpoints/grants';
import type {OnSaved} from './useGrantChange';

export function FindPersonScreen({onSaved}: {onSaved: OnSaved}): ReactElement {
    const texts = useTexts().newGrant;
    const navigation = useNavigation();
    const grants = useGrantsQuery();
    const [lookUp, attempt] = useLookUpMemberMutation();
    const form = useSchemaForm(lookupSchema, {registration: ''});
    useUnsentInput(form.formState.isDirty);
    const failure = failureOf(attempt.error);
    const isAboutField = failure.error === 'notFound' || failure.fields?.registration !== undefined;

    const submit = form.handleSubmit(async ({registration}) => {
        const {data, error} = await lookUp({registration});
        if (data) {
            const person = {registration, name: data.name};
            const current = grants.data?.given.find(grant => grant.registration === registration);
            await navigation.push('MyArea/Access/ChooseAccess', {person, current, onSaved});
        } else if (failureOf(error).error === 'notFound') {
            form.setError('registration', {type: 'unknownMember'}, {shouldFocus: true});
        } else {
            showFieldProblems(form, error, ['registration']);
        }
    });

    return (
        <FormPage
            action={
                <>
                    {!isAboutField && <FailureBanner error={attempt.error} onRetry={submit} />}
                    <OnlineButton label={texts.find} busy={attempt.isLoading} onPress={submit} />
                </>
            }>
            <StepBar step={1} steps={2} />
            <Intro {...texts.intro} />
            <FormField
                control={form.control}
                name="registration"
                label={texts.registration}
                hint={texts.registrationHint}
                problemTexts={texts.problems}
                inputMode="numeric"
                autoComplete="off"
                autoFocus
                enterKeyHint="search"
                onSubmitEditing={() => submit()}
            />
        </FormPage>
    );
}
