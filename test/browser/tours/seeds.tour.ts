import {HELENA} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('balance', async ({page, phone, texts, stop}) => {
    const tap = name => page.getByRole('button', {name}).first().click();

    await phone.openAs(HELENA);
    await tap(texts.home.myBalance);
    await stop('balance');
    await tap('Aurora 310');
    await stop('product');
    await tap(new RegExp(texts.balance.pickup('\\w{4}-')));
    await stop('pass-done');

    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await tap(texts.pickups.title);
    await stop('pickups');
    await tap(texts.pickups.statuses.cancelled);
    await stop('pass-cancelled');
});

tour('booking', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name, exact: true}).click();

    await phone.openAs(HELENA);
    await tap(texts.booking.shortTitle);
    await page.getByRole('checkbox', {name: 'Aurora 310'}).click();
    await page.getByRole('checkbox', {name: 'Tupi'}).click();
    await page.getByRole('textbox', {name: 'Tupi'}).fill('41');
    await stop('book-too-much');
    await page.getByRole('textbox', {name: 'Tupi'}).fill('20');
    await stop('book-what');

    await tap(texts.booking.chooseTime);
    await page.getByRole('radio', {name: / 12 jan/i}).click();
    await page.getByRole('radio', {name: '10:00'}).click();
    await stop('book-when');
    await tap(texts.slots.changeUnit);
    await stop('book-where');
    await tap(texts.common.close);

    await tap(texts.booking.review);
    await page.getByRole('radio', {name: texts.driver.driver}).click();
    await page.getByLabel(texts.driver.name).fill('Paulo Reis');
    await page.getByLabel(texts.driver.plate).fill('BRA2E19');
    await stop('book-review');
    server.setFault({kind: 'down'});
    await tap(texts.booking.confirm);
    await stop('book-failed');

    server.setFault(null);
    await tap(texts.common.retry);
    await phone.text(texts.pass.showIt).waitFor();
    await stop('pass');
    await tap(texts.pass.changeTime);
    await page.getByRole('radio', {name: '13:30'}).click();
    await stop('change-time');
    await tap(texts.common.cancel);
    await page.getByRole('button', {name: texts.pass.changeDriver}).click();
    await stop('change-driver');
});

tour('list states', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name}).first().click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await tap(texts.notifications.title);
    await stop('notifications');
    await tap(texts.common.back);

    server.setFault({kind: 'down'});
    await tap(texts.support.title);
    await stop('list-failed');
    server.setFault({kind: 'slow', milliseconds: 3000});
    await tap(texts.common.retry);
    await stop('list-loading', {loading: true});
    server.setFault(null);
    await stop('support');

    await phone.set({offline: true});
    await page.reload();
    await tap(texts.home.nextPickup);
    await stop('pass-offline');
    await tap(texts.common.back);
    await stop('home-offline');
    await tap(texts.home.myBalance);
    await stop('balance-offline');
});
