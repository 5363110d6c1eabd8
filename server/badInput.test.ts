import fc from 'fast-check';
import {errorReplySchema} from '../domain/errors';
import {nameOf, toMessage} from '../test/badInput/requests';
import {extremeRequests, malformedMessages, requestsDatedIn, spoiledRequests} from '../test/badInput/spoiling';
import {startTarget} from '../test/badInput/target';
import {newCooperative} from '../test/server/cooperative';
import {REFUSALS} from './http/errors';
import {allRoutes} from './routes';

const RUNS = {seed: 2027, numRuns: 20};

const ROUTES_WITH_INPUT = allRoutes(newCooperative())
    .filter(route => route.params || route.query || route.body)
    .map(nameOf);

let target;
beforeAll(async () => {
    target = await startTarget();
});
afterAll(() => target.close());

function isClearRefusal({status, body}) {
    return errorReplySchema.safeParse(body).success && REFUSALS[body.error]?.status === status;
}

function isDeclaredReply(route, {status, body}) {
    return status < 300 && (body === undefined || route.reply.safeParse(body).success);
}

async function exchangesOf(messages, send) {
    const exchanges = [];
    for (const message of messages) {
        exchanges.push({
            message: {...message, payload: String(message.payload).slice(0, 400)},
            reply: await send(message),
        });
    }
    return exchanges;
}

describe.each(ROUTES_WITH_INPUT)('%s', name => {
    // If this fails for a new route, give its fields values in test/badInput/realValues.ts.
    test('accepts the request that the other tests spoil', async () => {
        const {route, good, send} = target.at(name);

        const exchanges = await exchangesOf([toMessage(route, good)], send);

        expect(exchanges.filter(({reply}) => !isDeclaredReply(route, reply))).toEqual([]);
    });

    test('clearly refuses a malformed path, query, body or file', async () => {
        const {route, good, send} = target.at(name);

        const exchanges = await exchangesOf(malformedMessages(route, good), send);

        expect(exchanges.filter(({reply}) => !isClearRefusal(reply))).toEqual([]);
    });

    test('answers or clearly refuses a request with one extreme or random field', async () => {
        const {route, good, send} = target.at(name);
        const requests = [...extremeRequests(route, good), ...fc.sample(spoiledRequests(good), RUNS)];

        const exchanges = await exchangesOf(
            requests.map(request => toMessage(route, request)),
            send,
        );

        expect(exchanges.filter(({reply}) => !isClearRefusal(reply) && !isDeclaredReply(route, reply))).toEqual([]);
    });
});

test.each(['0000', '1999', '2100', '9999'])('no body takes a date in the year %s', async year => {
    const verdicts = [];

    for (const name of ROUTES_WITH_INPUT) {
        const {route, good, send} = target.at(name);
        for (const {field, request} of requestsDatedIn(year, good)) {
            const reply = await send(toMessage(route, request));
            verdicts.push({name, field, code: reply.body.fields?.[field]});
        }
    }

    expect(verdicts).not.toEqual([]);
    expect(verdicts.filter(({code}) => code !== 'outOfRange')).toEqual([]);
});
