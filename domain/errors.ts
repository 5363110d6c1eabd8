import {z} from 'zod';

/** Maps a field's path, such as `items.0.quantity`, to a code that the app translates. */
export type FieldCodes = Record<string, string>;

export const errorReplySchema = z.object({
    error: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    retryAfterSeconds: z.number().optional(),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** What the app makes of a network error, a timeout or a 5xx. */
export const UNREACHABLE: ErrorReply = {error: 'unreachable', message: 'The server did not answer.'};

/** Anything but the server's own error body means that the server was not reached. */
export function failureOf(error: unknown): ErrorReply {
    return errorReplySchema.safeParse(error).data ?? UNREACHABLE;
}

export function isWorthRetrying(error: unknown): boolean {
    return failureOf(error).error === UNREACHABLE.error;
}

/** Schemas carry codes in place of messages. This names the problems for which a schema has no code of its own. */
export function defaultFieldCode(issue: z.core.$ZodRawIssue): string {
    if (issue.input === undefined || issue.input === null || issue.input === '') {
        return 'required';
    }
    if (issue.code === 'too_big') {
        return issue.origin === 'string' ? 'tooLong' : 'tooLarge';
    }
    if (issue.code === 'too_small') {
        return issue.origin === 'string' ? 'tooShort' : 'tooSmall';
    }
    return 'invalid';
}

/** The first problem of each field. */
export function fieldCodesOf(error: z.ZodError): FieldCodes {
    const fields: FieldCodes = {};
    for (const issue of error.issues) {
        fields[issue.path.join('.')] ??= issue.message;
    }
    return fields;
}
