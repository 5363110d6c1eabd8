import fc from 'fast-check';
import {newFinances} from '../../../test/server/money';

const balancesOf = statement => statement.items.map(entry => entry.balanceCents);

test('the same file again changes nothing', async () => {
    const {importEntries} = newFinances();
    await importEntries({reference: 'L1'});

    const reply = await importEntries({reference: 'L1'});

    expect(reply.body).toEqual({rows: 1, changed: 0});
});

test("an entry cannot be dated after the cooperative's today", async () => {
    const {cooperative, importEntries} = newFinances();
    cooperative.setTime('2027-01-07T23:30:00-03:00');

    const reply = await importEntries({date: '2027-01-07'}, {date: '2027-01-08'}).expect(422);

    expect(reply.body.problems).toEqual([
        {line: 3, column: 'date', message: 'An entry cannot be dated after today (2027-01-07).'},
    ]);
});

test('an unreadable date is one problem', async () => {
    const {importEntries} = newFinances();

    const reply = await importEntries({date: 'yesterday'}).expect(422);

    expect(reply.body.problems).toEqual([{line: 2, column: 'date', message: expect.stringContaining('is not a date')}]);
});

test('a corrected amount changes every balance after it', async () => {
    const {importEntries, statement} = newFinances();
    await importEntries({reference: 'L1', date: '2027-01-04', amount: '100'}, {date: '2027-01-05', amount: '-30'});

    await importEntries({reference: 'L1', date: '2027-01-04', amount: 'R$ -1.234,50'});

    expect(balancesOf(await statement())).toEqual([-1264_50, -1234_50]);
});

test('an entry moved to a later date leaves the balances in between', async () => {
    const {importEntries, statement} = newFinances();
    await importEntries({reference: 'L1', date: '2027-01-04', amount: '100'}, {date: '2027-01-05', amount: '-30'});

    await importEntries({reference: 'L1', date: '2027-01-06', amount: '100'});

    expect(balancesOf(await statement())).toEqual([70_00, -30_00]);
});

test('one file adds up each member apart', async () => {
    const first = newFinances();
    const second = newFinances(first.cooperative);

    await first.importEntries({amount: '100'}, {registration: second.member.registration, amount: '7'});

    expect([balancesOf(await first.statement()), balancesOf(await second.statement())]).toEqual([[100_00], [7_00]]);
});

test('after any files, each balance is the one before it plus its own amount', async () => {
    const entry = fc.record({
        reference: fc.constantFrom('A', 'B', 'C', 'D', 'E', 'F'),
        date: fc.integer({min: 1, max: 4}).map(day => `2027-01-0${day}`),
        amount: fc.integer({min: -5, max: 5}),
    });
    const file = fc.uniqueArray(entry, {selector: row => row.reference, minLength: 1});
    const {cooperative} = newFinances();

    const holds = fc.asyncProperty(fc.array(file, {minLength: 2, maxLength: 4}), async files => {
        const {importEntries, statement} = newFinances(cooperative);
        for (const rows of files) {
            await importEntries(...rows).expect(200);
        }

        const {items, balanceCents} = await statement();

        const sumFrom = start => items.slice(start).reduce((sum, item) => sum + item.amountCents, 0);
        expect(balancesOf({items})).toEqual(items.map((_, index) => sumFrom(index)));
        expect(balanceCents).toBe(sumFrom(0));
    });
    await fc.assert(holds, {seed: 7, numRuns: 30});
});
