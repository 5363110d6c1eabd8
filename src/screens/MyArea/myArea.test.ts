import {newPhone} from '../../../test/app/phone';
import {openFunction, openTab, tap, visible} from '../../../test/app/user';
import {addFarm} from '../../../test/server/farms';

async function phoneAtMyArea(member = {}) {
    const phone = await newPhone({member});
    await phone.launchSignedIn();
    await openTab('My Area');
    return phone;
}

describe('the tab', () => {
    test('opens with the member’s name and registration', async () => {
        await phoneAtMyArea({registration: '10482'});

        expect(visible().getByRole('button', {name: 'Helena Kruger'})).toHaveTextContent(/Registration 10482/);
    });

    test('has the member’s name after a cold start with no signal', async () => {
        const phone = await phoneAtMyArea();
        await phone.setOnline(false);

        await phone.launch();
        await openTab('My Area');

        expect(visible().getByRole('button', {name: 'Helena Kruger'})).toBeOnTheScreen();
    });

    test('shows the app’s version', async () => {
        await phoneAtMyArea();

        expect(visible().getByText('Version 1.0.0')).toBeOnTheScreen();
    });

    test('opens the cooperative’s privacy policy', async () => {
        const {services} = await phoneAtMyArea();

        await tap('Privacy policy');

        expect(services.links.open).toHaveBeenCalledWith('https://cooperative.example/privacy');
    });

    test('gives the policy’s address when no browser opens', async () => {
        const {services} = await phoneAtMyArea();
        services.links.open.mockResolvedValue(false);

        await tap('Privacy policy');

        expect(visible().getByText(/https:\/\/cooperative.example\/privacy/)).toBeOnTheScreen();
    });
});

describe('the profile', () => {
    test('punctuates the tax number', async () => {
        await phoneAtMyArea({taxIdType: 'company', taxId: '12ABC34501DE35'});

        await tap('Helena Kruger');

        expect(visible().getByText('12.ABC.345/01DE-35')).toBeOnTheScreen();
    });

    test('says which contacts are missing', async () => {
        await phoneAtMyArea({email: 'helena@example.com'});

        await tap('Helena Kruger');

        expect(visible().getByText('helena@example.com')).toBeOnTheScreen();
        expect(visible().getAllByText('Not given')).toHaveLength(2);
    });

    test('opens the form that asks for an update', async () => {
        await phoneAtMyArea({email: 'helena@example.com'});
        await tap('Helena Kruger');

        await tap('Edit my details');

        expect(visible().getByLabelText('E-mail')).toHaveDisplayValue('helena@example.com');
    });

    test('adds up the farms’ areas', async () => {
        const phone = await newPhone();
        addFarm(phone.cooperative, phone.member, {areaHa: 1312.5});
        addFarm(phone.cooperative, phone.member, {areaHa: 86});
        await phone.launchSignedIn();

        await openFunction('My Area', 'Helena Kruger');

        expect(visible().getByText('1,398.5 ha in all')).toBeOnTheScreen();
    });
});
