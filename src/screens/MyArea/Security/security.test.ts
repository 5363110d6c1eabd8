import {newPhone} from '../../../../test/app/phone';
import {enterCode, enterPassword, openFunction, tap, type, visible} from '../../../../test/app/user';
import {logIn, nextCodeOf, PASSWORD, signIn} from '../../../../test/server/accounts';

const NEW_PASSWORD = 'milho no alto da serra';

/** A trusted phone on the screen. Its member is also signed in on a trusted tablet. */
async function phoneAtSecurity() {
    const phone = await newPhone();
    const confirm = () => enterCode(nextCodeOf(phone.cooperative, phone.member));
    const tablet = await signIn(phone.cooperative, phone.member, {trustDevice: true, deviceLabel: 'Tablet'});
    await phone.launchAtSignIn();
    await enterPassword(phone.member);
    await tap('Trust this device for 30 days', {role: 'switch'});
    await confirm();
    await openFunction('My Area', 'Security');
    return {...phone, tablet, confirm};
}

describe('changing the password', () => {
    async function fillIn({current = PASSWORD, next = NEW_PASSWORD} = {}) {
        await tap('Change password');
        await type('Current password', current);
        await type('New password', next);
        await tap('Continue');
    }

    test('makes the new one work', async () => {
        const {cooperative, member, confirm} = await phoneAtSecurity();
        await fillIn();

        await confirm();

        expect((await logIn(cooperative, member, {password: NEW_PASSWORD})).status).toBe(200);
    });

    test('drops this device’s token, which the server no longer trusts', async () => {
        const {keychain, confirm} = await phoneAtSecurity();
        await fillIn();

        await confirm();

        expect(keychain.has('deviceToken')).toBe(false);
    });

    test('returns to the filled form when the server refuses the new one', async () => {
        const {confirm} = await phoneAtSecurity();
        await fillIn({next: 'password'});

        await confirm();

        expect(visible().getByText('This password is too common. Choose another.')).toBeOnTheScreen();
        expect(visible().getByLabelText('Current password')).toHaveDisplayValue(PASSWORD);
    });

    test('says that it may have worked when the reply was lost', async () => {
        const {server, confirm} = await phoneAtSecurity();
        await fillIn();
        server.setFault({kind: 'lostReply'});
        await confirm();
        server.setFault(null);

        await tap('Retry');

        expect(visible().getByText(/Your earlier try may have gone through/)).toBeOnTheScreen();
    });
});

describe('resetting 2FA', () => {
    async function startReset({confirm}, password = PASSWORD) {
        await tap('Reset 2FA');
        await type('Password', password);
        await tap('Continue');
        await confirm();
    }

    async function withCopiedKey({member, services}) {
        await tap('Copy key');
        const [secret] = services.sharing.copyText.mock.lastCall;
        return {...member, secret};
    }

    test('moves sign-in to the new authenticator', async () => {
        const phone = await phoneAtSecurity();
        await startReset(phone);
        const account = await withCopiedKey(phone);

        await enterCode(nextCodeOf(phone.cooperative, account));

        expect(await signIn(phone.cooperative, account)).toHaveProperty('accessToken');
    });

    test('needs the right password', async () => {
        const phone = await phoneAtSecurity();

        await startReset(phone, 'a wrong guess');

        expect(visible().getByText('Wrong password')).toBeOnTheScreen();
    });
});

describe('trusted devices', () => {
    test('only this one is marked', async () => {
        await phoneAtSecurity();

        expect(visible().getAllByText('Trusted until 6 Feb')).toHaveLength(2);
        expect(visible().getAllByText('This device')).toHaveLength(1);
    });

    test('removing this one drops its token', async () => {
        const {keychain} = await phoneAtSecurity();

        await tap('Remove Test phone');

        expect(visible().queryByText('Test phone')).toBeNull();
        expect(keychain.has('deviceToken')).toBe(false);
    });

    test('removing another keeps this one’s token', async () => {
        const {keychain} = await phoneAtSecurity();

        await tap('Remove Tablet');

        expect(visible().queryByText('Tablet')).toBeNull();
        expect(keychain.has('deviceToken')).toBe(true);
    });
});

describe('signing out everywhere', () => {
    test('ends the other sessions', async () => {
        const {tablet} = await phoneAtSecurity();

        await tap('Sign out everywhere');

        expect((await tablet.get('/me')).status).toBe(401);
    });

    test('leaves this phone on Sign-in with an empty keychain', async () => {
        const {keychain} = await phoneAtSecurity();

        await tap('Sign out everywhere');

        expect(visible().getByText('Sign in to your cooperative')).toBeOnTheScreen();
        expect(keychain.size).toBe(0);
    });

    test('asks first', async () => {
        const {services, tablet} = await phoneAtSecurity();
        services.dialogs.confirm.mockResolvedValue(false);

        await tap('Sign out everywhere');

        expect((await tablet.get('/me')).status).toBe(200);
    });

    test('says so, and stays signed in, when the server did not answer', async () => {
        const {server, keychain} = await phoneAtSecurity();
        server.setFault({kind: 'down'});

        await tap('Sign out everywhere');

        expect(visible().getByRole('alert')).toHaveTextContent('The cooperative’s server did not answer.');
        expect(keychain.has('session')).toBe(true);
    });
});
