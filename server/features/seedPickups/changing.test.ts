import {addSlot, bookedIn, handOut, memberWithSeed, withPickup} from '../../../test/server/seeds';

const NEXT_DAY = '2027-01-13T10:00:00-03:00';

const change = (member, pickup, changes) => member.patch(`/seed-pickups/${pickup.id}`, changes);

describe('a move', () => {
    test('keeps the code, and shows the new unit, time and deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        const slot = addSlot(cooperative, {unitCode: 'NORTH', start: NEXT_DAY});

        const reply = await change(member, pickup, {slotId: slot.id});

        expect(reply.body).toMatchObject({
            code: pickup.code,
            unit: {code: 'NORTH'},
            slot: {start: NEXT_DAY},
            cancelDeadline: '2027-01-12T10:00:00-03:00',
        });
    });

    test('takes a place in the new slot and frees the old one', async () => {
        const {cooperative, member, pickup} = await withPickup();
        const slot = addSlot(cooperative, {start: NEXT_DAY});

        await change(member, pickup, {slotId: slot.id});

        expect([bookedIn(cooperative, pickup.slot), bookedIn(cooperative, slot)]).toEqual([0, 1]);
    });

    test('to a full slot keeps the old place and the old driver', async () => {
        const {cooperative, member, pickup} = await withPickup({driverName: 'João'});
        const slot = addSlot(cooperative, {start: NEXT_DAY, capacity: 1});
        await memberWithSeed(cooperative, {slot}).addPickup();

        const reply = await change(member, pickup, {slotId: slot.id, driverName: 'Pedro'});

        expect(reply.body.error).toBe('slotFull');
        expect(await member.pickup(pickup)).toEqual(pickup);
    });

    test('to a closed slot is refused', async () => {
        const {cooperative, member, pickup} = await withPickup();
        const slot = addSlot(cooperative, {start: NEXT_DAY});
        await cooperative.office.patch(`/admin/slots/${slot.id}`, {closed: true});

        const reply = await change(member, pickup, {slotId: slot.id});

        expect(reply.body.error).toBe('slotClosed');
    });

    test('is allowed at the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.cancelDeadline);

        const reply = await change(member, pickup, {slotId: addSlot(cooperative, {start: NEXT_DAY}).id});

        expect(reply.status).toBe(200);
    });

    test('is refused after the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.cancelDeadline);
        cooperative.advance(1);

        const reply = await change(member, pickup, {slotId: addSlot(cooperative, {start: NEXT_DAY}).id});

        expect([reply.status, reply.body.error]).toEqual([409, 'pastDeadline']);
    });

    test('can be sent again, even when it took the last place of a slot too near to change', async () => {
        const {cooperative, member, pickup} = await withPickup();
        const slot = addSlot(cooperative, {start: '2027-01-07T15:00:00-03:00', capacity: 1});
        await change(member, pickup, {slotId: slot.id});

        const reply = await change(member, pickup, {slotId: slot.id});

        expect(reply.body.slot).toMatchObject({id: slot.id, booked: 1});
    });
});

describe('the driver', () => {
    test('can be changed after the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.slot.end);

        const reply = await change(member, pickup, {driverName: 'Pedro', plate: 'xyz-9876'});

        expect(reply.body).toMatchObject({driverName: 'Pedro', plate: 'XYZ9876'});
    });

    test('stays when a change names only the plate', async () => {
        const {member, pickup} = await withPickup({driverName: 'João', plate: 'ABC1234'});

        const reply = await change(member, pickup, {plate: 'XYZ9876'});

        expect(reply.body).toMatchObject({driverName: 'João', plate: 'XYZ9876'});
    });

    test.each(['', null])('is cleared by %j', async empty => {
        const {member, pickup} = await withPickup({driverName: 'João', plate: 'ABC1234'});

        const reply = await change(member, pickup, {driverName: empty, plate: empty});

        expect(reply.body).toMatchObject({driverName: null, plate: null});
    });

    test('cannot be changed once the seed has left', async () => {
        const {cooperative, member, pickup} = await withPickup();
        await handOut(cooperative, pickup);

        const reply = await change(member, pickup, {driverName: 'Pedro'});

        expect([reply.status, reply.body.error]).toEqual([409, 'wrongStatus']);
    });
});

test('a cancelled pickup cannot be moved', async () => {
    const {cooperative, member, pickup} = await withPickup();
    await member.post(`/seed-pickups/${pickup.id}/cancel`);

    const reply = await change(member, pickup, {slotId: addSlot(cooperative, {start: NEXT_DAY}).id});

    expect(reply.body.error).toBe('wrongStatus');
});
