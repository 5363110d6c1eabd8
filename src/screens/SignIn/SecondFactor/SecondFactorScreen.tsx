import {skipToken} from '@reduxjs/toolkit/query';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import type {Challenge, Identity} from '../../../../domain/signIn';
import {Button} from '../../../components/Button';
import {Intro} from '../../../components/Intro';
import {Page} from '../../../components/Page';
import {MissingData} from '../../../components/queries/MissingData';
import {RowGroup} from '../../../components/RowGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useEnrolmentQuery} from '../../../store/endpoints/signIn';
import {useAppDispatch} from '../../../store/hooks';
import {finishSignIn} from '../../../store/session/signInThunks';
import {layout} from '../../../styles/layout';
import {CodeForm} from './CodeForm';
import {EnrolmentSteps} from './EnrolmentSteps';

// Coming back from the authenticator must not replace the secret that was just put into it.
const ONLY_ONCE = {refetchOnFocus: false, refetchOnReconnect: false};

interface SecondFactorScreenProps {
    challenge: Challenge;
    onActivated(identity: Identity): void;
}

export function SecondFactorScreen({
    challenge: {challengeId, enrolled},
    onActivated,
}: SecondFactorScreenProps): ReactElement {
    const texts = useTexts().secondFactor;
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const [trustDevice, setTrustDevice] = useState(false);
    const enrolment = useEnrolmentQuery(enrolled ? skipToken : challengeId, ONLY_ONCE);

    if (!enrolled && !enrolment.data) {
        return (
            <Page>
                <MissingData query={enrolment} />
            </Page>
        );
    }

    return (
        <CodeForm
            header={
                enrolment.data ? (
                    <EnrolmentSteps enrolment={enrolment.data} />
                ) : (
                    <Intro icon="shield-check-outline" title={texts.title} text={texts.text} />
                )
            }
            autoFocus={enrolled}
            onSubmit={code => dispatch(finishSignIn(challengeId, code, trustDevice))}
            remedy={{label: texts.backToSignIn, onPress: navigation.goBack}}>
            <RowGroup>
                <SwitchRow
                    title={texts.trust}
                    subtitle={texts.trustHint}
                    value={trustDevice}
                    onChange={setTrustDevice}
                />
            </RowGroup>
            {enrolled && (
                <View style={layout.row}>
                    <Button
                        kind="plain"
                        label={texts.lost}
                        onPress={() => navigation.push('SignIn/Activation', {purpose: 'authenticator', onActivated})}
                    />
                </View>
            )}
        </CodeForm>
    );
}
