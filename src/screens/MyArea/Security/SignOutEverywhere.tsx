import type {ReactElement} from 'react';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {OnlineButton} from '../../../components/OnlineButton';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {forgetDeviceToken, useSignOutEverywhereMutation} from '../../../store/endpoints/security';
import {useAppDispatch} from '../../../store/hooks';
import {endSession} from '../../../store/session/sessionThunks';

export function SignOutEverywhere(): ReactElement {
    const texts = useTexts().security;
    const {dialogs} = useServices();
    const dispatch = useAppDispatch();
    const [signOutEverywhere, attempt] = useSignOutEverywhereMutation();

    /** This phone leaves last, or a failure would look as if the other devices were signed out too. */
    async function signOut(): Promise<void> {
        const {error} = await signOutEverywhere();
        if (!error) {
            await dispatch(forgetDeviceToken());
            await dispatch(endSession('member'));
        }
    }

    async function askAndSignOut(): Promise<void> {
        if (await dialogs.confirm(texts.signOutQuestion)) {
            await signOut();
        }
    }

    return (
        <>
            <FailureBanner error={attempt.error} onRetry={signOut} />
            <OnlineButton
                kind="danger"
                icon="logout"
                label={texts.signOutEverywhere}
                busy={attempt.isLoading}
                onPress={askAndSignOut}
            />
        </>
    );
}
