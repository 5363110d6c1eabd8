import {newCooperative} from '../../../test/server/cooperative';
import {importFile} from '../../../test/server/imports';
import {importSurplus} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';
import {newFinances} from '../../../test/server/money';
import {importBalance} from '../../../test/server/seeds';

const LOT = {product: 'Feijão', harvest_year: 2026, for_sale: 'yes', tonnes: 77};

describe('a code', () => {
    test.each(['2.210', '2,210', '2 210', '2210.0', '2.210,00'])(
        '2210 saved as %s does not post its entry twice',
        async reference => {
            const finances = newFinances();
            await finances.importEntries({reference: '2210'});

            const reply = await finances.importEntries({reference});

            expect(reply.body.problems).toMatchObject([
                {column: 'reference', message: expect.stringContaining('spreadsheet')},
            ]);
        },
    );

    test.each([
        ['01.002.003', {}],
        ['101.001', {exactCodes: true}],
    ])('%s is stored as written, with the parameters %j', async (productCode, query) => {
        const cooperative = newCooperative();
        const member = addMember(cooperative);

        await importBalance(cooperative, member, {product_code: productCode}, query);

        expect((await member.get('/balances')).body.items).toMatchObject([{productCode}]);
    });
});

describe('a name in another case, or without its accents,', () => {
    test('replaces the same surplus line', async () => {
        const cooperative = newCooperative();
        const member = addMember(cooperative);
        await importSurplus(cooperative, member, 2025, {Feijão: '10'});

        await importSurplus(cooperative, member, 2025, {FEIJAO: '12'});

        expect((await member.get('/surplus/2025')).body.lines).toEqual([{activity: 'Feijão', cents: 1200}]);
    });

    test('replaces the same grain', async () => {
        const cooperative = newCooperative();
        await importFile(cooperative, 'grain-stock', [LOT]);

        await importFile(cooperative, 'grain-stock', [{...LOT, product: 'FEIJÃO', tonnes: 70}]);

        expect((await addMember(cooperative).get('/grain-for-sale')).body.items).toMatchObject([
            {product: 'Feijão', tonnes: 70},
        ]);
    });

    test('is the same key twice within one file', async () => {
        const reply = await importFile(newCooperative(), 'grain-stock', [LOT, {...LOT, product: 'feijao'}]);

        expect(reply.body.problems).toMatchObject([{line: 3}]);
    });
});

test("a misnamed registration column does not make a member's grain the cooperative's", async () => {
    const reply = await importFile(newCooperative(), 'grain-stock', [{matricula: '1001', ...LOT}]);

    expect(reply.body.problems).toMatchObject([{line: 1, column: 'registration'}]);
});
