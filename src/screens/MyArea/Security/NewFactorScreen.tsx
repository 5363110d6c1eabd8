import type {ReactElement} from 'react';
import type {Enrolment} from '../../../../domain/signIn';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useUnsentInput} from '../../../navigation/useUnsentInput';
import {forgetDeviceToken, useConfirmFactorMutation} from '../../../store/endpoints/security';
import {useAppDispatch} from '../../../store/hooks';
import {CodeForm} from '../../SignIn/SecondFactor/CodeForm';
import {EnrolmentSteps} from '../../SignIn/SecondFactor/EnrolmentSteps';

export function NewFactorScreen({enrolment}: {enrolment: Enrolment}): ReactElement {
    const texts = useTexts().factorReset;
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const [confirmFactor] = useConfirmFactorMutation();
    useUnsentInput(true);

    async function confirm(code: string): Promise<unknown> {
        const {error} = await confirmFactor(code);
        if (!error) {
            await dispatch(forgetDeviceToken());
            await navigation.finishWith('MyArea/Security/Changed', texts.changed);
        }
        return error;
    }

    return (
        <CodeForm
            header={<EnrolmentSteps enrolment={enrolment} />}
            autoFocus={false}
            onSubmit={confirm}
            remedy={{label: texts.startAgain, onPress: navigation.goBack}}
        />
    );
}
