import {MINUTE} from '../../../domain/dates';
import {newPhone} from '../../../test/app/phone';
import {choose, enterCode, enterPassword, openFunction, tap, type, visible} from '../../../test/app/user';
import {addActivatedMember, issueActivationCode, nextCodeOf, PASSWORD} from '../../../test/server/accounts';
import {addMember} from '../../../test/server/members';

async function phoneAtSignIn(options = {}) {
    const phone = await newPhone(options);
    await phone.launchAtSignIn();
    return phone;
}

describe('the password step', () => {
    test('a half-typed number is masked, and not yet called invalid', async () => {
        await phoneAtSignIn();

        await type('Individual number (CPF)', '1234567');

        expect(visible().getByLabelText('Individual number (CPF)')).toHaveDisplayValue('123.456.7');
        expect(visible().queryByText('Invalid number')).toBeNull();
    });

    test('a company signs in with letters in its number', async () => {
        await phoneAtSignIn({member: {taxIdType: 'company', taxId: '12ABC34501DE35'}});
        await choose('Company number');
        await type('Company number (CNPJ)', '12abc34501de35');
        await type('Password', PASSWORD);

        await tap('Continue');

        expect(visible().getByText('Enter your code')).toBeOnTheScreen();
    });

    test('a wrong password gets an error that reveals nothing', async () => {
        const {member} = await phoneAtSignIn();

        await enterPassword({...member, password: 'not the password'});

        expect(visible().getByRole('alert')).toHaveTextContent('The number or the password is wrong.');
    });
});

describe('the second factor', () => {
    test('a trusted device skips it at the next sign-in', async () => {
        const {cooperative, member} = await phoneAtSignIn();
        await enterPassword(member);
        await tap(/Trust this device/, {role: 'switch'});
        await enterCode(nextCodeOf(cooperative, member));
        await openFunction('My Area', 'Sign out');

        await enterPassword(member);

        expect(visible().getByRole('heading', {name: 'Helena Kruger'})).toBeOnTheScreen();
    });

    test('a code that comes too late says to sign in again', async () => {
        const {cooperative, member} = await phoneAtSignIn();
        await enterPassword(member);
        cooperative.advance(6 * MINUTE);

        await enterCode(nextCodeOf(cooperative, member));

        expect(visible().getByRole('alert')).toHaveTextContent('This sign-in has expired. Sign in again.');
    });

    test('a first sign-in enrols with the key that was copied', async () => {
        const {cooperative, services} = await phoneAtSignIn();
        await enterPassword(addActivatedMember(cooperative, {name: 'Lucas Ferreira'}));
        await tap('Copy key');

        await enterCode(nextCodeOf(cooperative, {secret: services.sharing.copyText.mock.lastCall[0]}));

        expect(visible().getByRole('heading', {name: 'Lucas Ferreira'})).toBeOnTheScreen();
    });

    test('a phone with no authenticator app says to install one', async () => {
        const {cooperative, services} = await phoneAtSignIn();
        services.links.open.mockResolvedValue(false);
        await enterPassword(addActivatedMember(cooperative));

        await tap('Open in authenticator app');

        expect(visible().getByText(/Install one from your app store/)).toBeOnTheScreen();
    });
});

describe('activation', () => {
    async function activate({password = PASSWORD, code = undefined} = {}) {
        const {cooperative} = await phoneAtSignIn();
        const member = addMember(cooperative);
        await tap('Activate your account');
        await type('Individual number (CPF)', member.taxId);
        await type('Activation code', code ?? (await issueActivationCode(cooperative, member)));
        await type('New password', password);
        await tap('Set password');
    }

    test('leads to Sign-in, where only the password is left to type', async () => {
        await activate();

        await type('Password', PASSWORD);
        await tap('Continue');

        expect(visible().getByText('Set up your authenticator')).toBeOnTheScreen();
    });

    test('refuses a common password beside its field', async () => {
        await activate({password: 'password123'});

        expect(visible().getByText('This password is too common. Choose another.')).toBeOnTheScreen();
    });

    test('says when the code does not fit', async () => {
        await activate({code: 'AAAABBBBCCCC'});

        expect(visible().getByRole('alert')).toHaveTextContent(/activation code is wrong/);
    });

    test('"Forgot password" shows where to ask for a code', async () => {
        const {cooperative} = await phoneAtSignIn();
        await cooperative.office.put('/admin/support-channels/desk', {
            kind: 'phone',
            label: 'Desk',
            value: '(42) 5550-0100',
        });

        await tap('Forgot password');

        expect(visible().getByText('(42) 5550-0100')).toBeOnTheScreen();
    });
});
