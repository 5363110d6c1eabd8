import {addMember} from '../../../test/server/members';
import {cooperativeWithAsker, moveThrough} from '../../../test/server/requests';

describe.each([
    {path: '/fund-requests', ask: 'askForFunds', first: 'submitted', next: 'approved'},
    {path: '/fuel-requests', ask: 'askForFuel', first: 'submitted', next: 'scheduled'},
    {path: '/update-requests', ask: 'askForUpdate', first: 'pending', next: 'applied'},
])('$path', ({path, ask, first, next}) => {
    async function oneRequest() {
        const {cooperative, member} = cooperativeWithAsker();
        const {body} = await member[ask]().expect(201);
        return {cooperative, member, id: body.id, address: `${path}/${body.id}`};
    }

    test('a request sent twice under one key is made once', async () => {
        const {member} = cooperativeWithAsker();
        await member[ask]().set('Idempotency-Key', 'once');

        await member[ask]().set('Idempotency-Key', 'once').expect(201);

        expect(await member.list(path)).toHaveLength(1);
    });

    test("another member's request is not listed", async () => {
        const {cooperative} = await oneRequest();

        const reply = await addMember(cooperative).get(path);

        expect(reply.body.items).toEqual([]);
    });

    test("another member's request is not found", async () => {
        const {cooperative, address} = await oneRequest();

        const reply = await addMember(cooperative).get(address);

        expect(reply.status).toBe(404);
    });

    test('staff see whose each request is', async () => {
        const {cooperative, member, id} = await oneRequest();

        const reply = await cooperative.office.get(`/admin${path}`);

        expect(reply.body.items).toMatchObject([{id, member: {registration: member.registration, name: member.name}}]);
    });

    test('staff can list the requests of one status', async () => {
        const {cooperative, member, address} = await oneRequest();
        const {body: waiting} = await member[ask]();
        await moveThrough(cooperative, address, [next]);

        const reply = await cooperative.office.get(`/admin${path}?status=${first}`);

        expect(reply.body.items).toMatchObject([{id: waiting.id}]);
    });

    test.each(['member', 'office'])('the oldest of 51 requests is on the second page for the %s', async reader => {
        const {cooperative, member, id} = await oneRequest();
        await Promise.all(Array.from({length: 50}, () => member[ask]()));
        const list = () => (reader === 'member' ? member.get(path) : cooperative.office.get(`/admin${path}`));
        const {nextCursor} = (await list()).body;

        const reply = await list().query({cursor: nextCursor});

        expect(reply.body).toMatchObject({items: [{id}], nextCursor: null});
    });

    test("the member sees a move with its time and the staff's note", async () => {
        const {cooperative, member, address} = await oneRequest();
        cooperative.setTime('2027-01-08T15:00:00Z');

        await moveThrough(cooperative, address, [next], 'On Monday');

        expect((await member.get(address)).body).toMatchObject({
            status: next,
            staffNote: 'On Monday',
            statusChangedAt: '2027-01-08T15:00:00.000Z',
        });
    });

    test('a move notifies the member, with the note and a link to the request', async () => {
        const {cooperative, member, address} = await oneRequest();

        await moveThrough(cooperative, address, [next], 'On Monday');

        expect(await member.list('/notifications')).toMatchObject([
            {link: address.slice(1), body: expect.stringContaining('On Monday')},
        ]);
    });

    test.each([first, next])(`once ${next}, a move to %s is refused`, async status => {
        const {cooperative, address} = await oneRequest();
        await moveThrough(cooperative, address, [next]);

        const reply = await cooperative.office.patch(`/admin${address}`, {status});

        expect([reply.status, reply.body.error]).toEqual([409, 'wrongStatus']);
    });

    test.each([
        [{status: 'lost'}, {status: 'invalid'}],
        [{status: next, staffNote: 'a'.repeat(501)}, {staffNote: 'tooLong'}],
    ])('a malformed move is refused (%#)', async (move, fields) => {
        const {cooperative, address} = await oneRequest();

        const reply = await cooperative.office.patch(`/admin${address}`, move);

        expect(reply.body.fields).toEqual(fields);
    });

    test('an unknown request cannot be moved', async () => {
        const {cooperative} = cooperativeWithAsker();

        const reply = await cooperative.office.patch(`/admin${path}/unknown`, {status: next});

        expect(reply.status).toBe(404);
    });
});
