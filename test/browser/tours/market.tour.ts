import {HELENA} from '../../../dev/sample/people';
import {tour} from '../support/tour';

tour('market', async ({page, phone, server, texts, stop}) => {
    const tap = name => page.getByRole('button', {name}).first().click();
    const choose = name => page.getByRole('radio', {name}).click();

    await phone.openAs(HELENA);
    await page.getByRole('tab', {name: texts.tabs.Financial}).click();
    await tap(texts.surplus.title);
    await stop('surplus');
    server.setFault({kind: 'down'});
    await tap(texts.surplus.exportPdf);
    await stop('surplus-export-failed');
    server.setFault(null);
    await tap(texts.common.back);

    await tap(texts.market.title);
    await stop('market-quotes');
    await choose(texts.grainForSale.title);
    await stop('market-grain');
    await choose(texts.news.title);
    await stop('market-news');
    await tap(/Soybean firms|Soja sobe/);
    await stop('market-article');
    await tap(texts.common.back);

    await phone.set({offline: true});
    await choose(texts.quotes.title);
    await stop('market-offline');
});
