import {HELENA, PASSWORD} from '../../dev/sample/people';
import {expect, test} from './support/test';

test('a member who is new to the app signs in, opens the balance, books a pickup and gets its pass', async ({
    page,
    phone,
    server,
}) => {
    const tap = name => page.getByRole('button', {name, exact: true}).click();
    await phone.openFirstTime();
    await tap('Skip');
    await page.getByLabel('Individual number (CPF)').fill(HELENA.taxId);
    await page.getByLabel('Password', {exact: true}).fill(PASSWORD);
    await tap('Continue');
    await page.getByLabel('6-digit code').fill(server.nextCode(HELENA));
    await tap('Verify');

    await tap('My balance');
    await tap('Book seed pickup');
    await page.getByRole('checkbox', {name: 'Black bean Tupi'}).click();
    await tap('Choose a time');
    await page.getByRole('radio', {name: '13:30'}).click();
    await tap('Review');
    await tap('Confirm pickup');

    await expect(page.getByRole('img', {name: 'QR code of this pickup'})).toBeVisible();
    await expect(phone.text('40 bags')).toBeVisible();
});
