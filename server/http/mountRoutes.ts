import express, {type Express, type Request, type RequestHandler, type Response} from 'express';
import {z} from 'zod';
import {defaultFieldCode, fieldCodesOf} from '../../domain/errors';
import type {Context} from '../context';
import {runAndUndo} from '../database/runAndUndo';
import {auditTrail} from '../features/staff/auditTrail';
import {authentication} from './authentication';
import {invalid, Refusal} from './errors';
import {idempotency} from './idempotency';
import {FileReply, type Input, type Route} from './route';

// Every type is read as JSON, so that a body sent without its Content-Type is never taken for an empty one.
const readJson = express.json({limit: '100kb', type: () => true});

const dryRunSchema = z.object({dryRun: z.literal(true)});

/** Gives each route the same steps: who calls, is the input well formed, handle, answer. */
export function mountRoutes(app: Express, context: Context, routes: Route[]): void {
    const callers = authentication(context);
    const once = idempotency(context);
    const audit = auditTrail(context);

    function identify(route: Route): RequestHandler {
        return (request, response, next) => {
            if (route.kind === 'staff') {
                response.locals.caller = callers.staff(request, route);
            } else if (route.kind !== 'public') {
                response.locals.caller = callers.member(request, {isActivity: !('polled' in route)});
            }
            next();
        };
    }

    async function run(route: Route, request: Request, response: Response): Promise<unknown> {
        const input = {request, ...readInput(route, request), ...response.locals.caller};
        if (route.kind === 'idempotent') {
            return once(route, input);
        }
        if (route.kind !== 'staff') {
            return route.handle(input);
        }
        const prepared = await route.prepare?.(input);
        const handle = (): unknown => route.handle(input, prepared);
        if (route.method === 'get') {
            return handle();
        }
        // A dry run writes like the real thing, so the two cannot answer differently.
        const isDryRun = dryRunSchema.safeParse(input.query).success;
        return isDryRun ? runAndUndo(context.db, handle) : audit.record(input, handle);
    }

    // Express tries the routes in order, and nearly every request is a member's.
    const staffLast = routes.toSorted((one, other) => Number(one.kind === 'staff') - Number(other.kind === 'staff'));
    for (const route of staffLast) {
        const steps = [identify(route)];
        if (route.middleware) {
            steps.push(route.middleware);
        }
        if (route.body) {
            steps.push(readJson);
        }
        app[route.method](route.path, ...steps, async (request, response) => {
            answer(route, response, await run(route, request, response));
        });
    }
    app.use(() => {
        throw new Refusal('notFound', {message: 'There is no such route.'});
    });
}

function readInput(route: Route, request: Request): Omit<Input, 'request'> {
    return {
        params: route.params && parse(route.params, request.params),
        query: route.query && parse(route.query, request.query),
        body: route.body && parse(route.body, request.body ?? {}),
    };
}

function parse(schema: z.ZodType, value: unknown): unknown {
    const result = schema.safeParse(value, {error: defaultFieldCode});
    if (!result.success) {
        throw invalid(fieldCodesOf(result.error));
    }
    return result.data;
}

function answer(route: Route, response: Response, reply: unknown): void {
    if (reply instanceof FileReply) {
        response.attachment(reply.name).send(reply.content);
    } else if (route.reply) {
        response.status(route.creates ? 201 : 200).json(reply);
    } else {
        response.status(204).end();
    }
}
