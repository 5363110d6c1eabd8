import {newFinances} from '../../../test/server/money';

test("a member sees only the last digits of an account's number", async () => {
    const {importBankAccounts, bankAccounts} = newFinances();
    await importBankAccounts({number: '80.447-1'});

    const {items} = await bankAccounts();

    expect(items).toEqual([
        {id: expect.any(String), label: 'Farm account', bank: 'Banco do Campo', lastDigits: '4471'},
    ]);
});

test('an inactive account is not offered', async () => {
    const {importBankAccounts, bankAccounts} = newFinances();
    await importBankAccounts({});

    await importBankAccounts({active: 'não'});

    expect((await bankAccounts()).items).toEqual([]);
});

test('a file without the active column leaves an account inactive', async () => {
    const {importBankAccounts} = newFinances();
    await importBankAccounts({active: 'no'});

    expect((await importBankAccounts({})).body).toEqual({rows: 1, changed: 0});
});

test('an empty active cell means yes', async () => {
    const {importBankAccounts, bankAccounts} = newFinances();
    await importBankAccounts({active: 'no'});

    await importBankAccounts({active: ''});

    expect((await bankAccounts()).items).toHaveLength(1);
});

test('an account keeps its id under a new label', async () => {
    const {importBankAccounts, bankAccounts} = newFinances();
    await importBankAccounts({});
    const [{id}] = (await bankAccounts()).items;

    await importBankAccounts({label: 'Main account'});

    expect((await bankAccounts()).items).toMatchObject([{id, label: 'Main account'}]);
});

test('a member cannot add an account', async () => {
    const {member} = newFinances();

    const reply = await member.post('/bank-accounts', {label: 'Mine', bank: 'Any', branch: '1', number: '2'});

    expect(reply.status).toBe(404);
});
