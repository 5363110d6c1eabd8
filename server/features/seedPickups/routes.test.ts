import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addBalance, addSlot, handOut, memberWithSeed, SOY, withPickup} from '../../../test/server/seeds';

const idsOf = pickups => pickups.map(pickup => pickup.id);

test('open pickups come first, soonest first, and then past ones, latest first', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    const bookOn = day =>
        member.addPickup({quantity: 1, slotId: addSlot(cooperative, {start: `2027-01-${day}T08:00:00-03:00`}).id});
    const [openLate, doneLate, openEarly, cancelledEarly] = await Promise.all([20, 25, 15, 10].map(bookOn));
    await handOut(cooperative, doneLate);
    await member.post(`/seed-pickups/${cancelledEarly.id}/cancel`);

    const reply = await member.get('/seed-pickups');

    expect(idsOf(reply.body.items)).toEqual(idsOf([openEarly, openLate, doneLate, cancelledEarly]));
});

test('pages of 50 hold every pickup once, also when all share a slot', async () => {
    const {member, pickup: open} = await withPickup({quantity: 1});
    const past = [];
    for (let count = 0; count < 52; count++) {
        const pickup = await member.addPickup({quantity: 1});
        await member.post(`/seed-pickups/${pickup.id}/cancel`);
        past.unshift(pickup);
    }

    const first = (await member.get('/seed-pickups')).body;
    const second = (await member.get('/seed-pickups').query({cursor: first.nextCursor})).body;

    expect(first.items).toHaveLength(50);
    expect(idsOf([...first.items, ...second.items])).toEqual(idsOf([open, ...past]));
    expect(second.nextCursor).toBeNull();
});

test('a cursor that the server did not make is refused', async () => {
    const reply = await addMember(newCooperative()).get('/seed-pickups?cursor=next');

    expect(reply.body.fields).toEqual({cursor: 'invalid'});
});

test("a product's pickups are those that hold it, with all their items", async () => {
    const {cooperative, member} = await withPickup({quantity: 1});
    addBalance(cooperative, member, {productCode: 'OATS'});
    const items = [SOY, 'OATS'].map(productCode => ({productCode, quantity: 1}));
    const {id} = await member.addPickup({items});

    const reply = await member.get('/seed-pickups?productCode=OATS');

    expect(reply.body.items).toMatchObject([{id, items}]);
});

describe("another member's pickup", () => {
    test('is not listed', async () => {
        const {cooperative} = await withPickup();

        const reply = await addMember(cooperative).get('/seed-pickups');

        expect(reply.body).toEqual({items: [], nextCursor: null});
    });

    test.each([
        ['opened', 'get', ''],
        ['changed', 'patch', ''],
        ['cancelled', 'post', '/cancel'],
    ])('cannot be %s', async (_action, method, ending) => {
        const {cooperative, pickup} = await withPickup();

        const reply = await addMember(cooperative)[method](`/seed-pickups/${pickup.id}${ending}`);

        expect(reply.status).toBe(404);
    });
});
