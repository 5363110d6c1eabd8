import {newPhone} from '../../../../../test/app/phone';
import {goOnToReview, phoneWithSeed, SEED_NAME, startBooking} from '../../../../../test/app/seeds';
import {choose, goBack, tap, type, visible} from '../../../../../test/app/user';
import {addBalance, addSlot, addUnit, handOut, memberWithSeed} from '../../../../../test/server/seeds';

const QUANTITY = `Quantity of ${SEED_NAME}`;

test('from Home, booking all of one seed takes six taps and no typing', async () => {
    const phone = await phoneWithSeed();
    await phone.launchSignedIn();

    await tap('Book pickup');
    await tap(SEED_NAME, {role: 'checkbox'});
    await tap('Choose a time');
    await choose('08:00');
    await tap('Review');
    await tap('Confirm pickup');

    const [pickup] = await phone.pickups();
    expect(pickup.items).toMatchObject([{quantity: 40}]);
    expect(visible().getByText(pickup.code)).toBeOnTheScreen();
});

describe('choosing seeds', () => {
    test('only seeds that share a unit are added up', async () => {
        const phone = await phoneWithSeed();
        addBalance(phone.cooperative, phone.member, {productCode: 'CORN', product: 'Corn', contracted: 72});
        addBalance(phone.cooperative, phone.member, {
            productCode: 'WHEAT',
            product: 'Wheat',
            unit: 't',
            contracted: 60.5,
        });
        await phone.launchSignedIn();
        await startBooking();

        await tap('Corn', {role: 'checkbox'});
        await tap('Wheat', {role: 'checkbox'});

        expect(visible().getByText('52 bags + 0.5 t')).toBeOnTheScreen();
    });

    test.each([
        ['0', 'Enter more than zero'],
        ['', 'Enter more than zero'],
        ['2,5', 'Enter a whole number'],
    ])('a quantity of "%s" bags is refused beside the field', async (typed, message) => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();

        await type(QUANTITY, typed);

        expect(visible().getByRole('alert')).toHaveTextContent(message);
    });

    test('the minus button takes one off', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();

        await tap(`Less ${SEED_NAME}`);

        expect(visible().getByLabelText(QUANTITY)).toHaveDisplayValue('39');
    });

    test('Cancel keeps the form when the member thinks better of it', async () => {
        const phone = await phoneWithSeed();
        phone.services.dialogs.confirm.mockResolvedValue(false);
        await phone.launchSignedIn();
        await startBooking();

        await tap('Cancel');

        expect(visible().getByLabelText(QUANTITY)).toHaveDisplayValue('40');
    });
});

describe('choosing a time', () => {
    test('the unit of the last collection is already chosen', async () => {
        const phone = await phoneWithSeed();
        addUnit(phone.cooperative, {code: 'WEST', name: 'West'});
        const slot = addSlot(phone.cooperative, {unitCode: 'WEST'});
        await handOut(phone.cooperative, await phone.addPickup({quantity: 5, slotId: slot.id}));
        await phone.launchSignedIn();
        await startBooking();

        await tap('Choose a time');

        expect(visible().getByText('West unit')).toBeOnTheScreen();
    });

    test('the first day with room is already chosen', async () => {
        const phone = await phoneWithSeed();
        const slot = addSlot(phone.cooperative, {start: '2027-01-11T08:00:00-03:00', capacity: 1});
        await memberWithSeed(phone.cooperative, {slot}).addPickup();
        await phone.launchSignedIn();
        await startBooking();

        await tap('Choose a time');

        expect(visible().getByRole('radio', {name: /Tue 12 Jan/})).toBeChecked();
    });

    test("times read in the unit's zone, not the phone's", async () => {
        const phone = await newPhone();
        addBalance(phone.cooperative, phone.member);
        addUnit(phone.cooperative, {timeZone: 'America/Cuiaba'});
        addSlot(phone.cooperative, {start: '2027-01-12T23:30:00-04:00'});
        await phone.launchSignedIn();
        await startBooking();

        await goOnToReview('23:30');

        expect(visible().getByText('Tue 12 Jan, 23:30')).toBeOnTheScreen();
    });

    test('a slot too near to cancel says so', async () => {
        const phone = await phoneWithSeed({slot: {start: '2027-01-08T08:00:00-03:00'}});
        await phone.launchSignedIn();
        await startBooking();

        await goOnToReview();

        expect(visible().getByText(/cannot be changed or cancelled/)).toBeOnTheScreen();
    });

    test('the times are fetched during the first step, so the second asks for nothing', async () => {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();
        phone.server.requests.length = 0;

        await tap('Choose a time');

        expect(phone.server.requests).toEqual([]);
    });
});

describe('the review', () => {
    async function phoneAtReview() {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();
        await type(QUANTITY, '10');
        await goOnToReview();
        return phone;
    }

    test('shows the deadline before confirming', async () => {
        await phoneAtReview();

        expect(visible().getByText('You can change or cancel until Mon 11 Jan, 08:00.')).toBeOnTheScreen();
    });

    test('keeps the typed driver through a step back', async () => {
        await phoneAtReview();
        await choose('A driver');
        await type('Driver’s name', 'Paulo Reis');

        await goBack();
        await tap('Review');

        expect(visible().getByLabelText('Driver’s name')).toHaveDisplayValue('Paulo Reis');
    });

    test('sends no driver once the member chooses to collect after all', async () => {
        const phone = await phoneAtReview();
        await choose('A driver');
        await type('Driver’s name', 'Paulo Reis');

        await choose('I will');
        await tap('Confirm pickup');

        expect(await phone.pickups()).toMatchObject([{driverName: null}]);
    });

    test('books once on a double tap', async () => {
        const phone = await phoneAtReview();

        await tap('Confirm pickup', {times: 2});

        expect(await phone.pickups()).toHaveLength(1);
    });
});

describe('a dead end explains itself', () => {
    test('no contract', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();

        await tap('Book pickup');

        expect(visible().getByText('No seed contract')).toBeOnTheScreen();
    });

    test('everything already booked', async () => {
        const phone = await phoneWithSeed();
        await phone.addPickup();
        await phone.launchSignedIn();

        await tap('Book pickup');

        expect(visible().getByText('All your seed is booked')).toBeOnTheScreen();
    });

    test('no open slots', async () => {
        const phone = await newPhone();
        addBalance(phone.cooperative, phone.member);
        await phone.launchSignedIn();
        await startBooking();

        await tap('Choose a time');

        expect(visible().getByText('No open times')).toBeOnTheScreen();
    });
});
