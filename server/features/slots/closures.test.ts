import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addSlot, handOut, memberWithSeed, UNIT_CODE, withPickup} from '../../../test/server/seeds';

const MORNING = {from: '2027-01-12T08:00:00-03:00', to: '2027-01-12T12:00:00-03:00', reason: 'Estrada alagada'};

const close = (cooperative, closure = MORNING) =>
    cooperative.office.post(`/admin/units/${UNIT_CODE}/closures`, closure);

test("a closure takes the unit's slots that start from its beginning until before its end", async () => {
    const cooperative = newCooperative();
    for (const time of ['07:30', '08:00', '11:30', '12:00']) {
        addSlot(cooperative, {start: `2027-01-12T${time}:00-03:00`});
    }
    addSlot(cooperative, {unitCode: 'NORTH', start: MORNING.from});

    const reply = await close(cooperative);

    expect(reply.body).toEqual({closedSlots: 2, cancelledPickups: 0});
    expect((await addMember(cooperative).get('/slots')).body.items).toMatchObject([
        {start: '2027-01-12T07:30:00-03:00'},
        {unitCode: 'NORTH'},
        {start: '2027-01-12T12:00:00-03:00'},
    ]);
});

test('a closure cancels open pickups with its reason, and frees their places', async () => {
    const {cooperative, member, pickup} = await withPickup();

    const reply = await close(cooperative);

    expect(reply.body).toEqual({closedSlots: 1, cancelledPickups: 1});
    expect(await member.pickup(pickup)).toMatchObject({
        status: 'cancelled',
        cancelledBy: 'staff',
        cancelReason: 'Estrada alagada',
        slot: {booked: 0},
    });
});

test('each member is told in their own language', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative, {language: 'pt'});
    const pickup = await member.addPickup();

    await close(cooperative);

    expect(await member.notifications()).toMatchObject([
        {
            title: 'Retirada cancelada',
            body: expect.stringContaining('Motivo: Estrada alagada'),
            link: `seed-pickups/${pickup.id}`,
        },
    ]);
});

test('a closure also cancels the pickups of a slot that was already closed to new bookings', async () => {
    const {cooperative, pickup} = await withPickup();
    await cooperative.office.patch(`/admin/slots/${pickup.slot.id}`, {closed: true});

    expect((await close(cooperative)).body).toEqual({closedSlots: 0, cancelledPickups: 1});
});

test('a closure leaves a collected pickup alone', async () => {
    const {cooperative, pickup} = await withPickup();
    await handOut(cooperative, pickup);

    expect((await close(cooperative)).body.cancelledPickups).toBe(0);
});

test('repeating a closure changes nothing', async () => {
    const {cooperative} = await withPickup();
    await close(cooperative);

    expect((await close(cooperative)).body).toEqual({closedSlots: 0, cancelledPickups: 0});
});

test('a closure that ends before it begins is refused', async () => {
    const {cooperative} = await withPickup();

    const reply = await close(cooperative, {...MORNING, from: MORNING.to, to: MORNING.from});

    expect(reply.body.fields).toEqual({to: 'beforeFrom'});
});

test('a closure of an unknown unit is not found', async () => {
    expect((await close(newCooperative())).status).toBe(404);
});
