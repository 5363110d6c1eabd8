import {addBalance, addSlot, SOY} from '../server/seeds';
import {newPhone} from './phone';
import {choose, tap} from './user';

export const SEED_NAME = 'Soybean TX 6410';

/** A phone whose member has 40 bags of one seed left, and a slot on Tue 12 Jan at 08:00 to book them in. */
export async function phoneWithSeed({slot: slotDetails = {}, ...options} = {}) {
    const phone = await newPhone(options);
    addBalance(phone.cooperative, phone.member);
    const slot = addSlot(phone.cooperative, slotDetails);

    return {
        ...phone,
        slot,
        /** Books behind the app's back. */
        async addPickup({quantity = 40, ...details} = {}) {
            const booking = {slotId: slot.id, items: [{productCode: SOY, quantity}], ...details};
            return (await phone.member.post('/seed-pickups', booking).expect(201)).body;
        },
        pickups: async () => (await phone.member.get('/seed-pickups')).body.items,
    };
}

/** The same phone, showing the pass of a pickup. */
export async function phoneAtPass({pickup: booking = {}, ...options} = {}) {
    const phone = await phoneWithSeed(options);
    const pickup = await phone.addPickup(booking);
    await phone.launchSignedIn();
    await tap('Next seed pickup');
    return {...phone, pickup};
}

/** From Home to the first step, with the seed ticked. */
export async function startBooking(seed = SEED_NAME) {
    await tap('Book pickup');
    await tap(seed, {role: 'checkbox'});
}

/** From the first step to the last. */
export async function goOnToReview(time = '08:00') {
    await tap('Choose a time');
    await choose(time);
    await tap('Review');
}
