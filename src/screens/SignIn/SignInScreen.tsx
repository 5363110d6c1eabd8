import {type ReactElement, useState} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {type Identity, loginSchema} from '../../../domain/signIn';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Caption} from '../../components/Caption';
import {FailureBanner} from '../../components/forms/FailureBanner';
import {FormField} from '../../components/forms/FormField';
import {FormPage} from '../../components/forms/FormPage';
import {OnlineButton} from '../../components/OnlineButton';
import {Text} from '../../components/Text';
import {showFieldProblems, useSchemaForm} from '../../hooks/useSchemaForm';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {useNavigation} from '../../navigation/useNavigation';
import {useScreenInsets} from '../../navigation/useScreenInsets';
import {useLoginMutation} from '../../store/endpoints/signIn';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {openSession} from '../../store/session/sessionThunks';
import {layout} from '../../styles/layout';
import {IdentityFields} from './IdentityFields';
import {Logo} from './Logo';

export function SignInScreen(): ReactElement {
    const {signIn: texts, common} = useTexts();
    const {device, keychain, crashReports} = useServices();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const insets = useScreenInsets();
    const wasSignedOut = useAppSelector(state => state.session.endedBy === 'server');
    const [isActivated, setActivated] = useState(false);
    const [login, attempt] = useLoginMutation();
    const form = useSchemaForm(loginSchema, {identifierType: 'individual', identifier: '', password: ''});
    const isComplete = loginSchema.safeParse(useWatch({control: form.control})).success;

    function onActivated(identity: Identity): void {
        form.reset({...identity, password: ''}, {keepDefaultValues: true});
        attempt.reset();
        setActivated(true);
        navigation.returnHere();
    }

    const submit = form.handleSubmit(async credentials => {
        const deviceToken = (await keychain.read('deviceToken').catch(crashReports.report)) ?? undefined;
        const {data, error} = await login({...credentials, deviceToken});
        if (!data) {
            showFieldProblems(form, error, ['identifier', 'password']);
        } else if ('challengeId' in data) {
            await navigation.push('SignIn/SecondFactor', {challenge: data, onActivated});
        } else {
            await dispatch(openSession(data));
        }
    });

    return (
        <View style={[layout.fill, {paddingTop: insets.top}]}>
            <FormPage>
                <View style={styles.brand}>
                    <Logo />
                    <Text variant="figure" role="heading" style={styles.name}>
                        Tulha
                    </Text>
                    <Text color="muted">{texts.title}</Text>
                </View>
                {isActivated && <Banner tone="primary" text={texts.activated} />}
                {wasSignedOut && !isActivated && <Banner tone="info" text={texts.sessionEnded} />}
                <FormProvider {...form}>
                    <IdentityFields onSubmitEditing={() => form.setFocus('password')} />
                </FormProvider>
                <View>
                    <FormField
                        control={form.control}
                        name="password"
                        label={texts.password}
                        secret
                        autoComplete="current-password"
                        enterKeyHint="go"
                        onSubmitEditing={() => submit()}
                    />
                    <View style={styles.forgot}>
                        <Button
                            kind="plain"
                            label={texts.forgotPassword}
                            onPress={() => navigation.push('SignIn/Activation', {purpose: 'password', onActivated})}
                        />
                    </View>
                </View>
                <FailureBanner error={attempt.error} onRetry={submit} />
                <OnlineButton label={texts.continue} disabled={!isComplete} busy={attempt.isLoading} onPress={submit} />
                <View style={styles.newcomer}>
                    <Text color="muted">{texts.newHere}</Text>
                    <Button
                        kind="plain"
                        label={texts.activate}
                        onPress={() => navigation.push('SignIn/Activation', {purpose: 'firstTime', onActivated})}
                    />
                </View>
                <Caption align="center" style={styles.version}>
                    {common.version(device.appVersion)}
                </Caption>
            </FormPage>
        </View>
    );
}

const styles = StyleSheet.create({
    brand: {alignItems: 'center', paddingTop: 36, paddingBottom: 18},
    name: {marginTop: 12},
    forgot: {alignItems: 'flex-end', marginBottom: -8},
    newcomer: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', columnGap: 5},
    version: {marginTop: 'auto'},
});
