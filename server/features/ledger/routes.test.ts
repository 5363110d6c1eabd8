import {addGrant, revokeGrant} from '../../../test/server/grants';
import {addMember} from '../../../test/server/members';
import {allItems, newFinances} from '../../../test/server/money';

const descriptionsOf = statement => statement.items.map(entry => entry.description);

test('an account with no entries has a balance of 0', async () => {
    const {statement} = newFinances();

    expect(await statement()).toMatchObject({items: [], balanceCents: 0, availableCents: 0, creditsCents: 0});
});

test("a line's balance is the running sum, by date and then order of arrival", async () => {
    const {importEntries, statement} = newFinances();
    await importEntries({date: '2027-01-06', amount: '-30'}, {date: '2027-01-04', amount: '100'});
    await importEntries({date: '2027-01-06', amount: '5,50'});

    const {items} = await statement();

    expect(items).toMatchObject([
        {date: '2027-01-06', amountCents: 5_50, balanceCents: 75_50},
        {date: '2027-01-06', amountCents: -30_00, balanceCents: 70_00},
        {date: '2027-01-04', amountCents: 100_00, balanceCents: 100_00},
    ]);
});

test('the statement covers the last 30 days by default, today included', async () => {
    const {importEntries, statement} = newFinances();
    await importEntries({date: '2026-12-08'}, {date: '2026-12-09'}, {date: '2027-01-07'});

    const {items} = await statement();

    expect(items.map(entry => entry.date)).toEqual(['2027-01-07', '2026-12-09']);
});

test("today is the cooperative's, also when it is tomorrow in UTC", async () => {
    const {cooperative, statement} = newFinances();
    cooperative.setTime('2027-01-07T23:30:00-03:00');

    expect(await statement()).toMatchObject({from: '2026-12-09', to: '2027-01-07'});
});

test("a period has its own credits and debits, beside today's balance", async () => {
    const {importEntries, statement} = newFinances();
    await importEntries(
        {date: '2026-10-31', amount: '1000'},
        {date: '2026-11-01', amount: '200'},
        {date: '2026-11-30', amount: '-50'},
        {date: '2026-12-01', amount: '-7'},
    );

    const november = await statement({from: '2026-11-01', to: '2026-11-30'});

    expect(november).toMatchObject({creditsCents: 200_00, debitsCents: 50_00, balanceCents: 1143_00});
});

test('an entry of 0 is not shown', async () => {
    const {importEntries, statement} = newFinances();
    await importEntries({description: 'Sale'}, {description: 'Taken back', amount: '0'});

    expect(descriptionsOf(await statement())).toEqual(['Sale']);
});

test('the pages hold every entry once, with no break in the balance', async () => {
    const {importEntries, statement} = newFinances();
    await importEntries(
        ...Array.from({length: 120}, (_, index) => ({date: `2027-01-0${(index % 3) + 1}`, amount: '1'})),
    );

    const entries = await allItems(statement);

    expect(entries.map(entry => entry.balanceCents)).toEqual(
        Array.from({length: 120}, (_, index) => (120 - index) * 100),
    );
});

test("the first page has the whole period's totals", async () => {
    const {importEntries, statement} = newFinances();
    await importEntries(...Array.from({length: 60}, () => ({amount: '1'})));

    expect(await statement()).toMatchObject({creditsCents: 60_00, items: {length: 50}});
});

test("another member's entries stay out", async () => {
    const {cooperative, statement} = newFinances();
    await newFinances(cooperative).importEntries({});

    expect(await statement()).toMatchObject({items: [], balanceCents: 0});
});

test.each([
    ['from=2027-01-05&to=2027-01-04', {to: 'beforeFrom'}],
    ['from=2027-02-30', {from: 'invalid'}],
    ['cursor=12', {cursor: 'invalid'}],
])('?%s is refused', async (query, fields) => {
    const {member} = newFinances();

    const reply = await member.get(`/statement?${query}`).expect(422);

    expect(reply.body.fields).toEqual(fields);
});

describe("a holder's statement", () => {
    async function sharedWithDelegate(functions) {
        const {cooperative, member: holder, importEntries} = newFinances();
        await importEntries({description: 'Wheat sale'});
        const delegate = addMember(cooperative);
        addGrant(cooperative, holder, delegate, functions);
        return {
            read: () => delegate.get(`/statement?holderId=${holder.id}`),
            revoke: () => revokeGrant(cooperative, holder, delegate),
        };
    }

    test('opens for whoever was granted it', async () => {
        const {read} = await sharedWithDelegate(['statement']);

        expect(descriptionsOf((await read()).body)).toEqual(['Wheat sale']);
    });

    test('stays closed to a grantee of other functions', async () => {
        const {read} = await sharedWithDelegate(['harvest_loads', 'fund_request']);

        expect((await read()).body.error).toBe('noAccess');
    });

    test('closes when the grant is revoked', async () => {
        const {read, revoke} = await sharedWithDelegate(['statement']);

        revoke();

        expect((await read()).body.error).toBe('noAccess');
    });
});
