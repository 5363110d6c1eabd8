import {newPhone} from '../../../../test/app/phone';
import {phoneReadyToAsk} from '../../../../test/app/requests';
import {choose, openFunction, tap, type, visible} from '../../../../test/app/user';
import {addFarm} from '../../../../test/server/farms';

async function openForm(phone) {
    await phone.launchSignedIn();
    await openFunction('Operational', 'Fuel request');
    await tap('Request fuel');
}

test('a member with one farm asks for fuel without choosing it', async () => {
    const phone = await phoneReadyToAsk();
    await openForm(phone);
    await choose('Diesel S500');
    await type('Litres', '1.500');
    await choose('Pickup');
    await tap('Review');

    await tap('Send request');

    expect(await phone.member.list('/fuel-requests')).toMatchObject([
        {fuelType: 'diesel_s500', litres: 1500, mode: 'pickup', farmId: phone.member.farm.id},
    ]);
});

test('a member with two farms has to choose one', async () => {
    const phone = await phoneReadyToAsk();
    addFarm(phone.cooperative, phone.member, {name: 'Sítio Boa Vista'});
    await openForm(phone);
    await type('Litres', '200');

    await tap('Review');

    expect(visible().getByRole('alert')).toHaveTextContent('Choose a farm');
});

test('a member with no farm is told to ask the cooperative', async () => {
    await openForm(await newPhone());

    expect(visible().getByText('You have no farm on file')).toBeOnTheScreen();
});

test('the list shows a request as soon as it is sent', async () => {
    await openForm(await phoneReadyToAsk());
    await type('Litres', '2000');
    await tap('Review');
    await tap('Send request');

    await tap('Done');

    expect(visible().getByRole('button', {name: '2,000 L'})).toBeOnTheScreen();
});
