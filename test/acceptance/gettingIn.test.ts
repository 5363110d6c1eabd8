import {newPhone} from '../app/phone';
import {enterCode, enterPassword, tap, type, visible} from '../app/user';
import {nextCodeOf, WRONG_CODE} from '../server/accounts';

describe('acceptance check 1', () => {
    test('a fresh install opens on onboarding', async () => {
        const phone = await newPhone();

        await phone.launch();

        expect(visible().getByText('Your cooperative, in one place')).toBeOnTheScreen();
    });

    test('after Skip, a relaunch goes straight to Sign-in', async () => {
        const phone = await newPhone();
        await phone.launch();
        await tap('Skip');

        await phone.launch();

        expect(visible().getByText('Sign in to your cooperative')).toBeOnTheScreen();
    });
});

test('acceptance check 2: a bad check digit shows "Invalid number" and keeps Continue disabled', async () => {
    const phone = await newPhone();
    await phone.launchAtSignIn();

    await type('Individual number (CPF)', '12345678900');
    await type('Password', phone.member.password);

    expect(visible().getByText('Invalid number')).toBeOnTheScreen();
    expect(visible().getByRole('button', {name: 'Continue'})).toBeDisabled();
});

describe('acceptance check 3', () => {
    async function phoneAfterPassword() {
        const phone = await newPhone();
        await phone.launchAtSignIn();
        await enterPassword(phone.member);
        return phone;
    }

    test('a valid password on an untrusted device leads to the second factor', async () => {
        await phoneAfterPassword();

        expect(visible().getByText('Enter your code')).toBeOnTheScreen();
    });

    test('a wrong code shows an error', async () => {
        await phoneAfterPassword();

        await enterCode(WRONG_CODE);

        expect(visible().getByRole('alert')).toHaveTextContent(/Wrong code/);
    });

    test('the correct code opens Home', async () => {
        const {cooperative, member} = await phoneAfterPassword();

        await enterCode(nextCodeOf(cooperative, member));

        expect(visible().getByRole('heading', {name: 'Helena Kruger'})).toBeOnTheScreen();
    });
});

test('acceptance check 4: after five wrong passwords, the sixth attempt shows a 15-minute lock', async () => {
    const phone = await newPhone();
    await phone.launchAtSignIn();
    for (let attempt = 1; attempt <= 5; attempt++) {
        await enterPassword({...phone.member, password: `wrong guess ${attempt}`});
    }

    await enterPassword(phone.member);

    expect(visible().getByRole('alert')).toHaveTextContent('Too many wrong attempts. Locked for 15 minutes.');
});
