import {newCooperative} from '../../../test/server/cooperative';
import {addBalance, handOut, memberWithSeed, SOY, withPickup} from '../../../test/server/seeds';

const pathOf = pickup => `/admin/seed-pickups/${pickup.code}/hand-out`;

test('without items, the pickup leaves as booked and keeps its place', async () => {
    const {cooperative, pickup} = await withPickup({quantity: 40});
    cooperative.setTime('2027-01-12T11:20:00Z');

    const reply = await cooperative.counter.post(pathOf(pickup));

    expect(reply.body).toMatchObject({
        status: 'done',
        handedOutAt: '2027-01-12T11:20:00.000Z',
        items: [{quantity: 40, handedOut: 40}],
        slot: {booked: 1},
    });
});

test('the member is told what left', async () => {
    const {cooperative, member, pickup} = await withPickup({quantity: 40});

    await handOut(cooperative, pickup);

    expect(await member.notifications()).toMatchObject([
        {
            title: 'Pickup collected',
            body: 'Handed out at Central warehouse: Soybean TX 6410, 40 bags.',
            link: `seed-pickups/${pickup.id}`,
        },
    ]);
});

test('a second hand-out is refused, and withdraws nothing', async () => {
    const {cooperative, member, pickup} = await withPickup({quantity: 10});
    await handOut(cooperative, pickup);

    const reply = await handOut(cooperative, pickup);

    expect([reply.status, reply.body.error]).toEqual([409, 'wrongStatus']);
    expect((await member.balance()).withdrawn).toBe(70);
});

test('a cancelled pickup cannot be handed out', async () => {
    const {cooperative, member, pickup} = await withPickup();
    await member.post(`/seed-pickups/${pickup.id}/cancel`);

    expect((await handOut(cooperative, pickup)).body.error).toBe('wrongStatus');
});

test('a member cannot hand out their own pickup', async () => {
    const {member, pickup} = await withPickup();

    expect((await member.post(pathOf(pickup))).status).toBe(401);
});

test.each([
    [11, 'exceedsBooked'],
    [9.5, 'notWhole'],
    [-1, 'tooSmall'],
])('%d of 10 bags booked is refused as %s', async (quantity, code) => {
    const {cooperative, pickup} = await withPickup({quantity: 10});

    const reply = await handOut(cooperative, pickup, quantity);

    expect(reply.body.fields).toEqual({'items.0.quantity': code});
});

test('a misspelt field is not taken for a full hand-out', async () => {
    const {cooperative, pickup} = await withPickup();

    const reply = await cooperative.counter.post(pathOf(pickup), {itens: [{productCode: SOY, quantity: 5}]});

    expect(reply.status).toBe(422);
});

describe('with two seeds on the pickup', () => {
    const soy = quantity => ({productCode: SOY, quantity});
    const oats = quantity => ({productCode: 'OATS', quantity});

    async function handOutOfTwo(items) {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        addBalance(cooperative, member, {productCode: 'OATS', unit: 'kg'});
        const pickup = await member.addPickup({items: [soy(10), oats(20)]});
        return {member, reply: await cooperative.counter.post(pathOf(pickup), {items})};
    }

    test('each is withdrawn by its own quantity, in whatever order they are named', async () => {
        const {member} = await handOutOfTwo([oats(19.75), soy(0)]);

        expect((await member.get('/balances')).body.items).toMatchObject([
            {productCode: 'OATS', withdrawn: 79.75, booked: 0},
            {productCode: SOY, withdrawn: 60, booked: 0},
        ]);
    });

    test.each([
        ['leaves one out', [soy(10)], {items: 'incomplete'}],
        ['names none', [], {items: 'incomplete'}],
        ['names one twice', [soy(10), soy(10)], {'items.1.productCode': 'repeated'}],
        ['names another', [soy(10), {productCode: 'RICE', quantity: 1}], {'items.1.productCode': 'unknownProduct'}],
    ])('a list that %s is refused', async (_fault, items, fields) => {
        const {reply} = await handOutOfTwo(items);

        expect(reply.body.fields).toEqual(fields);
    });
});
