import {HOUR, toInstant} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {handOut, importBalance, memberWithSeed} from '../../../test/server/seeds';

function setUp() {
    const cooperative = newCooperative();
    return {cooperative, member: memberWithSeed(cooperative), anHourAgo: toInstant(cooperative.clock() - HOUR)};
}

test('a file adds a balance', async () => {
    const cooperative = newCooperative();
    const member = addMember(cooperative);

    const reply = await importBalance(cooperative, member, {unit: 't', contracted: '31,5', withdrawn: '0,125'});

    expect(reply.body).toEqual({rows: 1, changed: 1});
    expect((await member.get('/balances')).body.items).toMatchObject([
        {isSeed: true, unit: 't', contracted: 31.5, remaining: 31.375},
    ]);
});

test.each([
    [{}, 0],
    [{product: 'Soybean TX 6410 IPRO'}, 1],
    [{is_seed: 'no'}, 1],
    [{unit: 'kg'}, 1],
    [{contracted: 120}, 1],
    [{withdrawn: 61}, 1],
])('a row that differs from what is stored by %j counts as %d changed', async (cells, changed) => {
    const {cooperative, member} = setUp();

    const reply = await importBalance(cooperative, member, cells);

    expect(reply.body).toEqual({rows: 1, changed});
});

test('a product that is missing from a file stays', async () => {
    const {cooperative, member} = setUp();

    await importBalance(cooperative, member, {product_code: 'CORN-30'}).expect(200);

    expect(await member.balance()).toMatchObject({remaining: 40});
});

test('more withdrawn than contracted is taken as sent, with nothing free to book', async () => {
    const {cooperative, member} = setUp();

    await importBalance(cooperative, member, {withdrawn: 104});

    expect(await member.balance()).toMatchObject({remaining: -4, freeToBook: 0});
});

test.each([
    ['contracted', '100,5'],
    ['withdrawn', '60,5'],
    ['contracted', '-1'],
    ['withdrawn', 'sixty'],
    ['unit', 'barrel'],
    ['registration', '999'],
])('%s of "%s" in a row of bags is one problem, in that column', async (column, cell) => {
    const {cooperative, member} = setUp();

    const reply = await importBalance(cooperative, member, {[column]: cell});

    expect(reply.body.problems).toMatchObject([{line: 2, column}]);
});

test('the unit cannot change while the ERP has not recorded a hand-out in the old one', async () => {
    const {cooperative, member, anHourAgo} = setUp();
    await handOut(cooperative, await member.addPickup());

    const reply = await importBalance(cooperative, member, {unit: 'kg'}, {asOf: anHourAgo});

    expect(reply.body.problems).toMatchObject([{line: 2, column: 'unit'}]);
});

describe('asOf', () => {
    test.each([
        [undefined, 'required'],
        ['yesterday', 'invalid'],
        ['2027-01-07T09:00:00.001-03:00', 'inFuture'],
    ])('of %s is refused as %s', async (asOf, code) => {
        const {cooperative, member} = setUp();

        const reply = await importBalance(cooperative, member, {}, {asOf});

        expect([reply.status, reply.body.fields]).toEqual([422, {asOf: code}]);
    });

    test('earlier than the last accepted is stale, and changes nothing', async () => {
        const {cooperative, member, anHourAgo} = setUp();
        await importBalance(cooperative, member);

        const reply = await importBalance(cooperative, member, {contracted: 500}, {asOf: anHourAgo});

        expect([reply.status, reply.body.error]).toEqual([409, 'staleFile']);
        expect(await member.balance()).toMatchObject({contracted: 100});
    });

    test('may be repeated, and a later hand-out still counts once', async () => {
        const {cooperative, member, anHourAgo} = setUp();
        await handOut(cooperative, await member.addPickup({quantity: 10}));
        await importBalance(cooperative, member, {}, {asOf: anHourAgo});

        const reply = await importBalance(cooperative, member, {}, {asOf: anHourAgo});

        expect(reply.body.changed).toBe(0);
        expect(await member.balance()).toMatchObject({withdrawn: 70});
    });

    test.each([
        ['a dry run', {}, {dryRun: true}],
        ['a refused file', {unit: 'barrel'}, {}],
    ])('of %s makes no later file stale', async (_what, cells, query) => {
        const {cooperative, member, anHourAgo} = setUp();
        await importBalance(cooperative, member, cells, query);

        const reply = await importBalance(cooperative, member, {}, {asOf: anHourAgo});

        expect(reply.status).toBe(200);
    });
});

test('a contract that the ERP ends with zeros leaves the list', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);

    await importBalance(cooperative, member, {contracted: 0, withdrawn: 0});

    expect((await member.get('/balances')).body.items).toEqual([]);
});
