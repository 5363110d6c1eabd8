import {failureOf, isWorthRetrying} from '../../../../domain/errors';
import {useNavigation} from '../../../navigation/useNavigation';

interface Reply {
    error?: unknown;
}

interface CodeRequest<Result extends Reply> {
    /** A sentence that says what the code will confirm. */
    purpose: string;
    send(code: string): Promise<Result>;
    /** Gets a success, or a refusal that is not about the code, once the prompt has closed. */
    onAnswer(result: Result): void;
}

/** Sends a request that needs a fresh 2FA code. The screen underneath keeps its state, whatever happens. */
export function useCodePrompt(): <Result extends Reply>(request: CodeRequest<Result>) => Promise<void> {
    const navigation = useNavigation();
    return ({purpose, send, onAnswer}) =>
        navigation.openModal('SignIn/CodePrompt', {
            purpose,
            async onSubmit(code, closePrompt) {
                const result = await send(code);
                if (result.error && belongsInPrompt(result.error)) {
                    return result.error;
                }
                await closePrompt();
                onAnswer(result);
                return undefined;
            },
        });
}

function belongsInPrompt(error: unknown): boolean {
    const failure = failureOf(error);
    return isWorthRetrying(error) || failure.error === 'locked' || failure.fields?.code !== undefined;
}
