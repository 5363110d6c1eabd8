import {randomUUID} from 'node:crypto';
import supertest from 'supertest';

/** Sends requests as one caller. Each has a new Idempotency-Key unless the test sets its own. */
export function clientOf(app, currentBearer) {
    const sender = method => (path, body?) => {
        const request = supertest(app)[method](path).set('Idempotency-Key', randomUUID());
        const bearer = currentBearer();
        if (bearer) {
            request.auth(bearer, {type: 'bearer'});
        }
        return body === undefined ? request : request.send(body);
    };

    return {
        get: sender('get'),
        post: sender('post'),
        put: sender('put'),
        patch: sender('patch'),
        delete: sender('delete'),
    };
}
