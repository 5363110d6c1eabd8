import {TOTP} from 'otpauth';
import {HELENA, MARTA} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('statement', async ({page, phone, texts, stop}) => {
    const tap = (name: string) => page.getByRole('button', {name}).first().click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await stop('available-balance');
    await tap(texts.commitments.title);
    await stop('commitments');
    await tap(texts.common.back);
    await tap(texts.reservations.title);
    await stop('reservations');
    await tap(texts.common.back);

    await tap(texts.statement.title);
    await stop('statement');
    await page.getByRole('radio', {name: texts.statement.chooseDates}).click();
    await stop('statement-dates');

    await phone.set({offline: true});
    await page.getByRole('radio', {name: texts.statement.days(30)}).click();
    await stop('statement-offline');
});

tour('shared statement', async ({page, phone, texts, stop}) => {
    await phone.openAs(MARTA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await page.getByRole('button', {name: texts.statement.title}).click();
    await stop('statement-empty');
    await page.getByRole('button', {name: texts.grants.myAccount}).click();
    await page.getByRole('radio', {name: 'Helena'}).click();
    await stop('statement-shared');
});

tour('transfers', async ({page, phone, server, texts, stop}) => {
    const tap = (name: string) => page.getByRole('button', {name}).first().click();
    const amount = page.getByRole('textbox', {name: texts.newTransfer.amount});

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await tap(texts.transfers.title);
    await stop('transfers');
    await tap(texts.transfers.statuses.rejected);
    await stop('receipt-rejected');
    await tap(texts.common.back);

    await tap(texts.newTransfer.title);
    await amount.fill('20000000');
    await tap(texts.newTransfer.review);
    await stop('transfer-problems');
    await page.getByRole('radio', {name: '4471'}).click();
    await amount.fill('480000');
    await page.getByLabel(texts.newTransfer.note).fill('Truck tyres');
    await stop('transfer-form');
    await tap(texts.newTransfer.review);
    await stop('transfer-summary');

    await tap(texts.newTransfer.confirm);
    await page
        .getByLabel(texts.secondFactor.code)
        .fill(new TOTP({secret: HELENA.totpSecret}).generate({timestamp: server.clock()}));
    await stop('transfer-code');
    await tap(texts.secondFactor.verify);
    await phone.text(texts.receipt.outlooks.pending).waitFor();
    await stop('receipt');
});
