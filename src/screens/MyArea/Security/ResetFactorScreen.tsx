import {type ReactElement, useState} from 'react';
import {factorResetSchema} from '../../../../domain/security';
import {Banner} from '../../../components/Banner';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {FormField} from '../../../components/forms/FormField';
import {FormPage} from '../../../components/forms/FormPage';
import {Intro} from '../../../components/Intro';
import {OnlineButton} from '../../../components/OnlineButton';
import {showFieldProblems, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {useResetFactorMutation} from '../../../store/endpoints/security';
import {useCodePrompt} from '../../SignIn/SecondFactor/useCodePrompt';
import {useSupportAction} from '../Support/useSupportAction';

const passwordStepSchema = factorResetSchema.omit({code: true});

export function ResetFactorScreen(): ReactElement {
    const {factorReset: texts, signIn} = useTexts();
    const navigation = useNavigation();
    const askForCode = useCodePrompt();
    const contactSupport = useSupportAction();
    const [resetFactor] = useResetFactorMutation();
    const [refusal, setRefusal] = useState<unknown>();
    const form = useSchemaForm(passwordStepSchema, {password: ''});
    useUnsentInput(form.formState.isDirty);

    const submit = form.handleSubmit(({password}) =>
        askForCode({
            purpose: texts.purpose,
            send: code => resetFactor({password, code}),
            onAnswer({data: enrolment, error}) {
                setRefusal(error);
                if (enrolment) {
                    navigation.push('MyArea/Security/NewFactor', {enrolment});
                } else {
                    showFieldProblems(form, error, ['password']);
                }
            },
        }),
    );

    return (
        <FormPage
            action={
                <>
                    <FailureBanner error={refusal} onRetry={submit} />
                    <OnlineButton label={signIn.continue} onPress={submit} />
                </>
            }>
            <Intro {...texts.intro} />
            <FormField
                control={form.control}
                name="password"
                label={signIn.password}
                secret
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={() => submit()}
            />
            <Banner tone="info" text={texts.lost} action={contactSupport} />
        </FormPage>
    );
}
