import {DAY} from '../../../domain/dates';
import {handOut, withPickup} from '../../../test/server/seeds';
import {lapseMissedPickups} from './lapseMissedPickups';

describe('24 hours after its slot ended', () => {
    function lapseAfter(cooperative, pickup, wait) {
        cooperative.setTime(pickup.slot.end);
        cooperative.advance(wait);
        lapseMissedPickups(cooperative);
    }

    test('an open pickup is cancelled as missed, and its place is freed', async () => {
        const {cooperative, member, pickup} = await withPickup();

        lapseAfter(cooperative, pickup, DAY);

        expect(await member.pickup(pickup)).toMatchObject({
            status: 'cancelled',
            cancelledBy: 'clock',
            cancelReason: 'missed',
            slot: {booked: 0},
        });
    });

    test('is the earliest that it lapses', async () => {
        const {cooperative, member, pickup} = await withPickup();

        lapseAfter(cooperative, pickup, DAY - 1);

        expect((await member.pickup(pickup)).status).toBe('booked');
    });

    test('the member is told once, however often the check runs', async () => {
        const {cooperative, member, pickup} = await withPickup();

        lapseAfter(cooperative, pickup, DAY);
        lapseAfter(cooperative, pickup, 2 * DAY);

        expect(await member.notifications()).toMatchObject([
            {title: 'Pickup missed', link: `seed-pickups/${pickup.id}`},
        ]);
    });

    test('a collected pickup stays done', async () => {
        const {cooperative, member, pickup} = await withPickup();
        await handOut(cooperative, pickup);

        lapseAfter(cooperative, pickup, DAY);

        expect((await member.pickup(pickup)).status).toBe('done');
    });
});
