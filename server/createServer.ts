import express, {type Express, type RequestHandler} from 'express';
import {type Logger, pino} from 'pino';
import type {Context} from './context';
import {answerErrors} from './http/errors';
import {mountRoutes} from './http/mountRoutes';
import {allRoutes} from './routes';

export function createServer(context: Context, log: Logger = pino({level: context.settings.LOG_LEVEL})): Express {
    const app = express();
    app.set('trust proxy', context.settings.TRUST_PROXY);
    app.set('x-powered-by', false);
    // Nothing is cached, so an ETag would be hashed for nobody.
    app.set('etag', false);
    app.use(setSafetyHeaders, logRequests(log));
    mountRoutes(app, context, allRoutes(context));
    app.use(answerErrors(log));
    return app;
}

/** The ones that matter to an API. A web page's full set would be longer than most replies. */
const setSafetyHeaders: RequestHandler = (_request, response, next) => {
    // Keeps a member's data out of the phone's HTTP cache, which signing out does not clear.
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
    response.setHeader('Strict-Transport-Security', 'max-age=31536000; includeSubDomains');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
};

/** Logs the route's pattern and never the URL, which can hold a registration. */
function logRequests(log: Logger): RequestHandler {
    return (request, response, next) => {
        const startedAt = performance.now();
        response.on('finish', () => {
            const ms = Math.round(performance.now() - startedAt);
            log.info({method: request.method, route: request.route?.path, status: response.statusCode, ms});
        });
        next();
    };
}
