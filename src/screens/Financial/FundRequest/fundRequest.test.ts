import {DAY} from '../../../../domain/dates';
import {settle} from '../../../../test/app/settle';
import {openFundForm, phoneReadyToAsk, reviewFundRequest} from '../../../../test/app/requests';
import {choose, openFunction, pullToRefresh, tap, type, visible} from '../../../../test/app/user';
import {addGrant, revokeGrant} from '../../../../test/server/grants';
import {addMember} from '../../../../test/server/members';
import {moveThrough} from '../../../../test/server/requests';

async function phoneAtForm(options) {
    const phone = await phoneReadyToAsk(options);
    await phone.launchSignedIn();
    await openFundForm();
    return phone;
}

async function delegatesPhone() {
    const phone = await phoneReadyToAsk();
    const holder = addMember(phone.cooperative, {name: 'Otto Kruger'});
    addGrant(phone.cooperative, holder, phone.member, ['fund_request']);
    await phone.launchSignedIn();
    return {...phone, holder};
}

test('sending ends on the request, with its status', async () => {
    await phoneAtForm();
    await reviewFundRequest({amount: '1.000,00', desiredDate: '2027-01-20'});

    await tap('Send request');

    expect(visible().getByText('R$ 1,000.00')).toBeOnTheScreen();
    expect(visible().getByText('20 Jan 2027')).toBeOnTheScreen();
    expect(visible().getByText('Submitted')).toBeOnTheScreen();
});

test('an amount over the cap is told the cap', async () => {
    await phoneAtForm();

    await reviewFundRequest({amount: '10.000.000,01'});

    expect(visible().getByRole('alert')).toHaveTextContent('Ask for R$ 10,000,000.00 at most');
});

test('a date that only the server finds past is refused beside its field, and the form keeps the rest', async () => {
    await phoneAtForm({clockError: -DAY});
    await reviewFundRequest({amount: '250000', desiredDate: '2027-01-06'});

    await tap('Send request');

    expect(visible().getByRole('alert')).toHaveTextContent(/That day is over at the cooperative/);
    expect(visible().getByLabelText('Amount')).toHaveDisplayValue('R$ 2,500.00');
});

test('a request whose reply is lost is made once, even when it is reviewed again', async () => {
    const phone = await phoneAtForm();
    await reviewFundRequest();
    phone.server.setFault({kind: 'lostReply'});
    await tap('Send request');
    phone.server.setFault(null);
    await tap('Edit');
    await tap('Review');

    await tap('Send request');

    expect(await phone.member.list('/fund-requests')).toHaveLength(1);
});

test('after a server error, Retry sends the request', async () => {
    const phone = await phoneAtForm();
    await reviewFundRequest();
    phone.server.setFault({kind: 'down'});
    await tap('Send request');
    phone.server.setFault(null);

    await tap('Retry');

    expect(visible().getByText('Submitted')).toBeOnTheScreen();
});

test('nothing can be sent without a signal', async () => {
    const phone = await phoneAtForm();
    await reviewFundRequest();

    await phone.setOnline(false);

    expect(visible().getByRole('button', {name: 'No connection'})).toBeDisabled();
});

test('cancelling a form that was typed in asks first', async () => {
    const phone = await phoneAtForm();
    await type('Amount', '5');

    await tap('Cancel');

    expect(phone.services.dialogs.confirm).toHaveBeenCalledTimes(1);
});

test('a listed request opens without a signal', async () => {
    const phone = await phoneReadyToAsk();
    await phone.member.askForFunds({desiredDate: '2027-01-20'});
    await phone.launchSignedIn();
    await openFunction('Financial', 'Fund request');
    await phone.setOnline(false);

    await tap(/Crop costs/);

    expect(visible().getByText('20 Jan 2027')).toBeOnTheScreen();
});

test("the notification of an answer opens the request, with the staff's note", async () => {
    const phone = await phoneReadyToAsk();
    const {id} = (await phone.member.askForFunds()).body;
    await moveThrough(phone.cooperative, `/fund-requests/${id}`, ['rejected'], 'Bring the estimate');
    const [notification] = await phone.member.list('/notifications');
    await phone.launchSignedIn();

    await phone.tapAlert(notification.link);
    await settle();

    expect(visible().getByText('Bring the estimate')).toBeOnTheScreen();
});

test("after asking for a holder, a delegate is back at that holder's list", async () => {
    await delegatesPhone();
    await openFundForm();
    await tap(/^Account/);
    await choose('Otto Kruger');
    await reviewFundRequest({amount: '250000'});
    await tap('Send request');

    await tap('Done');

    expect(visible().getByRole('button', {name: 'Otto Kruger'})).toBeOnTheScreen();
    expect(visible().getByText('R$ 2,500.00')).toBeOnTheScreen();
});

test('an open request disappears for a delegate who has been revoked', async () => {
    const {cooperative, member, holder} = await delegatesPhone();
    await member.askForFunds({holderId: holder.id});
    await openFunction('Financial', 'Fund request');
    await tap('My account');
    await choose('Otto Kruger');
    await tap(/Crop costs/);
    revokeGrant(cooperative, holder, member);

    await pullToRefresh();

    expect(visible().queryByText('Crop costs')).toBeNull();
    expect(visible().getByText('You no longer have access to this.')).toBeOnTheScreen();
});
