import {newCooperative} from '../../../test/server/cooperative';
import {importStock} from '../../../test/server/harvest';
import {importFile} from '../../../test/server/imports';
import {addMember} from '../../../test/server/members';

describe('grain stock', () => {
    test('adds up what is and is not for sale, by product and harvest year', async () => {
        const cooperative = newCooperative();
        const {registration, get} = addMember(cooperative);
        await importStock(cooperative, [
            {registration, harvest_year: 2025, for_sale: 'no', tonnes: 12},
            {registration, for_sale: 'yes', tonnes: '0,1'},
            {registration, for_sale: 'no', tonnes: '0,2'},
        ]);

        const reply = await get('/grain-stock');

        expect(reply.body.items).toEqual([
            {product: 'Soybean', harvestYear: 2026, tonnes: 0.3, forSaleTonnes: 0.1},
            {product: 'Soybean', harvestYear: 2025, tonnes: 12, forSaleTonnes: 0},
        ]);
    });

    test("holds neither another member's grain nor the cooperative's", async () => {
        const cooperative = newCooperative();
        const member = addMember(cooperative);
        await importStock(cooperative, [{registration: addMember(cooperative).registration}, {}]).expect(200);

        const reply = await member.get('/grain-stock');

        expect(reply.body.items).toEqual([]);
    });
});

describe('grain for sale', () => {
    test("tells the member's own from the cooperative's", async () => {
        const cooperative = newCooperative();
        const member = addMember(cooperative);
        await importStock(cooperative, [{tonnes: 900}, {registration: member.registration, tonnes: 30}]);

        const reply = await member.get('/grain-for-sale');

        expect(reply.body.items).toEqual([
            {owner: 'member', product: 'Soybean', tonnes: 30},
            {owner: 'cooperative', product: 'Soybean', tonnes: 900},
        ]);
    });

    test('counts only what is for sale, from every harvest year', async () => {
        const cooperative = newCooperative();
        await importStock(cooperative, [{tonnes: 30}, {harvest_year: 2025, tonnes: 5}, {for_sale: 'no', tonnes: 100}]);

        const reply = await addMember(cooperative).get('/grain-for-sale');

        expect(reply.body.items).toEqual([{owner: 'cooperative', product: 'Soybean', tonnes: 35}]);
    });
});

describe('a grain-stock file', () => {
    test.each(['/grain-stock', '/grain-for-sale'])('takes a lot off %s by sending it as zero', async path => {
        const cooperative = newCooperative();
        const {registration, get} = addMember(cooperative);
        await importStock(cooperative, [{registration}]).expect(200);

        await importStock(cooperative, [{registration, tonnes: 0}]);

        expect((await get(path)).body.items).toEqual([]);
    });

    test("changes nothing the second time, also for the cooperative's lots", async () => {
        const cooperative = newCooperative();
        const lines = [{}, {registration: addMember(cooperative).registration}];
        await importStock(cooperative, lines);

        const reply = await importStock(cooperative, lines);

        expect(reply.body).toEqual({rows: 2, changed: 0});
    });

    test("is the cooperative's when it has no registration column", async () => {
        const cooperative = newCooperative();

        await importFile(cooperative, 'grain-stock', 'product;harvest_year;for_sale;tonnes\nCorn;2026/27;sim;96,3');

        const reply = await addMember(cooperative).get('/grain-for-sale');
        expect(reply.body.items).toEqual([{owner: 'cooperative', product: 'Corn', tonnes: 96.3}]);
    });

    test("never takes an unknown member's grain for the cooperative's", async () => {
        const reply = await importStock(newCooperative(), [{registration: '999'}]);

        expect(reply.body.problems).toMatchObject([{line: 2, column: 'registration'}]);
    });
});
