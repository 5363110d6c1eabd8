import {newCooperative} from '../../../test/server/cooperative';
import {importQuotes} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';

const CARNIVAL = ['2027-02-08', '2027-02-09'];

async function quotesOf(cooperative) {
    return (await addMember(cooperative).get('/quotes')).body.items;
}

function putHolidays(cooperative, dates) {
    return cooperative.office.put('/admin/market-holidays', {dates});
}

describe('the quotes file', () => {
    test('a quote reaches members with the moment until which it is fresh', async () => {
        const cooperative = newCooperative();

        await importQuotes(cooperative, [{price: 'R$ 128,50', change_pct: '-0,45%'}]);

        expect(await quotesOf(cooperative)).toEqual([
            {
                symbol: 'SOY',
                name: 'Soybean',
                unit: '60 kg bag',
                price: 128.5,
                changePct: -0.45,
                asOf: '2027-01-07T11:30:00.000Z',
                delayed: false,
                freshUntil: '2027-01-09T03:00:00.000Z',
            },
        ]);
    });

    test.each([
        ['a newer quote replaces the stored one', '08:45', 130],
        ['a quote of the same moment corrects the stored one', '08:30', 130],
        ['an older quote does not replace the stored one', '08:29', 128.5],
    ])('%s', async (_rule, time, price) => {
        const cooperative = newCooperative();
        await importQuotes(cooperative);

        await importQuotes(cooperative, [{price: '130', as_of: `2027-01-07 ${time}`}]).expect(200);

        expect(await quotesOf(cooperative)).toMatchObject([{price}]);
    });

    test('the same file again changes nothing', async () => {
        const cooperative = newCooperative();
        await importQuotes(cooperative);

        const reply = await importQuotes(cooperative);

        expect(reply.body).toEqual({rows: 1, changed: 0});
    });

    test('quotes keep the order in which their symbols first arrived', async () => {
        const cooperative = newCooperative();
        await importQuotes(cooperative);

        await importQuotes(cooperative, [{symbol: 'CORN'}, {symbol: 'SOY', price: '130'}]);

        expect(await quotesOf(cooperative)).toMatchObject([{symbol: 'SOY'}, {symbol: 'CORN'}]);
    });

    test('a price of 0 takes a quote off the list', async () => {
        const cooperative = newCooperative();
        await importQuotes(cooperative);

        await importQuotes(cooperative, [{price: '0'}]);

        expect(await quotesOf(cooperative)).toEqual([]);
    });

    test.each([
        ['as_of', '2027-01-08 00:00'],
        ['price', '-128,50'],
        ['change_pct', '1001'],
    ])('%s cannot be %s', async (column, value) => {
        const reply = await importQuotes(newCooperative(), [{[column]: value}]);

        expect(reply.body.problems).toMatchObject([{line: 2, column}]);
    });
});

describe('a quote is delayed when its date is before the previous trading day', () => {
    test.each([
        ['Monday’s is fresh to the end of Tuesday', '2027-02-01 09:00', '2027-02-02T23:59', false],
        ['Monday’s is delayed from the start of Wednesday', '2027-02-01 23:30', '2027-02-03T00:00', true],
        ['Thursday’s is delayed on Saturday', '2027-01-28 17:00', '2027-01-30T09:00', true],
        ['Friday’s is fresh on Monday', '2027-01-29 17:00', '2027-02-01T18:00', false],
        ['Sunday’s is delayed on Tuesday', '2027-01-31 10:00', '2027-02-02T09:00', true],
        ['Friday’s is fresh on the Wednesday after Carnival', '2027-02-05 17:00', '2027-02-10T23:59', false],
        ['Friday’s is delayed on the Thursday after Carnival', '2027-02-05 17:00', '2027-02-11T00:00', true],
    ])('%s', async (_rule, asOf, now, delayed) => {
        const cooperative = newCooperative({now: `${now}:00-03:00`});
        await putHolidays(cooperative, CARNIVAL);

        await importQuotes(cooperative, [{as_of: asOf}]);

        expect(await quotesOf(cooperative)).toMatchObject([{delayed}]);
    });
});

describe('market holidays', () => {
    test('they also count for quotes that arrived before them', async () => {
        const cooperative = newCooperative({now: '2027-02-10T12:00:00-03:00'});
        await importQuotes(cooperative, [{as_of: '2027-02-05 17:00'}]);

        await putHolidays(cooperative, CARNIVAL);

        expect(await quotesOf(cooperative)).toMatchObject([{delayed: false}]);
    });

    test('a new list replaces the old one', async () => {
        const cooperative = newCooperative();
        await putHolidays(cooperative, ['2027-01-01']);
        await putHolidays(cooperative, CARNIVAL);

        const reply = await cooperative.office.get('/admin/market-holidays');

        expect(reply.body.dates).toEqual(CARNIVAL);
    });

    test('a date that comes twice is kept once', async () => {
        const reply = await putHolidays(newCooperative(), [...CARNIVAL, ...CARNIVAL]);

        expect(reply.body.dates).toEqual(CARNIVAL);
    });

    test('a date that does not exist is refused', async () => {
        const reply = await putHolidays(newCooperative(), ['2027-02-30']);

        expect(reply.body.fields).toEqual({'dates.0': 'invalid'});
    });
});
