import {newPhone} from '../../../test/app/phone';
import {goOnToReview, phoneWithSeed, SEED_NAME, startBooking} from '../../../test/app/seeds';
import {allowTimeToSkip, skipTime} from '../../../test/app/timers';
import {openFunction, openTab, signInAs, tap, visible} from '../../../test/app/user';
import {addAccount} from '../../../test/server/accounts';
import {importBalance} from '../../../test/server/seeds';

const NEVER_ANSWERS = {kind: 'slow', milliseconds: 600_000};

describe('a cold start with no signal', () => {
    async function coldStartOffline(phone) {
        await phone.launchSignedIn();
        await phone.setOnline(false);
        await phone.launch();
    }

    test('opens a balance that the member never looked at, with its time', async () => {
        await coldStartOffline(await phoneWithSeed());

        await tap('My balance');

        expect(visible().getByText('40 bags free to book')).toBeOnTheScreen();
        expect(visible().getByText(/^No connection · as of .*\d\d:\d\d$/)).toBeOnTheScreen();
    });

    test('opens the pass', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await coldStartOffline(phone);

        await tap('Next seed pickup');

        expect(visible().getByText(pickup.code)).toBeOnTheScreen();
    });

    test('says so for a list with nothing saved', async () => {
        await coldStartOffline(await newPhone());

        await openFunction('My Area', 'Notifications');

        expect(visible().getByText('Nothing saved on this phone')).toBeOnTheScreen();
    });

    test('refreshes when the signal returns', async () => {
        const phone = await phoneWithSeed();
        await coldStartOffline(phone);
        await tap('My balance');
        await importBalance(phone.cooperative, phone.member, {contracted: 110});

        await phone.setOnline(true);

        expect(await visible().findByText('50 bags free to book')).toBeOnTheScreen();
    });
});

test('a pass is saved even if the signal goes the moment that it is booked', async () => {
    const phone = await phoneWithSeed();
    await phone.launchSignedIn();
    await startBooking();
    await goOnToReview();
    phone.server.setFaultAfter('POST /seed-pickups', {kind: 'unreachable'});
    await tap('Confirm pickup');

    await phone.launch();
    await tap('Next seed pickup');

    const [pickup] = await phone.pickups();
    expect(visible().getByText(pickup.code)).toBeOnTheScreen();
});

test('saved data shows while the server has yet to answer', async () => {
    const phone = await phoneWithSeed();
    await phone.launchSignedIn();
    phone.server.setFault(NEVER_ANSWERS);
    await phone.launch({settled: false});

    await tap('My balance', {settled: false});

    expect(visible().getByText('40 bags free to book')).toBeOnTheScreen();
});

test('when a refresh fails, the saved data stays with its time and Retry', async () => {
    const phone = await phoneWithSeed();
    await phone.launchSignedIn();
    phone.server.setFault({kind: 'down'});
    await phone.launch();

    await tap('My balance');

    expect(visible().getByText('40 bags free to book')).toBeOnTheScreen();
    expect(visible().getByText(/^Not updated · as of/)).toBeOnTheScreen();
    expect(visible().getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
    const phone = await newPhone();
    await phone.launchSignedIn();
    phone.server.setFault({kind: 'down'});
    await openFunction('My Area', 'Notifications');
    phone.server.setFault(null);

    await tap('Retry');

    expect(visible().getByText('No notifications yet')).toBeOnTheScreen();
});

test('a call with no answer gives up after 15 seconds, and offers Retry', async () => {
    const phone = await newPhone();
    await phone.launchSignedIn();
    await openTab('My Area');
    phone.server.setFault(NEVER_ANSWERS);
    allowTimeToSkip();
    await tap('Support channels', {settled: false});

    await skipTime(15_000);

    expect(visible().getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

describe('after signing out', () => {
    async function signedOutPhone() {
        const phone = await phoneWithSeed();
        await phone.addPickup();
        await phone.launchSignedIn();
        await openFunction('My Area', 'Sign out');
        return phone;
    }

    test('the phone stores nothing of the member', async () => {
        const {storage, keychain, reminders} = await signedOutPhone();

        expect([...storage.keys(), ...keychain.keys(), ...reminders.keys()]).toEqual(['onboardingDone']);
    });

    test('the next member sees nothing of the first, even before their own data has come', async () => {
        const phone = await signedOutPhone();
        phone.server.setFaultAfter('POST /auth/2fa', {kind: 'down'});

        await signInAs(phone.cooperative, addAccount(phone.cooperative, {name: 'Otto Kruger'}));

        expect(visible().getByText('Otto Kruger')).toBeOnTheScreen();
        expect(visible().queryByText(SEED_NAME)).toBeNull();
    });
});

test('lists left behind by another member are never shown', async () => {
    const phone = await phoneWithSeed();
    await phone.launchSignedIn();
    phone.server.setFault({kind: 'down'});
    await phone.launchSignedIn(addAccount(phone.cooperative));

    await tap('My balance');

    expect(visible().getByText('We could not load this')).toBeOnTheScreen();
});

test('unreadable saved lists do not stop the launch', async () => {
    const phone = await phoneWithSeed();
    phone.storage.set('savedLists', '{"memberId": "cut off');

    await phone.launchSignedIn();

    expect(visible().getByText('Helena Kruger')).toBeOnTheScreen();
});
