import {DAY} from '../../../../domain/dates';
import {newPhone} from '../../../../test/app/phone';
import {settle} from '../../../../test/app/settle';
import {choose, openFunction, pullToRefresh, tap, visible} from '../../../../test/app/user';
import {importFile} from '../../../../test/server/imports';
import {importQuotes, importRates, putArticle} from '../../../../test/server/market';

async function openMarket(phone) {
    await phone.launchSignedIn();
    await openFunction('Financial', 'Market');
}

async function reopenWithNoSignal(phone) {
    await phone.setOnline(false);
    await phone.launch();
    await openFunction('Financial', 'Market');
}

describe('quotes', () => {
    test('a quote shows its unit, time, price and change, unrounded', async () => {
        const phone = await newPhone();
        await importQuotes(phone.cooperative, [{name: 'Milk', unit: 'litre', price: '2,4375', change_pct: '-0,04'}]);

        await openMarket(phone);

        for (const text of ['Milk', 'litre · 08:30', 'R$ 2.4375', '−0.04%']) {
            expect(visible().getByText(text)).toBeOnTheScreen();
        }
    });

    test('only an old quote is labelled delayed', async () => {
        const phone = await newPhone();
        await importQuotes(phone.cooperative, [{symbol: 'SOY'}, {symbol: 'BARLEY', as_of: '2027-01-04 17:00'}]);

        await openMarket(phone);

        expect(visible().getAllByText('delayed')).toHaveLength(1);
    });

    test('with no signal, the saved quotes and rates show under one banner with their time', async () => {
        const phone = await newPhone();
        await importQuotes(phone.cooperative);
        await importRates(phone.cooperative, 'USD', {'2027-01-07': '5,4210'});
        await openMarket(phone);

        await reopenWithNoSignal(phone);

        for (const text of [/as of/, 'R$ 128.50', /R\$ 5\.4210/]) {
            expect(visible().getByText(text)).toBeOnTheScreen();
        }
    });

    test('a saved quote turns delayed with no signal', async () => {
        const phone = await newPhone();
        await importQuotes(phone.cooperative);
        await openMarket(phone);
        phone.cooperative.advance(2 * DAY);

        await reopenWithNoSignal(phone);

        expect(visible().getByText('delayed')).toBeOnTheScreen();
    });
});

describe('the exchange rate', () => {
    test('it shows the latest rate and its change from the one before', async () => {
        const phone = await newPhone();
        await importRates(phone.cooperative, 'USD', {'2027-01-04': '4,80', '2027-01-06': '5', '2027-01-07': '5,10'});

        await openMarket(phone);

        expect(visible().getByText('R$ 5.1000 +2.0%')).toBeOnTheScreen();
    });

    test('choosing a currency charts it', async () => {
        const phone = await newPhone();
        await importRates(phone.cooperative, 'USD', {'2027-01-07': '5,42'});
        await importRates(phone.cooperative, 'EUR', {'2027-01-06': '6,20', '2027-01-07': '6,16'});
        await openMarket(phone);

        await choose('EUR');

        expect(visible().getByLabelText('Chart of the rate. Lowest R$ 6.1600, highest R$ 6.2000.')).toBeOnTheScreen();
    });

    test('with no rates, it says so', async () => {
        await openMarket(await newPhone());

        expect(visible().getByText('No recent exchange rates')).toBeOnTheScreen();
    });

    test('pulling the quotes refreshes it too', async () => {
        const phone = await newPhone();
        await openMarket(phone);
        await importRates(phone.cooperative, 'USD', {'2027-01-07': '5,42'});

        await pullToRefresh();

        expect(visible().getByText('R$ 5.4200')).toBeOnTheScreen();
    });
});

describe('news', () => {
    test('a headline opens the whole article', async () => {
        const phone = await newPhone();
        await putArticle(phone.cooperative, 'soy', {
            title: 'Soybean firms',
            body: 'Prices rose.\r\n\r\nSell in parts.',
        });
        await openMarket(phone);
        await choose('News');

        await tap('Soybean firms');

        expect(visible().getByText('Sell in parts.')).toBeOnTheScreen();
    });

    test('a notification’s link opens its article', async () => {
        const phone = await newPhone();
        const {id} = (await putArticle(phone.cooperative, 'soy', {body: 'Sell in parts.'})).body;
        await phone.launchSignedIn();

        await phone.tapAlert(`market/${id}`);
        await settle();

        expect(visible().getByText('Sell in parts.')).toBeOnTheScreen();
    });
});

test('grain for sale shows whose it is, in tonnes and in bags', async () => {
    const phone = await newPhone();
    await importFile(phone.cooperative, 'grain-stock', [
        {registration: phone.member.registration, product: 'Corn', harvest_year: 2026, for_sale: 'yes', tonnes: '31,5'},
    ]);
    await openMarket(phone);

    await choose('Grain for sale');

    for (const text of ['Your grain', 'Corn', '31.5 t', '525 bags']) {
        expect(visible().getByText(text)).toBeOnTheScreen();
    }
});

describe('the ticker on Home', () => {
    test('a quote opens the market', async () => {
        const phone = await newPhone();
        await importQuotes(phone.cooperative);
        await phone.launchSignedIn();

        await tap('Soybean');

        expect(visible().getByText('Exchange rate')).toBeOnTheScreen();
    });

    test('it is left out when there are no quotes', async () => {
        const phone = await newPhone();

        await phone.launchSignedIn();

        expect(visible().queryByText('Quotes')).toBeNull();
    });
});
