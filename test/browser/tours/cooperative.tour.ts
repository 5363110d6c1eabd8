import {HELENA} from '../../../dev/sample/people';
import {expect} from '../support/test';
import {tour} from '../support/tour';

tour('cooperative', async ({page, phone, texts, stop}) => {
    const press = (name: string | RegExp) => page.getByRole('button', {name}).click();
    const samplePage = (number: number) => page.getByRole('article').getByRole('heading', {name: String(number)});
    const followLink = () => page.getByRole('article').getByRole('link').first().click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await press(texts.externalContent.title);
    await stop('external-content');

    await press(/Research results|Resultados de pesquisa/);
    await followLink();
    await expect(samplePage(2)).toBeVisible();
    await stop('browser');

    await press(texts.browser.previousPage);
    await expect(samplePage(1)).toBeVisible();

    await phone.set({offline: true});
    await followLink();
    await expect(phone.text(texts.browser.offlineHint)).toBeVisible();
    await stop('browser-offline');

    await phone.set({offline: false});
    await press(texts.common.retry);
    await expect(samplePage(1)).toBeVisible();
    await press(texts.common.close);

    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await press(texts.calendar.title);
    await stop('calendar');

    await page.getByRole('checkbox', {name: texts.calendar.eventCount(2)}).click();
    await stop('calendar-day');

    await press(texts.calendar.nextMonth);
    await press(texts.calendar.nextMonth);
    await stop('calendar-empty');

    await page.getByRole('button', {name: texts.common.back, exact: true}).click();
    await press(texts.program.title);
    await stop('program');
});
