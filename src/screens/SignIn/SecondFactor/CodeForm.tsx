import {type ReactElement, type ReactNode, useState} from 'react';
import {failureOf} from '../../../../domain/errors';
import {CODE_LENGTH} from '../../../../domain/signIn';
import type {Action} from '../../../components/Banner';
import {CodeField} from '../../../components/forms/CodeField';
import {FailureBanner} from '../../../components/forms/FailureBanner';
import {FormPage} from '../../../components/forms/FormPage';
import {OnlineButton} from '../../../components/OnlineButton';
import {useProblemText} from '../../../hooks/useProblemText';
import {useTexts} from '../../../hooks/useTexts';

interface CodeFormProps {
    header: ReactNode;
    /** Off when there is something to read before the keyboard covers it. */
    autoFocus?: boolean;
    /** Resolves to the error, if there is one. */
    onSubmit(code: string): Promise<unknown>;
    remedy?: Action;
    children?: ReactNode;
}

/** The one form in which the app asks for an authenticator's code. */
export function CodeForm({header, autoFocus = true, onSubmit, remedy, children}: CodeFormProps): ReactElement {
    const texts = useTexts().secondFactor;
    const [code, setCode] = useState('');
    const [isSending, setSending] = useState(false);
    const [error, setError] = useState<unknown>();
    const {fields, message} = failureOf(error);
    const problem = useProblemText(fields?.code ? {type: fields.code, message} : undefined);

    function type(typed: string): void {
        setCode(typed);
        setError(undefined);
    }

    async function submit(): Promise<void> {
        setError(undefined);
        setSending(true);
        const newError = await onSubmit(code);
        setSending(false);
        setError(newError);
        if (failureOf(newError).fields?.code) {
            setCode('');
        }
    }

    return (
        <FormPage
            action={
                <>
                    {!problem && <FailureBanner error={error} onRetry={submit} remedy={remedy} />}
                    <OnlineButton
                        label={texts.verify}
                        disabled={code.length < CODE_LENGTH}
                        busy={isSending}
                        onPress={submit}
                    />
                </>
            }>
            {header}
            <CodeField label={texts.code} value={code} onChange={type} problem={problem} autoFocus={autoFocus} />
            {children}
        </FormPage>
    );
}
