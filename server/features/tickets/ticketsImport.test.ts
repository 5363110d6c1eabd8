import {importTickets, IN_QUEUE, ticketLine, ticketsOf, withGrower, withTickets} from '../../../test/server/harvest';
import {importFile} from '../../../test/server/imports';
import {addUnit} from '../../../test/server/seeds';

function without(columns, line) {
    return Object.fromEntries(Object.entries(line).filter(([column]) => !columns.includes(column)));
}

test('a file as a Brazilian spreadsheet saves it is read', async () => {
    const {cooperative, member} = withGrower();
    const file = [
        'Unit Code;Harvest Year;Number;Registration;Product;Date;Gross kg;Tare kg;Moisture pct;Impurity pct;Load Status',
        `CENTRAL;2026/27;7;${member.registration};Soja;7/1/2027 7:10;30.010;12.000;16,8%;1,8%;Closed`,
    ].join('\r\n');

    await importFile(cooperative, 'tickets', file, {decimal: 'comma'});

    expect(await ticketsOf(member)).toMatchObject([
        {harvestYear: 2026, date: '2027-01-07T10:10:00.000Z', adjustedNetKg: 17110},
    ]);
});

test('a load that moves on stays the same ticket', async () => {
    const {cooperative, member} = await withTickets([IN_QUEUE]);
    const [{id}] = await ticketsOf(member);

    await importTickets(cooperative, member, [{load_status: 'closed'}]);

    expect(await ticketsOf(member)).toMatchObject([{id, loadStatus: 'closed', adjustedNetKg: 17280}]);
});

test('the same file again changes nothing', async () => {
    const lines = [{number: '1'}, {number: '2', ...IN_QUEUE}];
    const {cooperative, member} = await withTickets(lines);

    const reply = await importTickets(cooperative, member, lines);

    expect(reply.body).toEqual({rows: 2, changed: 0});
});

test('a number may come again at another unit or in another harvest year', async () => {
    const {cooperative, member} = await withTickets();
    addUnit(cooperative, {code: 'NORTH'});

    await importTickets(cooperative, member, [{unit_code: 'NORTH'}, {harvest_year: 2025}]);

    expect(await ticketsOf(member)).toHaveLength(3);
});

test('a column that is left out keeps what was measured', async () => {
    const {cooperative, member} = await withTickets([{tare_kg: ''}]);
    const tareOnly = without(['plate', 'gross_kg', 'moisture_pct', 'impurity_pct'], ticketLine(member));

    await importFile(cooperative, 'tickets', [tareOnly]);

    expect(await ticketsOf(member)).toMatchObject([{plate: 'BRA2E19', adjustedNetKg: 17280}]);
});

test('an empty cell clears what was measured', async () => {
    const {cooperative, member} = await withTickets();

    await importTickets(cooperative, member, [{impurity_pct: ''}]);

    expect(await ticketsOf(member)).toMatchObject([{impurityPct: null, adjustedNetKg: null}]);
});

test.each([
    ['tare_kg', 30001],
    ['unit_code', 'NOWHERE'],
    ['registration', '999'],
    ['gross_kg', '30000,5'],
    ['gross_kg', 300000],
    ['moisture_pct', 101],
    ['impurity_pct', -1],
    ['load_status', 'lost'],
])('%s of %s is a problem, and nothing of the file is stored', async (column, value) => {
    const {cooperative, member} = withGrower();

    const reply = await importTickets(cooperative, member, [{number: '1'}, {number: '2', [column]: value}]);

    expect(reply.body.problems).toMatchObject([{line: 3, column}]);
    expect(await ticketsOf(member)).toEqual([]);
});

test('a tare above the gross weight of an earlier file is a problem', async () => {
    const {cooperative, member} = await withTickets([{tare_kg: ''}]);

    const reply = await importFile(cooperative, 'tickets', [
        without(['gross_kg'], ticketLine(member, {tare_kg: 31000})),
    ]);

    expect(reply.body.problems).toEqual([
        {line: 2, column: 'tare_kg', message: 'The tare (31000 kg) is above the gross weight (30000 kg).'},
    ]);
});
