import {newPhone} from '../../../../test/app/phone';
import {phoneWithSeed, SEED_NAME} from '../../../../test/app/seeds';
import {choose, tap, type, visible} from '../../../../test/app/user';
import {addBalance, handOut} from '../../../../test/server/seeds';

const shownProducts = () =>
    visible()
        .queryAllByText(/^(Soybean|Calcário|Azevém)/)
        .map(name => name.props.children);

describe('the list', () => {
    async function openList() {
        const phone = await phoneWithSeed();
        addBalance(phone.cooperative, phone.member, {productCode: 'A', product: 'Azevém', withdrawn: 100});
        addBalance(phone.cooperative, phone.member, {productCode: 'B', product: 'Calcário', isSeed: false, unit: 't'});
        await phone.launchSignedIn();
        await tap('My balance');
    }

    test('has seeds first, and what is used up last', async () => {
        await openList();

        expect(shownProducts()).toEqual([SEED_NAME, 'Calcário', 'Azevém']);
    });

    test('is searched without regard to accents or case', async () => {
        await openList();

        await type('Search products', 'CALCARIO');

        expect(shownProducts()).toEqual(['Calcário']);
    });

    test('can show the seeds alone', async () => {
        await openList();

        await choose('Seeds');

        expect(shownProducts()).toEqual([SEED_NAME, 'Azevém']);
    });

    test('says when a search matches nothing', async () => {
        await openList();

        await type('Search products', 'tractor');

        expect(visible().getByText('No product matches')).toBeOnTheScreen();
    });

    test('says when there is no contract', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();

        await tap('My balance');

        expect(visible().getByText('No contracts yet')).toBeOnTheScreen();
    });

    test('reads in Portuguese on a phone set to it', async () => {
        const phone = await newPhone({languageTag: 'pt-BR'});
        addBalance(phone.cooperative, phone.member, {contracted: 1560});
        await phone.launchSignedIn();

        await tap('Meu saldo');

        expect(visible().getByText('1.500 sacas para agendar')).toBeOnTheScreen();
    });
});

describe('one product', () => {
    async function openProduct(phone) {
        await phone.launchSignedIn();
        await tap('My balance');
        await tap(SEED_NAME);
    }

    test('lists withdrawals that add up to the withdrawn figure', async () => {
        const phone = await phoneWithSeed();
        await handOut(phone.cooperative, await phone.addPickup({quantity: 15}));

        await openProduct(phone);

        expect(visible().getByText('75')).toBeOnTheScreen();
        expect(visible().getByText('15 bags')).toBeOnTheScreen();
        expect(visible().getByText('60 bags')).toBeOnTheScreen();
    });

    test('leads to the pass of an upcoming pickup', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup({quantity: 12});
        await openProduct(phone);

        await tap('12 bags');

        expect(visible().getByText(pickup.code)).toBeOnTheScreen();
    });

    test('starts a booking with that seed ticked, at all that is free', async () => {
        const phone = await phoneWithSeed();
        await phone.addPickup({quantity: 12});
        await openProduct(phone);

        await tap('Book pickup');

        expect(visible().getByLabelText(`Quantity of ${SEED_NAME}`)).toHaveDisplayValue('28');
    });

    test('says why there is nothing to book', async () => {
        const phone = await phoneWithSeed();
        await phone.addPickup();

        await openProduct(phone);

        expect(visible().getByText('All that remains of this seed is already booked.')).toBeOnTheScreen();
    });
});
