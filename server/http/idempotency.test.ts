import express from 'express';
import {pino} from 'pino';
import {z} from 'zod';
import {DAY} from '../../domain/dates';
import {newCooperative} from '../../test/server/cooperative';
import {addMember} from '../../test/server/members';
import {addSlot, bookedIn, importBalance, memberWithSeed, SOY} from '../../test/server/seeds';
import {answerErrors, invalid} from './errors';
import {mountRoutes} from './mountRoutes';
import {idempotentRoute} from './route';

const SAME_KEY = {'Idempotency-Key': 'one-tap'};

test('a retry gets the first answer, though the first took the last bag and the last place', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative, {slot: addSlot(cooperative, {capacity: 1})});
    const first = await member.book({quantity: 40}).set(SAME_KEY);

    const retry = await member.book({quantity: 40}).set(SAME_KEY);

    expect([retry.status, retry.body]).toEqual([201, first.body]);
});

test('a double tap books once', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    const tap = () => member.book({quantity: 1}).set(SAME_KEY).expect(201);

    await Promise.all([tap(), tap()]);

    expect(bookedIn(cooperative, member.slot)).toBe(1);
});

test('the order of fields is not content', async () => {
    const member = memberWithSeed(newCooperative());
    const first = await member.book({quantity: 1}).set(SAME_KEY).expect(201);
    const reordered = {items: [{quantity: 1, productCode: SOY}], slotId: member.slot.id};

    const retry = await member.post('/seed-pickups', reordered).set(SAME_KEY);

    expect(retry.body).toEqual(first.body);
});

test('other content under the same key is refused', async () => {
    const member = memberWithSeed(newCooperative());
    await member.book({quantity: 1}).set(SAME_KEY);

    const reply = await member.book({quantity: 2}).set(SAME_KEY);

    expect([reply.status, reply.body.error]).toEqual([409, 'keyReused']);
});

test("one member's key means nothing to another", async () => {
    const cooperative = newCooperative();
    const slot = addSlot(cooperative);
    await memberWithSeed(cooperative, {slot}).book().set(SAME_KEY);

    await memberWithSeed(cooperative, {slot}).book().set(SAME_KEY);

    expect(bookedIn(cooperative, slot)).toBe(2);
});

test('a refusal is not repeated once its cause is gone', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    await member.book({quantity: 50}).set(SAME_KEY).expect(422);
    await importBalance(cooperative, member, {contracted: 110});

    const retry = await member.book({quantity: 50}).set(SAME_KEY);

    expect(retry.status).toBe(201);
});

test.each([
    ['remembered for 24 hours', DAY - 1, 1],
    ['forgotten after 24 hours', DAY, 2],
])('a key is %s', async (_rule, wait, pickups) => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    await member.book({quantity: 1}).set(SAME_KEY);
    cooperative.advance(wait);

    await member.book({quantity: 1}).set(SAME_KEY).expect(201);

    expect(bookedIn(cooperative, member.slot)).toBe(pickups);
});

test('a request without a key is refused', async () => {
    const reply = await memberWithSeed(newCooperative()).book().unset('Idempotency-Key');

    expect([reply.status, reply.body.error]).toEqual([400, 'badRequest']);
});

test('a key of more than 200 characters is refused', async () => {
    const reply = await memberWithSeed(newCooperative()).book().set('Idempotency-Key', 'k'.repeat(201));

    expect(reply.status).toBe(400);
});

describe('on routes that ask for a single-use code', () => {
    function memberOfCountingServer() {
        const cooperative = {...newCooperative(), app: express()};
        const spentCodes = new Set();
        let runs = 0;
        const routeAt = path =>
            idempotentRoute({
                path,
                summary: 'Counts how often it runs',
                body: z.looseObject({code: z.string()}),
                reply: z.object({runs: z.int()}),
                confirm({body}) {
                    if (spentCodes.has(body.code)) {
                        throw invalid({code: 'codeUsed'});
                    }
                    spentCodes.add(body.code);
                },
                handle: () => ({runs: ++runs}),
            });
        mountRoutes(cooperative.app, cooperative, [routeAt('/payments'), routeAt('/loans')]);
        cooperative.app.use(answerErrors(pino({level: 'silent'})));
        return addMember(cooperative);
    }

    test.each([
        ['the spent code', '111111'],
        ['a new code', '222222'],
    ])('a retry with %s gets the first answer', async (_which, code) => {
        const member = memberOfCountingServer();
        await member.post('/payments', {amountCents: 100, code: '111111'}).set(SAME_KEY);

        const retry = await member.post('/payments', {amountCents: 100, code}).set(SAME_KEY);

        expect(retry.body).toEqual({runs: 1});
    });

    test('a field named code inside another field is content', async () => {
        const member = memberOfCountingServer();
        await member.post('/payments', {product: {code: 'SOY'}, code: '111111'}).set(SAME_KEY);

        const reply = await member.post('/payments', {product: {code: 'OATS'}, code: '222222'}).set(SAME_KEY);

        expect(reply.body.error).toBe('keyReused');
    });

    test('the same body sent to another route is other content', async () => {
        const member = memberOfCountingServer();
        await member.post('/payments', {amountCents: 100, code: '111111'}).set(SAME_KEY);

        const reply = await member.post('/loans', {amountCents: 100, code: '222222'}).set(SAME_KEY);

        expect(reply.body.error).toBe('keyReused');
    });
});
