import {HOUR} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {handOut, importBalance, SOY, UNIT_CODE, withPickup} from '../../../test/server/seeds';

const LONG_AGO = '2020-01-01T00:00:00Z';

async function readHandOuts(cooperative, after = LONG_AGO) {
    return (await cooperative.office.get('/admin/hand-outs').query({after}).expect(200)).body;
}

test('the ERP reads what really left, and the moment up to which the list is complete', async () => {
    const {cooperative, member, pickup} = await withPickup();
    cooperative.setTime('2027-01-12T11:20:00Z');
    await handOut(cooperative, pickup, 32);
    cooperative.advance(HOUR);

    expect(await readHandOuts(cooperative)).toEqual({
        items: [
            {
                code: pickup.code,
                handedOutAt: '2027-01-12T11:20:00.000Z',
                registration: member.registration,
                unitCode: UNIT_CODE,
                productCode: SOY,
                unit: 'bag',
                quantity: 32,
            },
        ],
        upTo: '2027-01-12T12:20:00.000Z',
    });
});

test('hand-outs come oldest first, whatever the order of booking', async () => {
    const {cooperative, member, pickup} = await withPickup({quantity: 10});
    await handOut(cooperative, await member.addPickup({quantity: 5}));
    cooperative.advance(HOUR);
    await handOut(cooperative, pickup);

    const {items} = await readHandOuts(cooperative);

    expect(items.map(item => item.quantity)).toEqual([5, 10]);
});

test('an item of which nothing left is not listed', async () => {
    const {cooperative, pickup} = await withPickup();

    await handOut(cooperative, pickup, 0).expect(200);

    expect((await readHandOuts(cooperative)).items).toEqual([]);
});

describe.each([
    ['in the same millisecond as', 0],
    ['after the clock was set back behind', -HOUR],
])("a hand-out %s the ERP's read", (_when, clockChange) => {
    async function handOutsAroundARead() {
        const {cooperative, member, pickup} = await withPickup({quantity: 10});
        await handOut(cooperative, pickup);
        const {upTo} = await readHandOuts(cooperative);
        cooperative.advance(clockChange);
        await handOut(cooperative, await member.addPickup({quantity: 5}));
        return {cooperative, member, upTo};
    }

    test('is the only one in the next read', async () => {
        const {cooperative, upTo} = await handOutsAroundARead();

        const {items} = await readHandOuts(cooperative, upTo);

        expect(items).toMatchObject([{quantity: 5}]);
    });

    test('is added to the file that follows that read', async () => {
        const {cooperative, member, upTo} = await handOutsAroundARead();

        await importBalance(cooperative, member, {withdrawn: 70}, {asOf: upTo}).expect(200);

        expect((await member.balance()).withdrawn).toBe(75);
    });

    test('is not added to the file that follows the next read', async () => {
        const {cooperative, member, upTo} = await handOutsAroundARead();
        const next = await readHandOuts(cooperative, upTo);

        await importBalance(cooperative, member, {withdrawn: 75}, {asOf: next.upTo}).expect(200);

        expect((await member.balance()).withdrawn).toBe(75);
    });
});

test("a hand-out in the millisecond of a file's asOf survives a repeat of that file", async () => {
    const {cooperative, member, pickup} = await withPickup({quantity: 10});
    await importBalance(cooperative, member, {withdrawn: 60});
    await handOut(cooperative, pickup);

    await importBalance(cooperative, member, {withdrawn: 60}).expect(200);

    expect((await member.balance()).withdrawn).toBe(70);
});

test('after is required', async () => {
    const reply = await newCooperative().office.get('/admin/hand-outs');

    expect(reply.body.fields).toEqual({after: 'required'});
});
