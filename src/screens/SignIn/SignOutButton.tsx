import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import {useAppDispatch} from '../../store/hooks';
import {signOut} from '../../store/session/signInThunks';

export function SignOutButton(): ReactElement {
    const texts = useTexts().signIn;
    const {dialogs} = useServices();
    const dispatch = useAppDispatch();

    async function askAndSignOut(): Promise<void> {
        if (await dialogs.confirm(texts.signOutQuestion)) {
            await dispatch(signOut());
        }
    }

    return <Button kind="danger" icon="logout" label={texts.signOut} onPress={askAndSignOut} />;
}
