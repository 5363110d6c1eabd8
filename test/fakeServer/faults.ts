import type {RequestHandler, Response} from 'express';
import type {FieldCodes} from '../../domain/errors';

export type Fault =
    | {kind: 'slow'; milliseconds: number}
    /** Answers 503. */
    | {kind: 'down'}
    /** Drops the connection. */
    | {kind: 'unreachable'}
    /** Answers 401. */
    | {kind: 'signedOut'}
    /** Answers 422 to anything but GET. */
    | {kind: 'invalid'; fields: FieldCodes}
    /** Lets the server carry out anything but GET, and drops the connection in place of the reply. */
    | {kind: 'lostReply'};

export interface FaultSwitches {
    /** Goes before the real server. */
    middleware: RequestHandler;
    set(fault: Fault | null): void;
}

export function faultSwitches(): FaultSwitches {
    let fault: Fault | null = null;

    const middleware: RequestHandler = (request, response, next) => {
        const writes = request.method !== 'GET';
        if (fault?.kind === 'slow') {
            const timer = setTimeout(next, fault.milliseconds);
            response.on('close', () => clearTimeout(timer));
        } else if (fault?.kind === 'down') {
            response.status(503).json({error: 'unavailable', message: 'The server is down.'});
        } else if (fault?.kind === 'unreachable') {
            response.destroy();
        } else if (fault?.kind === 'signedOut') {
            response.status(401).json({error: 'signedOut', message: 'The session is over.'});
        } else if (fault?.kind === 'invalid' && writes) {
            response.status(422).json({error: 'invalid', message: 'A field is wrong.', fields: fault.fields});
        } else if (fault?.kind === 'lostReply' && writes) {
            dropInPlaceOfReply(response);
            next();
        } else {
            next();
        }
    };

    return {
        middleware,
        set(nextFault) {
            fault = nextFault;
        },
    };
}

function dropInPlaceOfReply(response: Response): void {
    response.end = () => response.destroy();
}
