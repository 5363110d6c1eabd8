import {DAY, MINUTE} from '../../../domain/dates';
import {pressBackButton} from '../../../test/app/backButton';
import {newPhone} from '../../../test/app/phone';
import {goOnToReview, phoneWithSeed, startBooking} from '../../../test/app/seeds';
import {choose, enterCode, openFunction, pullToRefresh, tap, type, visible} from '../../../test/app/user';
import {nextCodeOf, refresh, WRONG_CODE} from '../../../test/server/accounts';

const refreshesOf = phone => phone.server.requests.filter(request => request === 'POST /auth/refresh');

describe('tokens', () => {
    test('all the calls of a launch share one refresh', async () => {
        const phone = await newPhone();

        await phone.launchSignedIn();

        expect(refreshesOf(phone)).toHaveLength(1);
    });

    test('one that is about to expire is refreshed before the call', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();
        phone.cooperative.advance(9.5 * MINUTE);
        phone.server.requests.length = 0;

        await tap('My balance');

        expect(phone.server.requests).toEqual(['POST /auth/refresh', 'GET /balances']);
    });

    test.each([DAY, -DAY])('a phone whose clock is off by %d ms refreshes only when it has to', async clockError => {
        const phone = await newPhone({clockError});
        await phone.launchSignedIn();
        await tap('My balance');

        phone.cooperative.advance(11 * MINUTE);
        await pullToRefresh();

        expect(refreshesOf(phone)).toHaveLength(2);
    });

    test('the keychain holds the refresh token and the member, and no access token', async () => {
        const phone = await newPhone();

        await phone.launchSignedIn();

        expect(JSON.parse(phone.keychain.get('session'))).toEqual({
            refreshToken: expect.any(String),
            member: {id: phone.member.id, name: 'Helena Kruger'},
        });
    });

    test('a name that the cooperative has changed reaches Home with the next token', async () => {
        const phone = await newPhone();

        await phone.launchSignedIn({...phone.member, name: 'Her Former Name'});

        expect(visible().getByRole('heading', {name: 'Helena Kruger'})).toBeOnTheScreen();
    });

    test('crash reports are tagged with the member id', async () => {
        const phone = await newPhone();

        await phone.launchSignedIn();

        expect(phone.services.crashReports.setMemberId.mock.calls).toEqual([[phone.member.id]]);
    });
});

describe('the end of a session', () => {
    test('a 401 leads back to Sign-in, which says why', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();
        phone.server.setFault({kind: 'signedOut'});

        await tap('My balance');

        expect(visible().getByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
    });

    test.each(['unreachable', 'down', 'lostReply'])('a refresh that meets "%s" signs nobody out', async kind => {
        const phone = await phoneWithSeed();
        phone.server.setFault({kind});
        await phone.launchSignedIn();
        phone.server.setFault(null);

        await tap('My balance');

        expect(visible().getByText('40 bags free to book')).toBeOnTheScreen();
    });

    test('signing out ends the session on the server too', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();
        const session = JSON.parse(phone.keychain.get('session'));

        await openFunction('My Area', 'Sign out');

        expect((await refresh(phone.cooperative, session)).status).toBe(401);
    });

    test('signing out asks first', async () => {
        const phone = await newPhone();
        phone.services.dialogs.confirm.mockResolvedValue(false);
        await phone.launchSignedIn();

        await openFunction('My Area', 'Sign out');

        expect(phone.keychain.has('session')).toBe(true);
    });

    test('a new install drops the session that an earlier one left in the keychain', async () => {
        const phone = await newPhone();
        await phone.launchSignedIn();
        phone.storage.clear();

        await phone.launch();

        expect(phone.keychain.has('session')).toBe(false);
    });
});

describe('after 15 idle minutes', () => {
    async function phoneThatConfirmedTooLate() {
        const phone = await phoneWithSeed();
        await phone.launchSignedIn();
        await startBooking();
        await goOnToReview();
        await choose('A driver');
        await type('Driver’s name', 'Paulo Reis');
        phone.cooperative.advance(16 * MINUTE);
        await tap('Confirm pickup');
        return phone;
    }

    test("Android's back button does not skip the prompt", async () => {
        await phoneThatConfirmedTooLate();

        await pressBackButton();

        expect(visible().getByLabelText('6-digit code')).toBeOnTheScreen();
    });

    test('the code finishes what the member was doing, with what they had typed', async () => {
        const phone = await phoneThatConfirmedTooLate();

        await enterCode(nextCodeOf(phone.cooperative, phone.member));

        expect(visible().getByRole('button', {name: /Collected by: Paulo Reis/})).toBeOnTheScreen();
    });

    test('a wrong code keeps the prompt up', async () => {
        await phoneThatConfirmedTooLate();

        await enterCode(WRONG_CODE);

        expect(visible().getByRole('alert')).toHaveTextContent(/Wrong code/);
    });

    test('the prompt still works after waiting longer than a challenge lasts', async () => {
        const phone = await phoneThatConfirmedTooLate();
        phone.cooperative.advance(60 * MINUTE);

        await enterCode(nextCodeOf(phone.cooperative, phone.member));

        expect(await phone.pickups()).toHaveLength(1);
    });

    test('the prompt steps aside when the signal goes, so that the pass stays in reach', async () => {
        const phone = await phoneWithSeed();
        const pickup = await phone.addPickup();
        await phone.launchSignedIn();
        phone.cooperative.advance(16 * MINUTE);
        await phone.launch();

        await phone.setOnline(false);
        await tap('Next seed pickup');

        expect(visible().getByText(pickup.code)).toBeOnTheScreen();
    });

    test('a request is not left queued when the signal goes before the code', async () => {
        const phone = await phoneThatConfirmedTooLate();
        await phone.setOnline(false);
        await tap('Cancel');

        await phone.setOnline(true);
        await enterCode(nextCodeOf(phone.cooperative, phone.member));

        expect(await phone.pickups()).toEqual([]);
    });
});
