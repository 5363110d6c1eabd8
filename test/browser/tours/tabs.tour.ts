import {HELENA} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('tabs', async ({page, phone, texts, stop}) => {
    await phone.openAs(HELENA);
    await stop('home');
    await page.getByRole('searchbox').fill('soja');
    await stop('home-search');

    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await stop('financial');

    await page.getByRole('tab', {name: texts.tabs.Operational}).click();
    await stop('operational');

    await page.getByRole('tab', {name: texts.tabs.MyArea}).click();
    await stop('my-area');
});
