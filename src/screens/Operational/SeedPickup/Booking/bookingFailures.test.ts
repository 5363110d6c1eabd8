import {goOnToReview, phoneWithSeed, SEED_NAME, startBooking} from '../../../../../test/app/seeds';
import {choose, tap, type, visible} from '../../../../../test/app/user';
import {addSlot, importBalance, memberWithSeed} from '../../../../../test/server/seeds';

/** About to book 10 bags in the last place at 08:00, with a driver. */
async function phoneAboutToConfirm() {
    const phone = await phoneWithSeed({slot: {capacity: 1}});
    addSlot(phone.cooperative, {start: '2027-01-12T09:00:00-03:00'});
    await phone.launchSignedIn();
    await startBooking();
    await type(`Quantity of ${SEED_NAME}`, '10');
    await goOnToReview();
    await choose('A driver');
    await type('Driver’s name', 'Paulo Reis');
    return phone;
}

test('a slot that has just filled says so', async () => {
    const phone = await phoneAboutToConfirm();
    await memberWithSeed(phone.cooperative, {slot: phone.slot}).addPickup();

    await tap('Confirm pickup');

    expect(visible().getByRole('alert')).toHaveTextContent('That time has just filled up.');
});

test('after a slot has filled, another time books the same seeds and driver', async () => {
    const phone = await phoneAboutToConfirm();
    await memberWithSeed(phone.cooperative, {slot: phone.slot}).addPickup();
    await tap('Confirm pickup');

    await tap('Choose another time');
    await choose('09:00');
    await tap('Review');
    await tap('Confirm pickup');

    expect(await phone.pickups()).toMatchObject([{driverName: 'Paulo Reis', items: [{quantity: 10}]}]);
});

test('a balance that has just shrunk leads back to the quantity at fault', async () => {
    const phone = await phoneAboutToConfirm();
    await importBalance(phone.cooperative, phone.member, {contracted: 65});

    await tap('Confirm pickup');
    await tap('Check quantities');

    expect(visible().getByRole('alert')).toHaveTextContent('You have only 5 bags free to book');
});

test('a server that is down says so, and keeps the choices', async () => {
    const phone = await phoneAboutToConfirm();
    phone.server.setFault({kind: 'down'});

    await tap('Confirm pickup');

    expect(visible().getByRole('alert')).toHaveTextContent('The cooperative’s server did not answer.');
    expect(visible().getByLabelText('Driver’s name')).toHaveDisplayValue('Paulo Reis');
});

test('Retry after a lost reply ends on the one pickup that was made', async () => {
    const phone = await phoneAboutToConfirm();
    phone.server.setFault({kind: 'lostReply'});
    await tap('Confirm pickup');
    phone.server.setFault(null);

    await tap('Retry');

    const pickups = await phone.pickups();
    expect(pickups).toHaveLength(1);
    expect(visible().getByText(pickups[0].code)).toBeOnTheScreen();
});

test('a field that the server refuses gets its message', async () => {
    const phone = await phoneAboutToConfirm();
    phone.server.setFault({kind: 'invalid', fields: {plate: 'invalidPlate'}});

    await tap('Confirm pickup');

    expect(visible().getByText('Type the plate as ABC1234 or ABC1D23')).toBeOnTheScreen();
});

test("a field code that this version does not know shows the server's sentence", async () => {
    const phone = await phoneAboutToConfirm();
    phone.server.setFault({kind: 'invalid', fields: {plate: 'aLaterRule'}});

    await tap('Confirm pickup');

    expect(visible().getByText('A field is wrong.')).toBeOnTheScreen();
});

test('without a signal, the button says "No connection"', async () => {
    const phone = await phoneAboutToConfirm();

    await phone.setOnline(false);

    expect(visible().getByRole('button', {name: 'No connection'})).toBeDisabled();
});
