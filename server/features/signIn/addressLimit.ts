import type {RequestHandler} from 'express';
import {rateLimit} from 'express-rate-limit';
import {MINUTE} from '../../../domain/dates';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';

/** Slows down one address that tries many members. Routes that share the handler share the count. */
export function addressLimit({settings}: Context): RequestHandler {
    return rateLimit({
        windowMs: MINUTE,
        limit: settings.SIGN_IN_RATE_LIMIT,
        // Its checks of the proxy set-up print a stack trace for a header that any client can send.
        validate: false,
        handler(_request, response, next) {
            next(new Refusal('tooManyRequests', {retryAfterSeconds: Number(response.get('Retry-After'))}));
        },
    });
}
