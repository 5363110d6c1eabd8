import {MINUTE} from '../../../domain/dates';
import {newSession, refresh} from '../../../test/server/accounts';
import {IN_QUEUE, manyTickets, numbersIn, withTickets} from '../../../test/server/harvest';

test('a closed load shows for 7 days', async () => {
    const {member} = await withTickets([
        {number: 'within', date: '2026-12-31 09:00'},
        {number: 'past', date: '2026-12-31 08:59'},
    ]);

    expect(numbersIn(await member.get('/loads'))).toEqual(['within']);
});

test('a load that is not closed shows however old it is', async () => {
    const {member} = await withTickets([{number: 'old', date: '2026-03-01', load_status: 'unloaded'}, {number: 'new'}]);

    expect(numbersIn(await member.get('/loads'))).toEqual(['new', 'old']);
});

test.each([
    ['in_queue', ['queued']],
    ['closed', ['done']],
    ['under_way', ['queued', 'old']],
])('status=%s keeps %j', async (status, numbers) => {
    const {member} = await withTickets([
        {number: 'done'},
        {number: 'queued', ...IN_QUEUE},
        {number: 'old', date: '2026-03-01', load_status: 'unloaded'},
    ]);

    expect(numbersIn(await member.get('/loads').query({status}))).toEqual(numbers);
});

test('the next page goes on from the recent loads to the older ones', async () => {
    const {member} = await withTickets([...manyTickets(51), {number: 'old', date: '2026-03-01', ...IN_QUEUE}]);
    const first = await member.get('/loads');

    const second = await member.get('/loads').query({cursor: first.body.nextCursor});

    expect(numbersIn(second)).toEqual(['51', 'old']);
});

test("the summary counts the cooperative's day, not the day in UTC", async () => {
    const {member} = await withTickets([
        {number: '1', date: '2027-01-06 23:59'},
        {number: '2', date: '2027-01-07 00:00'},
    ]);

    const reply = await member.get('/loads');

    expect(reply.body.summary).toEqual({loadsToday: 1, underWay: 0, deliveredKg: 17280});
});

test('a load is under way, and not delivered, until it is closed', async () => {
    const {member} = await withTickets([{load_status: 'unloaded'}]);

    const reply = await member.get('/loads');

    expect(reply.body.summary).toEqual({loadsToday: 1, underWay: 1, deliveredKg: 0});
});

test('polling the loads is not activity', async () => {
    const {cooperative, session} = await newSession();
    cooperative.advance(9 * MINUTE);
    await session.get('/loads').expect(200);
    cooperative.advance(9 * MINUTE);

    const reply = await refresh(cooperative, session);

    expect(reply.body).toHaveProperty('challengeId');
});
