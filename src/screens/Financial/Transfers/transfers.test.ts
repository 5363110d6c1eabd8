import {goOnToCode, phoneAtNewTransfer, phoneWithMoney} from '../../../../test/app/money';
import {settle} from '../../../../test/app/settle';
import {enterCode, goBack, tap, type, visible} from '../../../../test/app/user';
import {WRONG_CODE} from '../../../../test/server/accounts';

test.each([
    ['0', 'Enter more than zero'],
    ['100001', 'Your available balance is R$ 1,000.00'],
])('typing %s as the amount says "%s"', async (typed, problem) => {
    await phoneAtNewTransfer();
    await type('Amount', typed);

    await tap('Review');

    expect(visible().getByRole('alert')).toHaveTextContent(problem);
});

test('with two accounts, the member has to choose one', async () => {
    const phone = await phoneWithMoney();
    await phone.importBankAccounts({reference: 'B2', label: 'Savings'});
    await phone.launchAt('Transfers');
    await tap('New transfer');
    await type('Amount', '10000');

    await tap('Review');

    expect(visible().getByRole('alert')).toHaveTextContent('Choose an account');
});

test('with no account, the form says who can add one', async () => {
    const phone = await phoneWithMoney();
    await phone.importBankAccounts({active: 'no'});
    await phone.launchAt('Transfers');

    await tap('New transfer');

    expect(visible().getByText(/only the cooperative can add a bank account/)).toBeOnTheScreen();
});

test('a wrong code keeps the form', async () => {
    await phoneAtNewTransfer();
    await goOnToCode();

    await enterCode(WRONG_CODE);
    await tap('Cancel');
    await goBack();

    expect(visible().getByLabelText('Amount')).toHaveDisplayValue('R$ 100.00');
});

test('a balance that fell in the meantime is told beside the amount', async () => {
    const phone = await phoneAtNewTransfer();
    await goOnToCode();
    await phone.importEntries({amount: '-950'});

    await phone.enterFreshCode();

    expect(visible().getByRole('alert')).toHaveTextContent('Your available balance is R$ 50.00');
});

test('an account that changed in the meantime has to be chosen again', async () => {
    const phone = await phoneAtNewTransfer();
    await goOnToCode();
    await phone.importBankAccounts({number: '99999-9'});

    await phone.enterFreshCode();

    expect(visible().getByRole('alert')).toHaveTextContent('That account has changed. Choose again.');
});

describe('a transfer whose reply was lost', () => {
    async function loseReply() {
        const phone = await phoneAtNewTransfer();
        await goOnToCode();
        phone.server.setFault({kind: 'lostReply'});
        await phone.enterFreshCode();
        phone.server.setFault(null);
        const [made] = (await phone.transfers()).items;
        return {phone, made};
    }

    test('is made once when retried with a new code', async () => {
        const {phone, made} = await loseReply();

        await phone.enterFreshCode();

        expect(visible().getByText(made.receiptCode)).toBeOnTheScreen();
        expect((await phone.transfers()).items).toEqual([made]);
    });

    test('is made once when sent again from the form', async () => {
        const {phone, made} = await loseReply();
        await tap('Cancel');
        await goBack();

        await tap('Review');
        await tap('Confirm transfer');
        await phone.enterFreshCode();

        expect((await phone.transfers()).items).toEqual([made]);
    });

    test('may have gone through, as the summary warns', async () => {
        await loseReply();

        await tap('Cancel');

        expect(visible().getByText(/This transfer may have gone through/)).toBeOnTheScreen();
    });
});

test('a new transfer is in the list after Done', async () => {
    const phone = await phoneAtNewTransfer();
    await goOnToCode();
    await phone.enterFreshCode();

    await tap('Done');

    expect(visible().getByRole('button', {name: 'R$ 100.00'})).toBeOnTheScreen();
});

test('a receipt opens from the list after the signal has gone', async () => {
    const phone = await phoneWithMoney();
    const {receiptCode} = await phone.addTransfer();
    await phone.launchAt('Transfers');
    await phone.setOnline(false);

    await tap('R$ 600.00');

    expect(visible().getByText(receiptCode)).toBeOnTheScreen();
});

test('a shared receipt says how much, where it stands, from whom and to where', async () => {
    const phone = await phoneWithMoney();
    await phone.addTransfer();
    await phone.launchAt('Transfers');
    await tap('R$ 600.00');

    await tap('Share receipt');

    expect(phone.services.sharing.shareText).toHaveBeenCalledWith(
        expect.stringContaining('R$\u00a0600.00\nStatus: Pending\nFrom: Helena Kruger\nTo: Farm account · ••4471'),
    );
});

test("the alert of a rejected transfer opens its receipt, with the staff's note", async () => {
    const phone = await phoneWithMoney();
    const transfer = await phone.addTransfer();
    await phone.answer(transfer, {status: 'rejected', staffNote: 'The bank closed this account.'});
    await phone.launchSignedIn();

    await phone.tapAlert(`transfers/${transfer.id}`);
    await settle();

    expect(visible().getByText(/The bank closed this account/)).toBeOnTheScreen();
});
