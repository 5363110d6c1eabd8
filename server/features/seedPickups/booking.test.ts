import {newCooperative} from '../../../test/server/cooperative';
import {addBalance, addSlot, bookedIn, memberWithSeed, SOY, UNIT_CODE} from '../../../test/server/seeds';

const statusesOf = replies => replies.map(reply => reply.status).sort();

test('a booking answers with the whole pass', async () => {
    const member = memberWithSeed(newCooperative());

    const reply = await member.book({quantity: 40, driverName: ' João Kruger ', plate: 'abc-1d23'});

    expect(reply.status).toBe(201);
    expect(reply.body).toEqual({
        id: expect.any(String),
        code: expect.stringMatching(/^[2-9A-HJKMNP-TV-Z]{4}-[2-9A-HJKMNP-TV-Z]{4}$/),
        status: 'booked',
        items: [{productCode: SOY, product: 'Soybean TX 6410', unit: 'bag', quantity: 40, handedOut: null}],
        slot: expect.objectContaining({id: member.slot.id, start: '2027-01-12T08:00:00-03:00', booked: 1}),
        unit: expect.objectContaining({code: UNIT_CODE, name: 'Central warehouse', latitude: -25.39}),
        cancelDeadline: '2027-01-11T08:00:00-03:00',
        overBalance: false,
        driverName: 'João Kruger',
        plate: 'ABC1D23',
        createdAt: '2027-01-07T12:00:00.000Z',
        handedOutAt: null,
        cancelledBy: null,
        cancelReason: null,
    });
});

test('several seeds go on one trip, in the order given, and take one place', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    addBalance(cooperative, member, {productCode: 'OATS', unit: 'kg'});
    const items = [
        {productCode: SOY, quantity: 10},
        {productCode: 'OATS', quantity: 12.125},
    ];

    const reply = await member.book({items});

    expect(reply.body).toMatchObject({items, slot: {booked: 1}});
});

describe('the items', () => {
    test.each([
        [41, 'bag', 'exceedsBalance'],
        [40.001, 'kg', 'exceedsBalance'],
        [0, 'bag', 'notPositive'],
        [-1, 'bag', 'notPositive'],
        [1.5, 'bag', 'notWhole'],
        [0.0001, 'kg', 'tooManyDecimals'],
        [1e300, 'bag', 'tooLarge'],
        ['40', 'bag', 'invalid'],
    ])('%j of 40 in %s is refused as %s', async (quantity, unit, code) => {
        const member = memberWithSeed(newCooperative(), {remaining: 40, unit});

        const reply = await member.book({quantity});

        expect([reply.status, reply.body.fields]).toEqual([422, {'items.0.quantity': code}]);
    });

    test('must be different seeds that the member has, and each wrong one is named', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        addBalance(cooperative, member, {productCode: 'UREA', isSeed: false});
        const items = [SOY, 'UREA', 'RICE', SOY].map(productCode => ({productCode, quantity: 30}));

        const reply = await member.book({items});

        expect(reply.body.fields).toEqual({
            'items.1.productCode': 'notSeed',
            'items.2.productCode': 'unknownProduct',
            'items.3.productCode': 'repeated',
        });
    });

    test('cannot be none', async () => {
        const reply = await memberWithSeed(newCooperative()).book({items: []});

        expect(reply.body.fields).toEqual({items: 'required'});
    });

    test('cannot be booked twice by requests sent together', async () => {
        const member = memberWithSeed(newCooperative(), {remaining: 40});

        const replies = await Promise.all([member.book({quantity: 30}), member.book({quantity: 30})]);

        expect(statusesOf(replies)).toEqual([201, 422]);
    });
});

describe('the slot', () => {
    test('gives its last place to one of many members who race for it', async () => {
        const cooperative = newCooperative();
        const slot = addSlot(cooperative, {capacity: 1});
        const members = Array.from({length: 30}, () => memberWithSeed(cooperative, {slot}));

        const replies = await Promise.all(members.map(member => member.book()));

        expect(replies.filter(reply => reply.status === 201)).toHaveLength(1);
        expect(replies.filter(reply => reply.body.error === 'slotFull')).toHaveLength(29);
        expect(bookedIn(cooperative, slot)).toBe(1);
    });

    test('cannot go over capacity even by a direct write', () => {
        const cooperative = newCooperative();
        addSlot(cooperative, {capacity: 1});

        expect(() => cooperative.db.exec('UPDATE slots SET booked = 2')).toThrow(/CHECK constraint/);
    });

    test('can be booked until just before it starts', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        cooperative.setTime(member.slot.start);
        cooperative.advance(-1);

        expect((await member.book()).status).toBe(201);
    });

    test('cannot be booked once it has started', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        cooperative.setTime(member.slot.start);

        const reply = await member.book();

        expect([reply.status, reply.body.error]).toEqual([409, 'slotClosed']);
    });

    test('must exist', async () => {
        const reply = await memberWithSeed(newCooperative()).book({slotId: 'no-such-slot'});

        expect(reply.status).toBe(404);
    });

    test('loses no place to a refused booking', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);

        await member.book({quantity: 41}).expect(422);

        expect(bookedIn(cooperative, member.slot)).toBe(0);
    });
});

describe('with ten open pickups', () => {
    async function tenOpen() {
        const member = memberWithSeed(newCooperative());
        const pickups = await Promise.all(Array.from({length: 10}, () => member.addPickup({quantity: 1})));
        return {member, pickups};
    }

    test('another is refused', async () => {
        const {member} = await tenOpen();

        const reply = await member.book({quantity: 1});

        expect([reply.status, reply.body.error]).toEqual([409, 'tooManyPickups']);
    });

    test('cancelling one makes room for another', async () => {
        const {member, pickups} = await tenOpen();

        await member.post(`/seed-pickups/${pickups[0].id}/cancel`);

        expect((await member.book({quantity: 1})).status).toBe(201);
    });
});
