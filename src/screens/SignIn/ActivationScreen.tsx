import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {failureOf} from '../../../domain/errors';
import {activationSchema, type Identity} from '../../../domain/signIn';
import {Banner} from '../../components/Banner';
import {FailureBanner} from '../../components/forms/FailureBanner';
import {FormField} from '../../components/forms/FormField';
import {FormPage} from '../../components/forms/FormPage';
import {Intro} from '../../components/Intro';
import {OnlineButton} from '../../components/OnlineButton';
import {MissingData} from '../../components/queries/MissingData';
import {RowGroup} from '../../components/RowGroup';
import {SectionTitle} from '../../components/SectionTitle';
import {showFieldProblems, useSchemaForm} from '../../hooks/useSchemaForm';
import {useTexts} from '../../hooks/useTexts';
import {useActivateMutation} from '../../store/endpoints/signIn';
import {useSupportChannelsQuery} from '../../store/endpoints/supportChannels';
import {SupportChannelRow} from '../MyArea/Support/SupportChannelRow';
import {IdentityFields} from './IdentityFields';

interface ActivationScreenProps {
    purpose: 'firstTime' | 'password' | 'authenticator';
    onActivated(identity: Identity): void;
}

/** A first access, a forgotten password and a lost authenticator all end with a code from the cooperative. */
export function ActivationScreen({purpose, onActivated}: ActivationScreenProps): ReactElement {
    const texts = useTexts().activation;
    const [activate, attempt] = useActivateMutation();
    const form = useSchemaForm(activationSchema, {
        identifierType: 'individual',
        identifier: '',
        activationCode: '',
        password: '',
    });

    const submit = form.handleSubmit(async activation => {
        const {error} = await activate(activation);
        if (error) {
            showFieldProblems(form, error, ['identifier', 'activationCode', 'password']);
        } else {
            onActivated({identifierType: activation.identifierType, identifier: activation.identifier});
        }
    });

    return (
        <FormPage
            action={
                <>
                    {failureOf(attempt.error).error === 'wrongCredentials' ? (
                        <Banner tone="error" text={texts.noMatch} />
                    ) : (
                        <FailureBanner error={attempt.error} onRetry={submit} />
                    )}
                    <OnlineButton label={texts.submit} busy={attempt.isLoading} onPress={submit} />
                </>
            }>
            <Intro {...texts.purposes[purpose]} />
            <FormProvider {...form}>
                <IdentityFields onSubmitEditing={() => form.setFocus('activationCode')} />
            </FormProvider>
            <FormField
                control={form.control}
                name="activationCode"
                label={texts.code}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <FormField
                control={form.control}
                name="password"
                label={texts.newPassword}
                hint={texts.passwordHint}
                secret
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={() => submit()}
            />
            <WhereToAsk />
        </FormPage>
    );
}

function WhereToAsk(): ReactElement | null {
    const texts = useTexts().activation;
    const query = useSupportChannelsQuery();
    const channels = query.currentData?.items;
    if (channels?.length === 0) {
        return null;
    }

    return (
        <>
            <SectionTitle title={texts.askForCode} />
            {channels ? (
                <RowGroup>
                    {channels.map(channel => (
                        <SupportChannelRow key={channel.code} channel={channel} />
                    ))}
                </RowGroup>
            ) : (
                <MissingData query={query} />
            )}
        </>
    );
}
