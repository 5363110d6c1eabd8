import {MINUTE} from '../../../../domain/dates';
import {newPhone} from '../../../../test/app/phone';
import {choose, enterCode, openFunction, tap, visible} from '../../../../test/app/user';
import {nextCodeOf} from '../../../../test/server/accounts';
import {importSurplus} from '../../../../test/server/market';

async function phoneAtSurplus() {
    const phone = await newPhone();
    await importSurplus(phone.cooperative, phone.member, 2026, {Soybean: '1200', Corn: '300'});
    await importSurplus(phone.cooperative, phone.member, 2025, {Wheat: '700', Capital: '-70'});
    await phone.launchSignedIn();
    await openFunction('Financial', 'Surplus report');
    return phone;
}

test('it opens on the latest year, with one request', async () => {
    const phone = await phoneAtSurplus();

    expect(visible().getByText('R$ 1,500.00')).toBeOnTheScreen();
    expect(phone.server.requests.filter(request => request.includes('surplus'))).toEqual(['GET /surplus']);
});

test('choosing a year shows its total and its activities', async () => {
    await phoneAtSurplus();

    await tap('2026');
    await choose('2025');

    expect(visible().getByText('R$ 630.00')).toBeOnTheScreen();
    expect(visible().getByText('Wheat')).toBeOnTheScreen();
});

test('a member with no surplus is told so', async () => {
    const phone = await newPhone();
    await phone.launchSignedIn();

    await openFunction('Financial', 'Surplus report');

    expect(visible().getByText('No surplus report yet')).toBeOnTheScreen();
});

describe('exporting', () => {
    test('the whole PDF goes to the share sheet', async () => {
        const phone = await phoneAtSurplus();

        await tap('Export as PDF');

        const [{name, base64}] = phone.services.sharing.sharePdf.mock.lastCall;
        expect(name).toBe('Surplus report 2026.pdf');
        expect(atob(base64)).toMatch(/^%PDF-.*Surplus report 2026.*%%EOF\n$/s);
    });

    test('after an idle spell, it goes on once the code is entered', async () => {
        const phone = await phoneAtSurplus();
        phone.cooperative.advance(20 * MINUTE);
        await tap('Export as PDF');

        await enterCode(nextCodeOf(phone.cooperative, phone.member));

        expect(phone.services.sharing.sharePdf).toHaveBeenCalledTimes(1);
    });

    test('it can be retried when the server did not answer', async () => {
        const phone = await phoneAtSurplus();
        phone.server.setFault({kind: 'down'});
        await tap('Export as PDF');
        phone.server.setFault(null);

        await tap('Retry');

        expect(phone.services.sharing.sharePdf).toHaveBeenCalledTimes(1);
    });

    test('a refusal is put into words', async () => {
        const phone = await phoneAtSurplus();
        await importSurplus(phone.cooperative, phone.member, 2026, {Soybean: '0', Corn: '0'});

        await tap('Export as PDF');

        expect(visible().getByRole('alert')).toHaveTextContent('We could not find this.');
    });

    test('a phone that cannot share the file says so', async () => {
        const phone = await phoneAtSurplus();
        phone.services.sharing.sharePdf.mockRejectedValue(new Error('No space left'));

        await tap('Export as PDF');

        expect(visible().getByRole('alert')).toHaveTextContent(/could not share the file/);
    });

    test('it is off with no signal', async () => {
        const phone = await phoneAtSurplus();

        await phone.setOnline(false);

        expect(visible().getByRole('button', {name: 'No connection'})).toBeDisabled();
    });
});
