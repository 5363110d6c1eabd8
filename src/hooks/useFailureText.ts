import {failureOf} from '../../domain/errors';
import {useTexts} from './useTexts';

const SECONDS_PER_MINUTE = 60;

/** Words a failed request. For a code that this version does not know, the server's own sentence remains. */
export function useFailureText(error: unknown): string {
    const {failures, waiting} = useTexts();
    const failure = failureOf(error);
    if (failure.retryAfterSeconds !== undefined) {
        const minutes = Math.ceil(failure.retryAfterSeconds / SECONDS_PER_MINUTE);
        return failure.error === 'locked' ? waiting.locked(minutes) : waiting.tooManyRequests(minutes);
    }
    const texts: Record<string, string | undefined> = failures;
    return texts[failure.error] ?? failure.message;
}
