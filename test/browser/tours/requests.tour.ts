import {HELENA, MARTA, OTTO} from '../../../dev/sample/people';
import {tour} from '../support/tour';

const tapperOn = page => name => page.getByRole('button', {name}).first().click();

tour('fund request', async ({page, phone, texts, stop}) => {
    const tap = tapperOn(page);
    const {fundRequests, requests} = texts;

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await tap(fundRequests.title);
    await stop('fund-requests');
    await tap(fundRequests.statuses.rejected.label);
    await stop('fund-rejected');
    await tap(texts.common.back);

    await tap(fundRequests.formTitle);
    await tap(requests.review);
    await stop('fund-form-problems');
    await page.getByRole('textbox', {name: fundRequests.amount}).pressSequentially('2500000');
    await tap(fundRequests.purpose);
    await page.getByRole('radio').nth(1).click();
    await tap(fundRequests.desiredDate);
    await page.getByRole('textbox', {name: fundRequests.desiredDate}).fill('2027-01-20');
    await tap(texts.common.done);
    await stop('fund-form');
    await tap(requests.review);
    await stop('fund-summary');
    await tap(requests.send);
    await phone.text(fundRequests.statuses.submitted.outlook).waitFor();
    await stop('fund-sent');
});

tour('fund request by a delegate', async ({page, phone, texts, stop}) => {
    const tap = tapperOn(page);

    await phone.openAs(MARTA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await tap(texts.fundRequests.title);
    await stop('fund-requests-empty');
    await tap(texts.grants.myAccount);
    await page.getByRole('radio', {name: HELENA.name}).click();
    await stop('fund-requests-for-holder');
    await tap(texts.fundRequests.formTitle);
    await stop('fund-form-for-holder');
});

tour('fuel request', async ({page, phone, texts, stop}) => {
    const tap = tapperOn(page);
    const {fuelRequests, requests} = texts;

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await tap(fuelRequests.title);
    await stop('fuel-requests');
    await tap(fuelRequests.statuses.scheduled.label);
    await stop('fuel-scheduled');
    await tap(texts.common.back);

    await tap(fuelRequests.formTitle);
    await page.getByRole('textbox', {name: fuelRequests.litres}).fill('2000');
    await tap(fuelRequests.farm);
    await page.getByRole('radio', {name: 'Fazenda Pinheiral'}).click();
    await stop('fuel-form');
    await tap(requests.review);
    await stop('fuel-summary');
});

tour('update request', async ({page, phone, texts, stop}) => {
    const tap = tapperOn(page);
    const {updateRequests, requests} = texts;
    const field = name => page.getByRole('textbox', {name: updateRequests.fields[name]});

    await phone.openAs(OTTO);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await tap(updateRequests.title);
    await stop('update-requests');

    await tap(updateRequests.formTitle);
    await field('phone').fill('95550-0772');
    await tap(requests.review);
    await stop('update-form');
    await field('phone').fill('+55 42 95550-0772');
    await field('address').fill('Rua dos Pinheiros, 1204, Bairro Santana, Guarapuava, PR');
    await tap(requests.review);
    await stop('update-summary');
    await tap(requests.send);
    await phone.text(requests.requested).waitFor();
    await stop('update-sent');
});
