import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addSlot, memberWithSeed, UNIT_CODE} from '../../../test/server/seeds';

test('the slots on offer have not started and are within 30 days, soonest first', async () => {
    const cooperative = newCooperative({now: '2027-01-07T09:00:00-03:00'});
    for (const time of ['02-06T09:01', '02-06T09:00', '01-07T09:01', '01-07T09:00']) {
        addSlot(cooperative, {start: `2027-${time}:00-03:00`});
    }

    const reply = await addMember(cooperative).get('/slots');

    expect(reply.body.items.map(slot => slot.start)).toEqual([
        '2027-01-07T09:01:00-03:00',
        '2027-02-06T09:00:00-03:00',
    ]);
});

test('a full slot is listed', async () => {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative, {slot: addSlot(cooperative, {capacity: 1})});
    await member.addPickup();

    const reply = await member.get('/slots');

    expect(reply.body.items).toEqual([
        {
            id: member.slot.id,
            unitCode: UNIT_CODE,
            start: '2027-01-12T08:00:00-03:00',
            end: '2027-01-12T09:00:00-03:00',
            capacity: 1,
            booked: 1,
        },
    ]);
});

test('a closed slot is not listed', async () => {
    const cooperative = newCooperative();
    await cooperative.office.patch(`/admin/slots/${addSlot(cooperative).id}`, {closed: true});

    const reply = await addMember(cooperative).get('/slots');

    expect(reply.body.items).toEqual([]);
});

test('the list can be narrowed to one unit', async () => {
    const cooperative = newCooperative();
    addSlot(cooperative, {unitCode: 'NORTH'});
    addSlot(cooperative, {unitCode: 'SOUTH'});

    const reply = await addMember(cooperative).get('/slots?unitCode=SOUTH');

    expect(reply.body.items).toMatchObject([{unitCode: 'SOUTH'}]);
});
