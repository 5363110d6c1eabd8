import {newCooperative} from '../../../test/server/cooperative';
import {addSlot, addUnit, memberWithSeed, UNIT_CODE, withPickup} from '../../../test/server/seeds';

const SLOTS = `/admin/units/${UNIT_CODE}/slots`;
const WEEK = {from: '2027-01-11', to: '2027-01-17'};
const PLAN = {...WEEK, weekdays: [1, 2], times: ['08:00'], minutes: 30, capacity: 4};

const slotsOfTheWeek = async cooperative => (await cooperative.office.get(SLOTS).query(WEEK)).body.items;

describe('a plan', () => {
    test("makes a slot for each time on each of its weekdays, in the unit's time, both dates included", async () => {
        const cooperative = newCooperative();
        addUnit(cooperative, {timeZone: 'America/Cuiaba'});

        const reply = await cooperative.office.post(SLOTS, {...PLAN, weekdays: [1, 7], times: ['23:45', '08:00']});

        expect([reply.status, reply.body]).toEqual([200, {created: 4}]);
        expect(await slotsOfTheWeek(cooperative)).toMatchObject([
            {start: '2027-01-11T08:00:00-04:00', end: '2027-01-11T08:30:00-04:00', capacity: 4, booked: 0},
            {start: '2027-01-11T23:45:00-04:00', end: '2027-01-12T00:15:00-04:00'},
            {start: '2027-01-17T08:00:00-04:00'},
            {start: '2027-01-17T23:45:00-04:00'},
        ]);
    });

    test('keeps the time of day across a change to daylight saving', async () => {
        const cooperative = newCooperative();
        addUnit(cooperative, {timeZone: 'America/New_York'});
        const weekend = {from: '2027-03-13', to: '2027-03-14'};

        await cooperative.office.post(SLOTS, {...PLAN, ...weekend, weekdays: [6, 7]});

        expect((await cooperative.office.get(SLOTS).query(weekend)).body.items).toMatchObject([
            {start: '2027-03-13T08:00:00-05:00'},
            {start: '2027-03-14T08:00:00-04:00'},
        ]);
    });

    test('leaves a slot that exists as it is', async () => {
        const cooperative = newCooperative();
        const tuesday = addSlot(cooperative, {start: '2027-01-12T08:00:00-03:00', capacity: 9});
        await cooperative.office.patch(`/admin/slots/${tuesday.id}`, {closed: true});

        const reply = await cooperative.office.post(SLOTS, PLAN);

        expect(reply.body).toEqual({created: 1});
        expect(await slotsOfTheWeek(cooperative)).toContainEqual({...tuesday, closed: true});
    });

    test.each([
        [{to: '2027-01-10'}, {to: 'beforeFrom'}],
        [{to: '2072-01-17'}, {to: 'rangeTooLong'}],
        [{from: '2027-02-30'}, {from: 'invalid'}],
        [{weekdays: []}, {weekdays: 'required'}],
        [{weekdays: [0]}, {'weekdays.0': 'tooSmall'}],
        [{times: ['24:00']}, {'times.0': 'invalid'}],
        [{minutes: 0}, {minutes: 'tooSmall'}],
        [{capacity: 2.5}, {capacity: 'invalid'}],
    ])('with %j is refused', async (fault, fields) => {
        const cooperative = newCooperative();
        addUnit(cooperative);

        const reply = await cooperative.office.post(SLOTS, {...PLAN, ...fault});

        expect(reply.body.fields).toEqual(fields);
    });

    test('for too many slots at once is refused', async () => {
        const cooperative = newCooperative();
        addUnit(cooperative);
        const times = Array.from({length: 50}, (_, index) => `08:${index + 10}`);

        const reply = await cooperative.office.post(SLOTS, {
            ...PLAN,
            to: '2027-12-31',
            weekdays: [1, 2, 3, 4, 5],
            times,
        });

        expect(reply.body.fields).toEqual({to: 'tooManySlots'});
    });

    test('for an unknown unit is not found', async () => {
        expect((await newCooperative().office.post(SLOTS, PLAN)).status).toBe(404);
    });
});

describe('changing a slot', () => {
    const change = (cooperative, slot, changes) => cooperative.office.patch(`/admin/slots/${slot.id}`, changes);

    test('can lower its capacity to what is booked', async () => {
        const {cooperative, pickup} = await withPickup();

        const reply = await change(cooperative, pickup.slot, {capacity: 1});

        expect(reply.body).toMatchObject({capacity: 1, booked: 1, closed: false});
        expect(await slotsOfTheWeek(cooperative)).toEqual([reply.body]);
    });

    test('cannot lower its capacity below what is booked', async () => {
        const {cooperative, pickup} = await withPickup();
        await memberWithSeed(cooperative, {slot: pickup.slot}).addPickup();

        const reply = await change(cooperative, pickup.slot, {capacity: 1});

        expect(reply.body.fields).toEqual({capacity: 'belowBooked'});
    });

    test('to closed stops new bookings', async () => {
        const {cooperative, member} = await withPickup({quantity: 1});

        await change(cooperative, member.slot, {closed: true});

        expect((await member.book({quantity: 1})).body.error).toBe('slotClosed');
    });

    test('to closed keeps the bookings made', async () => {
        const {cooperative, member, pickup} = await withPickup();

        await change(cooperative, pickup.slot, {closed: true}).expect(200);

        expect(await member.pickup(pickup)).toEqual(pickup);
    });

    test('back to open lets members book again', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        await change(cooperative, member.slot, {closed: true});

        await change(cooperative, member.slot, {closed: false});

        expect((await member.book()).status).toBe(201);
    });
});
