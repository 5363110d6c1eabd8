import {newCooperative} from '../../../test/server/cooperative';
import {importFile} from '../../../test/server/imports';

const HELENA = {registration: '1001', tax_id_type: 'individual', tax_id: '52998224725', name: 'Helena Kruger'};
const OTTO = {registration: '1002', tax_id_type: 'individual', tax_id: '11144477735', name: 'Otto Kruger'};

async function cooperativeWith(...rows) {
    const cooperative = newCooperative();
    await importFile(cooperative, 'members', rows).expect(200);
    return cooperative;
}

function membersOf(cooperative) {
    return cooperative.db.prepare('SELECT * FROM members ORDER BY registration').all();
}

test('a new member is active and has the details of the file', async () => {
    const row = {...HELENA, email: 'helena@example.com', phone: '(42) 99912-3456', address: 'Linha São Pedro, km 4'};

    const cooperative = await cooperativeWith(row);

    expect(membersOf(cooperative)).toMatchObject([{...row, active: 1}]);
});

test('the same file again changes nothing', async () => {
    const cooperative = await cooperativeWith(HELENA, OTTO);

    const reply = await importFile(cooperative, 'members', [HELENA, OTTO]);

    expect(reply.body).toEqual({rows: 2, changed: 0});
});

test('a known registration alters that member, with or without leading zeros', async () => {
    const cooperative = await cooperativeWith(HELENA);
    const [{id}] = membersOf(cooperative);

    await importFile(cooperative, 'members', [{...HELENA, registration: '001001', name: 'Helena Lima'}]);

    expect(membersOf(cooperative)).toMatchObject([{id, name: 'Helena Lima'}]);
});

test('a member who is missing from a file stays as they are', async () => {
    const cooperative = await cooperativeWith(HELENA, OTTO);

    await importFile(cooperative, 'members', [OTTO]);

    expect(membersOf(cooperative)[0]).toMatchObject({...HELENA, active: 1});
});

test('a column that is left out keeps what is stored', async () => {
    const cooperative = await cooperativeWith({...HELENA, email: 'helena@example.com', active: 'no'});

    await importFile(cooperative, 'members', [{...HELENA, name: 'Helena Lima'}]);

    expect(membersOf(cooperative)).toMatchObject([{name: 'Helena Lima', email: 'helena@example.com', active: 0}]);
});

test('an empty cell clears what is stored', async () => {
    const cooperative = await cooperativeWith({...HELENA, email: 'helena@example.com'});

    await importFile(cooperative, 'members', [{...HELENA, email: ''}]);

    expect(membersOf(cooperative)).toMatchObject([{email: null}]);
});

test('an empty active cell means yes', async () => {
    const cooperative = await cooperativeWith({...HELENA, active: 'no'});

    await importFile(cooperative, 'members', [{...HELENA, active: ''}]);

    expect(membersOf(cooperative)).toMatchObject([{active: 1}]);
});

describe('tax numbers', () => {
    test.each([
        ['individual', '529.982.247-25', '52998224725'],
        ['CPF', '1234567890', '01234567890'],
        ['company', '12.abc.345/01de-35', '12ABC34501DE35'],
        ['CNPJ', '191', '00000000000191'],
    ])('the %s number %s is stored as %s', async (type, written, stored) => {
        const cooperative = await cooperativeWith({...HELENA, tax_id_type: type, tax_id: written});

        expect(membersOf(cooperative)).toMatchObject([{tax_id: stored}]);
    });

    test.each([
        ['a wrong check digit', '52998224726', 'not a valid tax number'],
        ["a company's number for an individual", '11222333000181', 'not a valid tax number'],
        ['scientific notation', '5,29982E+10', 'scientific notation'],
    ])('%s is a problem', async (_, written, cause) => {
        const reply = await importFile(newCooperative(), 'members', [{...HELENA, tax_id: written}]);

        expect(reply.body.problems).toEqual([{line: 2, column: 'tax_id', message: expect.stringContaining(cause)}]);
    });

    test("another member's number is a problem that names its holder", async () => {
        const cooperative = await cooperativeWith(HELENA);

        const reply = await importFile(cooperative, 'members', [{...OTTO, tax_id: HELENA.tax_id}]);

        expect(reply.body.problems).toEqual([
            {line: 2, column: 'tax_id', message: 'This tax number belongs to another member (1001).'},
        ]);
    });

    test('two rows cannot share a number', async () => {
        const reply = await importFile(newCooperative(), 'members', [HELENA, {...OTTO, tax_id: HELENA.tax_id}]);

        expect(reply.body.problems).toMatchObject([{line: 3, column: 'tax_id'}]);
    });

    test('one file can put right two numbers that were swapped', async () => {
        const cooperative = await cooperativeWith({...HELENA, tax_id: OTTO.tax_id}, {...OTTO, tax_id: HELENA.tax_id});

        await importFile(cooperative, 'members', [HELENA, OTTO]);

        expect(membersOf(cooperative)).toMatchObject([HELENA, OTTO]);
    });
});
