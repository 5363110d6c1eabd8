import {newPhone} from '../../../../test/app/phone';
import {openFunction, tap, visible} from '../../../../test/app/user';

async function phoneAtSupport(channel) {
    const phone = await newPhone();
    await phone.cooperative.office.put('/admin/support-channels/desk', {label: 'Member desk', ...channel}).expect(200);
    await phone.launchSignedIn();
    await openFunction('My Area', 'Support channels');
    return phone;
}

test.each([
    ['phone', '+55 (42) 5550-0100', 'tel:+554255500100'],
    ['email', 'desk+seed@cooperative.example', 'mailto:desk%2Bseed@cooperative.example'],
])('a channel by %s opens its app', async (kind, value, url) => {
    const {services} = await phoneAtSupport({kind, value});

    await tap('Member desk');

    expect(services.links.open).toHaveBeenCalledWith(url);
});

test('a device that cannot call shows the number to dial', async () => {
    const {services} = await phoneAtSupport({kind: 'phone', value: '(42) 5550-0100'});
    services.links.open.mockResolvedValue(false);

    await tap('Member desk');

    expect(visible().getByText('This device cannot make the call. Dial (42) 5550-0100.')).toBeOnTheScreen();
});
