import {goOnToCode, phoneAtNewTransfer, phoneWithMoney} from '../app/money';
import {openFunction, visible} from '../app/user';

describe('acceptance check 9', () => {
    test('a new transfer of R$ 100 asks for the 2FA code before anything is sent', async () => {
        const phone = await phoneAtNewTransfer();

        await goOnToCode();

        expect(visible().getByLabelText('6-digit code')).toBeOnTheScreen();
        expect(phone.server.requests).not.toContain('POST /transfers');
    });

    test('after a valid code, a receipt shows it as pending', async () => {
        const phone = await phoneAtNewTransfer();
        await goOnToCode();

        await phone.enterFreshCode();

        expect(visible().getByText('R$ 100.00')).toBeOnTheScreen();
        expect(visible().getByText('Pending')).toBeOnTheScreen();
        expect((await phone.transfers()).items).toMatchObject([{amountCents: 100_00, status: 'pending'}]);
    });
});

describe('acceptance check 10', () => {
    async function restartInAirplaneMode() {
        const phone = await phoneWithMoney();
        await phone.launchSignedIn();
        await phone.setOnline(false);
        await phone.launch();
    }

    test('in airplane mode, a statement that was never opened shows its entries and their time', async () => {
        await restartInAirplaneMode();

        await openFunction('Financial', 'Statement');

        expect(visible().getByText('Opening balance')).toBeOnTheScreen();
        expect(visible().getByText(/No connection · as of /)).toBeOnTheScreen();
    });

    test('in airplane mode, New transfer is disabled', async () => {
        await restartInAirplaneMode();

        await openFunction('Financial', 'Transfers');

        expect(visible().getByRole('button', {name: 'No connection'})).toBeDisabled();
    });
});
