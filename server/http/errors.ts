import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {FieldCodes} from '../../domain/errors';

export const REFUSALS = {
    badRequest: {status: 400, message: 'The request could not be read.'},
    wrongCredentials: {status: 401, message: 'These details do not match an account.'},
    signedOut: {status: 401, message: 'The token, key or challenge is missing or no longer valid.'},
    sessionIdle: {status: 403, message: 'The session was idle for too long. Enter a new code.'},
    noAccess: {status: 403, message: 'You have no access to this.'},
    notFound: {status: 404, message: 'There is no such record.'},
    slotFull: {status: 409, message: 'This slot has no place left.'},
    slotClosed: {status: 409, message: 'This slot is closed or has started.'},
    pastDeadline: {status: 409, message: 'It is too late to change this pickup.'},
    wrongStatus: {status: 409, message: 'The status of the record does not allow this.'},
    tooManyPickups: {status: 409, message: 'There are too many open pickups.'},
    keyReused: {status: 409, message: 'This Idempotency-Key was used for other content.'},
    alreadyEnrolled: {status: 409, message: 'A second factor is already set up.'},
    staleFile: {status: 409, message: 'A file with a later asOf has been accepted.'},
    tooLarge: {status: 413, message: 'The body is too large.'},
    invalid: {status: 422, message: 'A field is wrong.'},
    locked: {status: 429, message: 'Too many wrong attempts. Try again later.'},
    tooManyRequests: {status: 429, message: 'Too many requests. Try again later.'},
};
type RefusalCode = keyof typeof REFUSALS;

export interface FileProblem {
    line: number;
    column: string | null;
    message: string;
}

interface RefusalDetails {
    /** Replaces the code's usual sentence. */
    message?: string;
    fields?: FieldCodes;
    problems?: FileProblem[];
    retryAfterSeconds?: number;
}

/** Thrown anywhere below a route to answer with a 4xx. */
export class Refusal extends Error {
    readonly code: RefusalCode;
    readonly details: RefusalDetails;

    constructor(code: RefusalCode, details: RefusalDetails = {}) {
        super(details.message ?? REFUSALS[code].message);
        this.code = code;
        this.details = details;
    }
}

export function invalid(fields: FieldCodes): Refusal {
    const problems = Object.entries(fields).map(([path, code]) => `${path || 'the body'} (${code})`);
    return new Refusal('invalid', {fields, message: `Check ${problems.join(', ')}.`});
}

export function found<Row>(row: Row | undefined): Row {
    if (row === undefined) {
        throw new Refusal('notFound');
    }
    return row;
}

/** Express and its body parsers mark what the client got wrong with a 4xx `status`. */
function asRefusal(error: unknown): Refusal | null {
    if (error instanceof Refusal) {
        return error;
    }
    const status = typeof error === 'object' && error !== null && 'status' in error ? Number(error.status) : 500;
    if (status === REFUSALS.tooLarge.status) {
        return new Refusal('tooLarge');
    }
    return status < 500 ? new Refusal('badRequest') : null;
}

export function answerErrors(log: Logger): ErrorRequestHandler {
    return (error: unknown, _request, response, _next) => {
        const refusal = asRefusal(error);
        if (!refusal) {
            log.error({err: error}, 'request failed');
            response.status(500).json({error: 'serverError', message: 'The server could not finish the request.'});
            return;
        }
        const {fields, problems, retryAfterSeconds} = refusal.details;
        if (retryAfterSeconds !== undefined) {
            response.set('Retry-After', String(retryAfterSeconds));
        }
        response
            .status(REFUSALS[refusal.code].status)
            .json({error: refusal.code, message: refusal.message, fields, problems, retryAfterSeconds});
    };
}
