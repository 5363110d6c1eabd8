import type {FieldError} from 'react-hook-form';
import {useTexts} from './useTexts';

export type ProblemTexts = Record<string, string | undefined>;

/**
 * Words a field's problem. The server's code is in the error's type, and a schema's in its message.
 * For a code that this version does not know, the server's own sentence remains.
 */
export function useProblemText(error: FieldError | undefined, ownTexts?: ProblemTexts): string | undefined {
    const texts: ProblemTexts = {...useTexts().fieldProblems, ...ownTexts};
    return error && (texts[error.type] ?? texts[error.message ?? 'invalid'] ?? error.message);
}
