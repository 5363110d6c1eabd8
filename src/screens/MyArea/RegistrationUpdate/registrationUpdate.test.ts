import {settle} from '../../../../test/app/settle';
import {openUpdateForm, phoneReadyToAsk} from '../../../../test/app/requests';
import {openFunction, tap, type, visible} from '../../../../test/app/user';
import {importMember} from '../../../../test/server/imports';
import {moveThrough, ON_FILE} from '../../../../test/server/requests';

async function phoneAtForm() {
    const phone = await phoneReadyToAsk();
    await phone.launchSignedIn();
    await openUpdateForm();
    return phone;
}

async function phoneWithRejection() {
    const phone = await phoneReadyToAsk();
    const {id} = (await phone.member.askForUpdate()).body;
    await moveThrough(phone.cooperative, `/update-requests/${id}`, ['rejected'], 'Nobody answers there');
    return phone;
}

async function sendChanges(phone) {
    await tap('Review');
    await tap('Send request');
    const [request] = await phone.member.list('/update-requests');
    return request.changes;
}

test('the form opens with the contacts on file', async () => {
    await phoneAtForm();

    const shown = ['Phone', 'E-mail', 'Address'].map(label => visible().getByLabelText(label).props.value);

    expect(shown).toEqual([ON_FILE.phone, ON_FILE.email, ON_FILE.address]);
});

test('there is nothing to review until a contact has really changed', async () => {
    await phoneAtForm();

    await type('Phone', `+55 ${ON_FILE.phone}`);

    expect(visible().getByRole('button', {name: 'Review'})).toBeDisabled();
});

test('only what changed is sent', async () => {
    const phone = await phoneAtForm();
    await type('E-mail', 'new@example.com ');

    expect(await sendChanges(phone)).toEqual({email: 'new@example.com'});
});

test('a contact that the cooperative changes while the form is open is not changed back', async () => {
    const phone = await phoneAtForm();
    await type('E-mail', 'new@example.com');
    await phone.setOnline(false);
    await importMember(phone.cooperative, phone.member, {address: 'Rua Nova, 1'}).expect(200);
    await phone.setOnline(true);
    await settle();

    expect(await sendChanges(phone)).toEqual({email: 'new@example.com'});
});

test('a phone without its area code is refused beside the field', async () => {
    await phoneAtForm();
    await type('Phone', '99912-3456');

    await tap('Review');

    expect(visible().getByRole('alert')).toHaveTextContent(/with the area code/);
});

test("the profile shows a rejected request with the staff's note", async () => {
    const phone = await phoneWithRejection();
    await phone.launchSignedIn();

    await openFunction('My Area', /Profile/);

    expect(visible().getByText('Nobody answers there')).toBeOnTheScreen();
});

test('a rejection no longer shows once the member has asked again', async () => {
    const phone = await phoneWithRejection();
    await phone.member.askForUpdate();
    await phone.launchSignedIn();

    await openFunction('My Area', /Profile/);

    expect(visible().queryByText('Update rejected')).toBeNull();
});
