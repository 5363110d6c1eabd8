import {addAccount, logIn} from '../test/server/accounts';
import {newCooperative} from '../test/server/cooperative';
import {cooperativeWithAsker} from '../test/server/requests';
import {addSlot, importBalance, memberWithSeed, withPickup} from '../test/server/seeds';

const ANNOUNCEMENT = {title: 'General assembly', body: 'On 20 February.'};

describe('null in an optional field reads as left out', () => {
    test('at sign-in', async () => {
        const cooperative = newCooperative();

        const reply = await logIn(cooperative, addAccount(cooperative), {deviceToken: null});

        expect(reply.body).toMatchObject({enrolled: true});
    });

    test('in a fund request', async () => {
        const {member} = cooperativeWithAsker();

        const reply = await member.askForFunds({holderId: null});

        expect(reply.status).toBe(201);
    });

    test('in a change of a pickup', async () => {
        const {member, pickup} = await withPickup();

        const reply = await member.patch(`/seed-pickups/${pickup.id}`, {slotId: null, driverName: 'Paulo Reis'});

        expect(reply.body).toMatchObject({slot: {id: pickup.slot.id}, driverName: 'Paulo Reis'});
    });

    test.each([
        {registrations: null, everyone: true},
        {registrations: ['1001'], everyone: null},
    ])('in an announcement to %j', async audience => {
        const {cooperative} = cooperativeWithAsker();

        const reply = await cooperative.office.post('/admin/notifications', {...ANNOUNCEMENT, ...audience});

        expect(reply.body).toEqual({sent: 1});
    });
});

test('an instant may leave out its seconds', async () => {
    const cooperative = newCooperative();

    const reply = await importBalance(cooperative, memberWithSeed(cooperative), {}, {asOf: '2027-01-06T09:00-03:00'});

    expect(reply.status).toBe(200);
});

describe('a slip that would otherwise do nothing is refused', () => {
    test('a misspelt change of a slot', async () => {
        const cooperative = newCooperative();

        const reply = await cooperative.office.patch(`/admin/slots/${addSlot(cooperative).id}`, {close: true});

        expect(reply.status).toBe(422);
    });

    test('a link to a function that the app does not have', async () => {
        const {office} = newCooperative();

        const reply = await office.post('/admin/notifications', {...ANNOUNCEMENT, everyone: true, link: 'calender'});

        expect(reply.body.fields).toEqual({link: 'invalidLink'});
    });
});
