import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addSlot, addUnit, UNIT_CODE, withPickup} from '../../../test/server/seeds';

const place = {name: 'Sorriso', address: 'BR-163, km 745', latitude: -12.54, longitude: -55.72, receivesGrain: false};
const details = {...place, timeZone: 'America/Cuiaba'};

test('members see a unit that staff add', async () => {
    const cooperative = newCooperative();
    await cooperative.office.put('/admin/units/SORRISO', details).expect(200);

    const reply = await addMember(cooperative).get('/units');

    expect(reply.body.items).toEqual([{code: 'SORRISO', ...place, hasSlots: false}]);
});

test('putting a unit again changes it', async () => {
    const cooperative = newCooperative();
    addUnit(cooperative, {code: 'SORRISO'});

    await cooperative.office.put('/admin/units/SORRISO', details);

    expect((await cooperative.office.get('/admin/units')).body.items).toMatchObject([details]);
});

test.each([
    ['timeZone', 'Brasília', 'unknownTimeZone'],
    ['latitude', 91, 'tooLarge'],
    ['name', ' ', 'required'],
])('a %s of %j is refused as %s', async (field, value, code) => {
    const reply = await newCooperative().office.put('/admin/units/SORRISO', {...details, [field]: value});

    expect(reply.body.fields).toEqual({[field]: code});
});

test("after a change of time zone, a pass keeps its moment and shows it in the unit's new time", async () => {
    const {cooperative, member, pickup} = await withPickup();

    await cooperative.office.put(`/admin/units/${UNIT_CODE}`, details);

    expect(await member.pickup(pickup)).toMatchObject({
        slot: {start: '2027-01-12T07:00:00-04:00', end: '2027-01-12T08:00:00-04:00'},
        cancelDeadline: '2027-01-11T07:00:00-04:00',
    });
});

test('a unit has slots only when some are on offer', async () => {
    const cooperative = newCooperative();
    addSlot(cooperative, {unitCode: 'OPEN'});
    addSlot(cooperative, {unitCode: 'PAST', start: '2027-01-06T08:00:00-03:00'});
    addSlot(cooperative, {unitCode: 'FAR', start: '2027-03-01T08:00:00-03:00'});
    await cooperative.office.patch(`/admin/slots/${addSlot(cooperative, {unitCode: 'CLOSED'}).id}`, {closed: true});

    const reply = await addMember(cooperative).get('/units');

    expect(reply.body.items.filter(unit => unit.hasSlots)).toMatchObject([{code: 'OPEN'}]);
});
