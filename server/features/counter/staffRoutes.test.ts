import {newCooperative} from '../../../test/server/cooperative';
import {addSlot, addUnit, handOut, memberWithSeed, SOY, UNIT_CODE, withPickup} from '../../../test/server/seeds';

describe("the day's list", () => {
    const listOf = (cooperative, unitCode) =>
        cooperative.counter.get('/admin/seed-pickups').query({unitCode, date: '2027-01-12'});

    test('shows the member, the items and the driver', async () => {
        const {cooperative, member, pickup} = await withPickup({driverName: 'João', plate: 'ABC1234'});

        const reply = await listOf(cooperative, UNIT_CODE);

        expect(reply.body.items).toMatchObject([
            {
                code: pickup.code,
                member: {registration: member.registration, name: member.name},
                items: [{productCode: SOY, quantity: 40, available: 40}],
                driverName: 'João',
                plate: 'ABC1234',
            },
        ]);
    });

    test("runs in slot order from midnight to midnight in the unit's time zone", async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        addUnit(cooperative, {code: 'SORRISO', timeZone: 'America/Cuiaba'});
        for (const time of ['12T23:30', '13T00:00', '12T00:00', '11T23:30']) {
            const slot = addSlot(cooperative, {unitCode: 'SORRISO', start: `2027-01-${time}:00-04:00`});
            await member.addPickup({quantity: 1, slotId: slot.id});
        }

        const reply = await listOf(cooperative, 'SORRISO');

        expect(reply.body.items.map(pickup => pickup.slot.start)).toEqual([
            '2027-01-12T00:00:00-04:00',
            '2027-01-12T23:30:00-04:00',
        ]);
    });

    test("leaves out another unit's pickups", async () => {
        const {cooperative} = await withPickup();
        addUnit(cooperative, {code: 'NORTH'});

        expect((await listOf(cooperative, 'NORTH')).body.items).toEqual([]);
    });

    test('of a mistyped unit is not found, rather than empty', async () => {
        expect((await listOf(newCooperative(), 'CENTARL')).status).toBe(404);
    });
});

describe('a code', () => {
    test.each([
        ['as on the pass', code => code],
        ['in lower case without its hyphen', code => code.replace('-', '').toLowerCase()],
        ['with a space for its hyphen', code => code.replace('-', '%20')],
    ])('finds its pickup %s', async (_how, typed) => {
        const {cooperative, pickup} = await withPickup();

        const reply = await cooperative.counter.get(`/admin/seed-pickups/${typed(pickup.code)}`);

        expect(reply.body.id).toBe(pickup.id);
    });

    test('that no pickup has is not found', async () => {
        const {cooperative} = await withPickup();

        expect((await cooperative.counter.get('/admin/seed-pickups/0000-0000')).status).toBe(404);
    });
});

describe('cancelling at the counter', () => {
    const cancel = (cooperative, pickup, reason) =>
        cooperative.counter.post(`/admin/seed-pickups/${pickup.code}/cancel`, {reason});

    test('records who cancelled and why', async () => {
        const {cooperative, pickup} = await withPickup();

        const reply = await cancel(cooperative, pickup, 'No stock');

        expect(reply.body).toMatchObject({status: 'cancelled', cancelledBy: 'staff', cancelReason: 'No stock'});
    });

    test('frees the place', async () => {
        const {cooperative, pickup} = await withPickup();

        const reply = await cancel(cooperative, pickup, 'No stock');

        expect(reply.body.slot.booked).toBe(0);
    });

    test("is allowed after the member's deadline", async () => {
        const {cooperative, pickup} = await withPickup();
        cooperative.setTime(pickup.slot.start);

        const reply = await cancel(cooperative, pickup, 'No stock');

        expect(reply.body.status).toBe('cancelled');
    });

    test('tells the member why, once', async () => {
        const {cooperative, member, pickup} = await withPickup();

        await cancel(cooperative, pickup, 'The lot failed its test');
        await cancel(cooperative, pickup, 'Sent twice').expect(200);

        expect(await member.notifications()).toMatchObject([
            {body: expect.stringContaining('The lot failed its test'), link: `seed-pickups/${pickup.id}`},
        ]);
    });

    test('needs a reason', async () => {
        const {cooperative, pickup} = await withPickup();

        expect((await cancel(cooperative, pickup, ' ')).body.fields).toEqual({reason: 'required'});
    });

    test('is refused once the seed has left', async () => {
        const {cooperative, pickup} = await withPickup();
        await handOut(cooperative, pickup);

        expect((await cancel(cooperative, pickup, 'By mistake')).body.error).toBe('wrongStatus');
    });
});
