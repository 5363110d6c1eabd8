import {goOnToReview, phoneWithSeed, SEED_NAME, startBooking} from '../app/seeds';
import {openFunction, tap, type, visible} from '../app/user';
import {handOut} from '../server/seeds';

describe('acceptance check 5', () => {
    test('searching Home for "seed" lists the balance and the pickup scheduling', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();

        await type('Search services', 'seed');

        expect(visible().getByText('Inputs & seeds balance')).toBeOnTheScreen();
        expect(visible().getByText('Seed pickup scheduling')).toBeOnTheScreen();
    });

    test('tapping a result opens its screen', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await type('Search services', 'seed');

        await tap('Inputs & seeds balance');

        expect(visible().getByText('40 bags free to book')).toBeOnTheScreen();
    });
});

describe('acceptance check 6', () => {
    test('with 40 bags remaining, booking 41 is rejected', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();

        await type(`Quantity of ${SEED_NAME}`, '41');

        expect(visible().getByRole('alert')).toHaveTextContent('You have only 40 bags free to book');
        expect(visible().getByRole('button', {name: 'Choose a time'})).toBeDisabled();
    });

    test('after booking 40 and collecting them, 0 remain', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();
        await goOnToReview();
        await tap('Confirm pickup');
        const [pickup] = await phone.pickups();
        await handOut(phone.cooperative, pickup).expect(200);

        await openFunction('Operational', 'Inputs & seeds balance');

        expect(visible().getByText('0 bags')).toBeOnTheScreen();
    });
});
