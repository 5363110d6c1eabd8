import {lapseMissedPickups} from '../../../../../server/features/seedPickups/lapseMissedPickups';
import {phoneAtPass, phoneWithSeed, SEED_NAME} from '../../../../../test/app/seeds';
import {choose, openFunction, pullToRefresh, tap, type, visible} from '../../../../../test/app/user';
import {addSlot, handOut, importBalance, memberWithSeed} from '../../../../../test/server/seeds';

const TOMORROW = {start: '2027-01-08T08:00:00-03:00'};
const NINE_O_CLOCK = '2027-01-12T09:00:00-03:00';

describe('cancelling', () => {
    test('ends on a pass that says who cancelled', async () => {
        await phoneAtPass();

        await tap('Cancel pickup');

        expect(visible().getByText(/You cancelled it/)).toBeOnTheScreen();
    });

    test('does nothing when the member keeps the pickup', async () => {
        const phone = await phoneAtPass();
        phone.services.dialogs.confirm.mockResolvedValue(false);

        await tap('Cancel pickup');

        expect(await phone.pickups()).toMatchObject([{status: 'booked'}]);
    });

    test('gives way to support after the deadline', async () => {
        await phoneAtPass({slot: TOMORROW});

        expect(visible().queryByText('Cancel pickup')).toBeNull();
        expect(visible().getByRole('button', {name: 'Contact support'})).toBeOnTheScreen();
    });
});

describe('changing', () => {
    test('the pass shows a new time', async () => {
        const phone = await phoneAtPass();
        addSlot(phone.cooperative, {start: NINE_O_CLOCK});

        await tap('Change time');
        await choose('09:00');
        await tap('Move to Tue 12 Jan, 09:00');

        expect(visible().getByRole('heading', {name: 'Tue 12 Jan, 09:00'})).toBeOnTheScreen();
    });

    test('a new time that has just filled says so', async () => {
        const phone = await phoneAtPass();
        const slot = addSlot(phone.cooperative, {start: NINE_O_CLOCK, capacity: 1});
        await tap('Change time');
        await choose('09:00');
        await memberWithSeed(phone.cooperative, {slot}).addPickup();

        await tap('Move to Tue 12 Jan, 09:00');

        expect(visible().getByRole('alert')).toHaveTextContent('That time has just filled up.');
    });

    test('a driver can be named even after the deadline', async () => {
        await phoneAtPass({slot: TOMORROW});

        await tap(/Change driver/);
        await choose('A driver');
        await type('Driver’s name', 'Paulo Reis');
        await type('Vehicle plate (optional)', 'bra-2e19');
        await tap('Save');

        expect(visible().getByText('Paulo Reis · BRA2E19')).toBeOnTheScreen();
    });
});

describe('getting there', () => {
    test('the driver is sent the code, time, place and load', async () => {
        const {services, pickup} = await phoneAtPass();

        await tap('Send to driver');

        expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual([
            `Seed pickup: ${pickup.code}`,
            'Tue 12 Jan, 08:00',
            'Central warehouse unit',
            'BR-277, km 350, Guarapuava',
            '',
            `${SEED_NAME} · 40 bags`,
            '',
            'Give the code at the warehouse counter.',
        ]);
    });

    test("directions lead to the unit's position", async () => {
        const {services} = await phoneAtPass();

        await tap('Directions');

        expect(services.links.openDirections.mock.lastCall[0]).toMatchObject({latitude: -25.39, longitude: -51.46});
    });

    test('a phone without a map app shows the address', async () => {
        const {services} = await phoneAtPass();
        services.links.openDirections.mockResolvedValue(false);

        await tap('Directions');

        expect(visible().getByText(/BR-277, km 350/)).toBeOnTheScreen();
    });
});

describe('a pickup that did not go as booked', () => {
    test('a short hand-out shows what was really collected', async () => {
        const {cooperative, pickup} = await phoneAtPass();
        await handOut(cooperative, pickup, 32);

        await pullToRefresh();

        expect(visible().getByText('32 of 40 bags')).toBeOnTheScreen();
    });

    test('one that staff cancelled gives their reason', async () => {
        const {cooperative, pickup} = await phoneAtPass();
        await cooperative.counter.post(`/admin/seed-pickups/${pickup.code}/cancel`, {reason: 'Closed for rain'});

        await pullToRefresh();

        expect(visible().getByText(/Closed for rain/)).toBeOnTheScreen();
    });

    test('one over the balance says what to do', async () => {
        const {cooperative, member} = await phoneAtPass();
        await importBalance(cooperative, member, {contracted: 80});

        await pullToRefresh();

        expect(visible().getByText(/Book again for less, or ask the cooperative/)).toBeOnTheScreen();
    });

    test('a missed one says that nobody came', async () => {
        const phone = await phoneWithSeed();
        await phone.addPickup();
        phone.cooperative.setTime('2027-01-14T09:00:00-03:00');
        lapseMissedPickups(phone.cooperative);
        await phone.launchSignedIn();

        await openFunction('Operational', 'Seed pickup scheduling');

        expect(visible().getByText('Nobody came to collect it')).toBeOnTheScreen();
    });
});
