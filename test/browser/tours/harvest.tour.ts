import {WHEAT} from '../../../dev/sample/grains';
import {HELENA} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('reception', async ({page, phone, texts, stop}) => {
    const tap = name => page.getByRole('button', {name}).first().click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await tap(texts.reception.title);
    await stop('reception');
    await page.getByRole('switch', {name: texts.reception.familyGroup}).click();
    await stop('reception-family');
    await tap('48207');
    await stop('ticket-waiting');
    await tap(texts.common.back);

    await tap(texts.receptionUnits.nearestUnit);
    await stop('reception-units');
    await tap(texts.common.back);
    await phone.set({locationDenied: true});
    await tap(texts.receptionUnits.nearestUnit);
    await stop('reception-units-no-location');
});

tour('tickets and grain stock', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name}).first().click();
    const choose = name => page.getByRole('radio', {name}).click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await tap(texts.tickets.title);
    await stop('tickets');
    await tap('48190');
    await stop('ticket');
    await tap(texts.common.back);

    await tap('2026/27');
    await choose('2024/25');
    await tap(texts.tickets.allProducts);
    await choose(WHEAT[server.cooperative.language]);
    await stop('tickets-empty');
    await tap(texts.common.back);

    await tap(texts.grainStock.title);
    await stop('grain-stock');
});
