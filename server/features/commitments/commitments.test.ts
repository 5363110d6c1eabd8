import {allItems, newFinances} from '../../../test/server/money';

const descriptionsOf = page => page.items.map(commitment => commitment.description);

test.each([
    ['2027-01-15T23:59:00-03:00', 'open'],
    ['2027-01-16T00:00:00-03:00', 'overdue'],
])('at %s, an unpaid commitment due on 15 January is %s', async (now, status) => {
    const {cooperative, importCommitments, commitments} = newFinances();
    await importCommitments({due_date: '2027-01-15'});

    cooperative.setTime(now);

    expect((await commitments()).items).toMatchObject([{status}]);
});

test('overdue ones come first, then the soonest, then the last paid', async () => {
    const {importCommitments, commitments} = newFinances();
    await importCommitments(
        {description: 'Paid long ago', due_date: '2026-10-01', status: 'paid'},
        {description: 'Later', due_date: '2027-03-01'},
        {description: 'Just paid', due_date: '2027-01-02', status: 'paid'},
        {description: 'Soon', due_date: '2027-01-15'},
        {description: 'Late', due_date: '2027-01-04'},
    );

    expect(descriptionsOf(await commitments())).toEqual(['Late', 'Soon', 'Later', 'Just paid', 'Paid long ago']);
});

test('the totals count what is not paid yet', async () => {
    const {importCommitments, commitments} = newFinances();
    await importCommitments(
        {amount: '100'},
        {amount: '20', status: 'overdue'},
        {amount: '3', status: 'paid'},
        {amount: '500', kind: 'receivable'},
    );

    expect(await commitments()).toMatchObject({payableCents: 120_00, receivableCents: 500_00});
});

test('the list can be kept to one kind', async () => {
    const {importCommitments, commitments} = newFinances();
    await importCommitments({description: 'Fertiliser'}, {description: 'Soybean sale', kind: 'receivable'});

    expect(descriptionsOf(await commitments({kind: 'receivable'}))).toEqual(['Soybean sale']);
});

test('a later file marks a commitment paid', async () => {
    const {importCommitments, commitments} = newFinances();
    await importCommitments({reference: 'C1'});

    await importCommitments({reference: 'C1', status: 'Paid'});

    expect((await commitments()).items).toMatchObject([{status: 'paid'}]);
});

test('a commitment sent again as 0 is no longer shown', async () => {
    const {importCommitments, commitments} = newFinances();
    await importCommitments({reference: 'C1'});

    await importCommitments({reference: 'C1', amount: '0'});

    expect((await commitments()).items).toEqual([]);
});

test('the same file again changes nothing', async () => {
    const {importCommitments} = newFinances();
    await importCommitments({reference: 'C1'});

    expect((await importCommitments({reference: 'C1'})).body).toEqual({rows: 1, changed: 0});
});

test('the pages hold every commitment once', async () => {
    const {importCommitments, commitments} = newFinances();
    const rows = Array.from({length: 130}, (_, index) => ({
        description: `${index}`,
        status: index < 70 ? 'open' : 'paid',
    }));
    await importCommitments(...rows);

    const items = await allItems(commitments);

    expect(items).toMatchObject(rows);
});

test("another member's commitments stay out", async () => {
    const {cooperative, commitments} = newFinances();
    await newFinances(cooperative).importCommitments({});

    expect(await commitments()).toMatchObject({items: [], payableCents: 0});
});

test('the next commitment is the unpaid one that is due first', async () => {
    const {member, importCommitments} = newFinances();
    await importCommitments(
        {due_date: '2027-02-01'},
        {due_date: '2027-01-15'},
        {due_date: '2027-01-10', status: 'paid'},
    );

    const reply = await member.get('/commitments/next');

    expect(reply.body.commitment).toMatchObject({dueDate: '2027-01-15'});
});

test('a member who has paid everything has no next commitment', async () => {
    const {cooperative, member, importCommitments} = newFinances();
    await importCommitments({status: 'paid'});
    await newFinances(cooperative).importCommitments({status: 'open'});

    const reply = await member.get('/commitments/next');

    expect(reply.body).toEqual({commitment: null});
});
