import type {ReactElement} from 'react';
import {Intro} from '../../../components/Intro';
import {useTexts} from '../../../hooks/useTexts';
import {useAppDispatch} from '../../../store/hooks';
import {unlockSession} from '../../../store/session/signInThunks';
import {SignOutButton} from '../SignOutButton';
import {CodeForm} from './CodeForm';

/** Covers whatever the member was doing when the session went idle, and leaves it as it was. */
export function UnlockScreen(): ReactElement {
    const texts = useTexts().secondFactor;
    const dispatch = useAppDispatch();
    return (
        <CodeForm
            header={<Intro icon="lock-clock" title={texts.title} text={texts.idleText} />}
            onSubmit={code => dispatch(unlockSession(code))}>
            <SignOutButton />
        </CodeForm>
    );
}
