import {bookedIn, handOut, memberWithSeed, withPickup} from '../../../test/server/seeds';
import {pickupCancelling} from './cancelling';

const cancel = (member, pickup) => member.post(`/seed-pickups/${pickup.id}/cancel`);

describe('cancelling by the member', () => {
    test('records who cancelled and why', async () => {
        const {member, pickup} = await withPickup();

        const reply = await cancel(member, pickup);

        expect(reply.body).toMatchObject({status: 'cancelled', cancelledBy: 'member', cancelReason: 'memberRequest'});
    });

    test('frees the bags', async () => {
        const {member, pickup} = await withPickup();

        await cancel(member, pickup);

        expect(await member.balance()).toMatchObject({booked: 0, freeToBook: 40});
    });

    test('twice frees one place', async () => {
        const {cooperative, member, pickup} = await withPickup();
        await memberWithSeed(cooperative, {slot: pickup.slot}).addPickup();

        const replies = await Promise.all([cancel(member, pickup), cancel(member, pickup)]);

        expect(replies.map(reply => reply.status)).toEqual([200, 200]);
        expect(bookedIn(cooperative, pickup.slot)).toBe(1);
    });

    test('is allowed at the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.cancelDeadline);

        expect((await cancel(member, pickup)).status).toBe(200);
    });

    test('is refused after the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.cancelDeadline);
        cooperative.advance(1);

        const reply = await cancel(member, pickup);

        expect([reply.status, reply.body.error]).toEqual([409, 'pastDeadline']);
    });

    test('in time can be sent again after the deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        await cancel(member, pickup);
        cooperative.setTime(pickup.slot.start);

        expect((await cancel(member, pickup)).status).toBe(200);
    });

    test('is refused once the seed has left', async () => {
        const {cooperative, member, pickup} = await withPickup();
        await handOut(cooperative, pickup);

        expect((await cancel(member, pickup)).body.error).toBe('wrongStatus');
    });
});

describe("cancelling all of a deactivated member's pickups", () => {
    test('has no deadline', async () => {
        const {cooperative, member, pickup} = await withPickup();
        cooperative.setTime(pickup.slot.start);

        pickupCancelling(cooperative).cancelAllOf(member.id);

        expect((await member.pickup(pickup)).status).toBe('cancelled');
    });

    test('gives the reason', async () => {
        const {cooperative, member, pickup} = await withPickup();

        pickupCancelling(cooperative).cancelAllOf(member.id);

        expect(await member.pickup(pickup)).toMatchObject({
            cancelledBy: 'staff',
            cancelReason: 'Your membership was deactivated.',
        });
    });

    test("leaves collected pickups and other members' alone", async () => {
        const {cooperative, member, pickup} = await withPickup();
        await handOut(cooperative, pickup);
        await memberWithSeed(cooperative, {slot: pickup.slot}).addPickup();

        pickupCancelling(cooperative).cancelAllOf(member.id);

        expect(bookedIn(cooperative, pickup.slot)).toBe(2);
    });
});
