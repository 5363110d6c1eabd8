import {launchAt} from '../../../../test/app/harvest';
import {newPhone} from '../../../../test/app/phone';
import {visible} from '../../../../test/app/user';
import {importStock} from '../../../../test/server/harvest';

async function openStock(lots) {
    const phone = await newPhone();
    const lines = lots.map(lot => ({registration: phone.member.registration, ...lot}));
    await importStock(phone.cooperative, lines).expect(200);
    await launchAt(phone, 'Grain stock');
}

test('a product shows under its harvest year, in tonnes and in bags', async () => {
    await openStock([{tonnes: 30}, {harvest_year: 2025, tonnes: '96,3'}]);

    expect(visible().getByRole('heading', {name: '2025/26 harvest'})).toBeOnTheScreen();
    expect(visible().getByText('96.3 t')).toBeOnTheScreen();
    expect(visible().getByText('1,605 bags')).toBeOnTheScreen();
});

test('the total covers every product', async () => {
    await openStock([{tonnes: 30}, {product: 'Corn', tonnes: 12}]);

    expect(visible().getByText('700 bags of 60 kg')).toBeOnTheScreen();
});
