import {randomUUID} from 'node:crypto';
import type {Express} from 'express';
import supertest from 'supertest';

type Method = 'get' | 'post' | 'put' | 'patch';

/** Each call answers with the reply's body, and throws if the server refuses. A body that is text goes as CSV. */
export type Client = Record<Method, (path: string, body?: object | string) => Promise<unknown>>;

export function clientOf(server: Express, currentBearer?: () => string): Client {
    async function send(method: Method, path: string, body?: object | string): Promise<unknown> {
        const request = supertest(server)[method](path);
        request.type(typeof body === 'string' ? 'text/csv' : 'json').set('Idempotency-Key', randomUUID());
        if (currentBearer) {
            request.auth(currentBearer(), {type: 'bearer'});
        }
        const reply = await request.send(body);
        if (!reply.ok) {
            throw new Error(`${method.toUpperCase()} ${path} answered ${reply.status}: ${reply.text}`);
        }
        return reply.body;
    }

    return {
        get: path => send('get', path),
        post: (path, body) => send('post', path, body),
        put: (path, body) => send('put', path, body),
        patch: (path, body) => send('patch', path, body),
    };
}
