import {type ReactElement, useState} from 'react';
import {isWorthRetrying} from '../../../../domain/errors';
import {passwordChangeSchema} from '../../../../domain/security';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {FormField} from '../../../components/forms/FormField';
import {FormPage} from '../../../components/forms/FormPage';
import {Intro} from '../../../components/Intro';
import {OnlineButton} from '../../../components/OnlineButton';
import {showFieldProblems, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {forgetDeviceToken, useChangePasswordMutation} from '../../../store/endpoints/security';
import {useAppDispatch} from '../../../store/hooks';
import {useCodePrompt} from '../../SignIn/SecondFactor/useCodePrompt';

const passwordsSchema = passwordChangeSchema.omit({code: true});

export function ChangePasswordScreen(): ReactElement {
    const {passwordChange: texts, activation, signIn} = useTexts();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const askForCode = useCodePrompt();
    const [changePassword] = useChangePasswordMutation();
    const [refusal, setRefusal] = useState<unknown>();
    // A change whose reply was lost has still happened, and sending it again then finds the old password wrong.
    const [mayHaveChanged, setMayHaveChanged] = useState(false);
    const form = useSchemaForm(passwordsSchema, {currentPassword: '', newPassword: ''});
    useUnsentInput(form.formState.isDirty);

    const submit = form.handleSubmit(passwords =>
        askForCode({
            purpose: texts.purpose,
            async send(code) {
                const reply = await changePassword({...passwords, code});
                if (reply.error && isWorthRetrying(reply.error)) {
                    setMayHaveChanged(true);
                }
                return reply;
            },
            onAnswer({error}) {
                setRefusal(error);
                if (error) {
                    showFieldProblems(form, error, ['currentPassword', 'newPassword']);
                } else {
                    dispatch(forgetDeviceToken());
                    navigation.finishWith('MyArea/Security/Changed', texts.changed);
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
                name="currentPassword"
                label={texts.currentPassword}
                problemTexts={mayHaveChanged ? {wrongPassword: texts.mayHaveChanged} : undefined}
                secret
                autoComplete="current-password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('newPassword')}
            />
            <FormField
                control={form.control}
                name="newPassword"
                label={activation.newPassword}
                hint={activation.passwordHint}
                secret
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={() => submit()}
            />
        </FormPage>
    );
}
