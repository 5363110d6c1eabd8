import {newCooperative} from '../../../test/server/cooperative';
import {importRates} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';

async function ratesOf(cooperative) {
    return (await addMember(cooperative).get('/exchange-rates')).body;
}

test('members get the rates of the last 30 days, oldest first', async () => {
    const cooperative = newCooperative();

    await importRates(cooperative, 'USD', {'7/1/2027': '5,4210', '8/12/2026': '5,27', '7/12/2026': '5,25'});

    expect(await ratesOf(cooperative)).toEqual({
        from: '2026-12-08',
        to: '2027-01-07',
        items: [
            {
                currency: 'USD',
                points: [
                    {date: '2026-12-08', rate: 5.27},
                    {date: '2027-01-07', rate: 5.421},
                ],
            },
        ],
    });
});

test('the dollar comes before other currencies', async () => {
    const cooperative = newCooperative();
    await importRates(cooperative, 'EUR', {'2027-01-07': '6,16'});
    await importRates(cooperative, 'USD', {'2027-01-07': '5,42'});

    const {items} = await ratesOf(cooperative);

    expect(items.map(item => item.currency)).toEqual(['USD', 'EUR']);
});

test('a rate sent again replaces that of its day, whatever the case of its currency', async () => {
    const cooperative = newCooperative();
    await importRates(cooperative, 'USD', {'2027-01-07': '5,42'});

    await importRates(cooperative, 'usd', {'2027-01-07': '5,43'});

    expect((await ratesOf(cooperative)).items).toMatchObject([{currency: 'USD', points: [{rate: 5.43}]}]);
});

test('a rate of 0 takes back that of its day', async () => {
    const cooperative = newCooperative();
    await importRates(cooperative, 'USD', {'2027-01-07': '5,42'});

    await importRates(cooperative, 'USD', {'2027-01-07': '0'});

    expect((await ratesOf(cooperative)).items).toEqual([]);
});

test('the same file again changes nothing', async () => {
    const cooperative = newCooperative();
    await importRates(cooperative, 'PYG', {'2027-01-07': '0,0007012'});

    const reply = await importRates(cooperative, 'PYG', {'2027-01-07': '0,0007012'});

    expect(reply.body).toEqual({rows: 1, changed: 0});
});

test.each([
    ['a currency that is not a code', 'Dólar', {'2027-01-07': '5,42'}, 'currency'],
    ['a date after today', 'USD', {'2027-01-08': '5,42'}, 'date'],
    ['a negative rate', 'USD', {'2027-01-07': '-5,42'}, 'rate'],
    ['a date that cannot be read', 'USD', {yesterday: '5,42'}, 'date'],
])('%s is refused', async (_problem, currency, rates, column) => {
    const reply = await importRates(newCooperative(), currency, rates);

    expect(reply.body.problems).toMatchObject([{line: 2, column}]);
});
