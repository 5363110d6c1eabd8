import type {ReactElement} from 'react';
import {Intro} from '../../../components/Intro';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {CodeForm} from './CodeForm';

interface CodePromptScreenProps {
    purpose: string;
    /** Resolves to the error that the prompt should show, if it is to stay open. */
    onSubmit(code: string, closePrompt: () => Promise<void>): Promise<unknown>;
}

/** Opened by `useCodePrompt`. */
export function CodePromptScreen({purpose, onSubmit}: CodePromptScreenProps): ReactElement {
    const texts = useTexts().secondFactor;
    const navigation = useNavigation();
    return (
        <CodeForm
            header={<Intro icon="shield-check-outline" title={texts.title} text={`${purpose} ${texts.text}`} />}
            onSubmit={code => onSubmit(code, navigation.closeModal)}
        />
    );
}
