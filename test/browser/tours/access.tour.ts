import {HELENA, MARTA, NEWCOMER} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('access', async ({page, phone, server, texts, stop}) => {
    const tap = (name: string) => page.getByRole('button', {name, exact: true}).click();
    const {grants, newGrant} = texts;

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await page.getByRole('button', {name: grants.title}).click();
    await stop('access');

    await page.getByRole('switch', {name: grants.functions.statement.permission}).click();
    await stop('access-not-saved');

    await tap(grants.add);
    await page.getByLabel(newGrant.registration).fill(HELENA.registration);
    await tap(newGrant.find);
    await stop('access-find-person');

    await page.getByLabel(newGrant.registration).fill(NEWCOMER.registration);
    await tap(newGrant.find);
    await page.getByRole('switch', {name: grants.functions.harvest_loads.permission}).click();
    await stop('access-choose');

    await tap(newGrant.give);
    await page.getByLabel(texts.secondFactor.code).fill(server.nextCode(HELENA));
    await stop('access-code');

    await tap(texts.secondFactor.verify);
    await stop('access-given');
});

tour('access of a delegate', async ({page, phone, texts, stop}) => {
    await phone.openAs(MARTA);
    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await page.getByRole('button', {name: texts.grants.title}).click();
    await stop('access-none-given');
});
