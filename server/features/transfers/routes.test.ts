import {codeOf, WRONG_CODE} from '../../../test/server/accounts';
import {newFinances, readyToTransfer} from '../../../test/server/money';

test('a new transfer is pending, and names its destination by its last digits', async () => {
    const {transfer} = await readyToTransfer();

    const reply = await transfer({amountCents: 100_00, note: ' Planter repair '}).expect(201);

    expect(reply.body).toEqual({
        id: expect.any(String),
        receiptCode: expect.stringMatching(/^[\dA-F]{4}-[\dA-F]{4}$/),
        destAccount: 'Farm account · ••4471',
        bank: 'Banco do Campo',
        amountCents: 100_00,
        note: 'Planter repair',
        status: 'pending',
        staffNote: null,
        createdAt: '2027-01-07T12:00:30.000Z',
        statusChangedAt: null,
    });
});

test('the whole available balance can be sent', async () => {
    const {addTransfer, statement} = await readyToTransfer();

    await addTransfer({amountCents: 1000_00});

    expect(await statement()).toMatchObject({availableCents: 0});
});

test.each([
    [{amountCents: 1000_01}, {amountCents: 'exceedsBalance'}],
    [{amountCents: 0}, {amountCents: 'notPositive'}],
    [{amountCents: -1}, {amountCents: 'notPositive'}],
    [{amountCents: 10.5}, {amountCents: 'invalid'}],
    [{note: 'x'.repeat(141)}, {note: 'tooLong'}],
    [{code: WRONG_CODE}, {code: 'wrongCode'}],
    [{code: null}, {code: 'required'}],
])('a transfer with %j is refused', async (draft, fields) => {
    const {transfer, transfers} = await readyToTransfer();

    const reply = await transfer(draft).expect(422);

    expect(reply.body.fields).toEqual(fields);
    expect((await transfers()).items).toEqual([]);
});

test('two transfers at the same moment cannot overdraw', async () => {
    const {cooperative, member, transfer, statement} = await readyToTransfer();
    const codes = [codeOf(cooperative, member), codeOf(cooperative, member, 1)];

    const replies = await Promise.all(codes.map(code => transfer({amountCents: 600_00, code})));

    expect(replies.filter(reply => !reply.ok)).toMatchObject([{body: {fields: {amountCents: 'exceedsBalance'}}}]);
    expect(await statement()).toMatchObject({availableCents: 400_00});
});

test('a code confirms one transfer only', async () => {
    const {cooperative, member, transfer} = await readyToTransfer();
    const code = codeOf(cooperative, member);
    await transfer({amountCents: 100_00, code}).expect(201);

    const reply = await transfer({amountCents: 100_00, code});

    expect(reply.body.fields).toEqual({code: 'codeUsed'});
});

test('a refused transfer does not spend its code', async () => {
    const {cooperative, member, transfer} = await readyToTransfer();
    const code = codeOf(cooperative, member);
    await transfer({amountCents: 2000_00, code}).expect(422);

    const reply = await transfer({amountCents: 200_00, code});

    expect(reply.status).toBe(201);
});

test("the list has the member's own transfers, newest first", async () => {
    const {cooperative, addTransfer, transfers} = await readyToTransfer();
    const neighbour = await readyToTransfer(newFinances(cooperative));
    await neighbour.addTransfer();
    const first = await addTransfer({amountCents: 1_00});
    const second = await addTransfer({amountCents: 2_00});

    expect(await transfers()).toEqual({items: [second, first], nextCursor: null});
});

test("another member's transfer is not found", async () => {
    const {cooperative, addTransfer} = await readyToTransfer();
    const {id} = await addTransfer();

    const reply = await newFinances(cooperative).member.get(`/transfers/${id}`);

    expect(reply.status).toBe(404);
});

describe('the destination', () => {
    test("cannot be another member's account", async () => {
        const {cooperative, transfer} = await readyToTransfer();
        const neighbour = await readyToTransfer(newFinances(cooperative));

        const reply = await transfer({bankAccountId: neighbour.account.id});

        expect(reply.body.fields).toEqual({bankAccountId: 'unknownAccount'});
    });

    test.each([{active: 'no'}, {number: '99999-9'}])('is refused when a file has since set %j', async cells => {
        const {importBankAccounts, transfer} = await readyToTransfer();
        await importBankAccounts(cells);

        const reply = await transfer();

        expect(reply.body.fields).toEqual({bankAccountId: 'unknownAccount'});
    });

    test('stays as it was requested, whatever a later file does to the account', async () => {
        const {cooperative, addTransfer, importBankAccounts} = await readyToTransfer();
        await addTransfer();

        await importBankAccounts({label: 'Other', bank: 'Other', branch: '1', number: '2', active: 'no'}).expect(200);

        expect((await cooperative.office.get('/admin/transfers')).body.items).toMatchObject([
            {destAccount: 'Farm account · ••4471', bank: 'Banco do Campo', branch: '0703', accountNumber: '80447-1'},
        ]);
    });
});

describe('after a lost reply', () => {
    async function sentOnce() {
        const finances = await readyToTransfer();
        const spentCode = codeOf(finances.cooperative, finances.member);
        const sendAgain = (draft = {}) => finances.transfer(draft).set('Idempotency-Key', 'the same key');
        const lostReply = await sendAgain({code: spentCode}).expect(201);
        return {...finances, spentCode, sendAgain, made: lostReply.body};
    }

    test('a retry with a new code gets the same transfer, and makes no other', async () => {
        const {sendAgain, made, transfers} = await sentOnce();

        const reply = await sendAgain().expect(201);

        expect(reply.body).toEqual(made);
        expect((await transfers()).items).toEqual([made]);
    });

    test('a retry with the spent code gets the same transfer', async () => {
        const {sendAgain, spentCode, made} = await sentOnce();

        expect((await sendAgain({code: spentCode})).body).toEqual(made);
    });

    test('another amount under the same key is refused', async () => {
        const {sendAgain} = await sentOnce();

        expect((await sendAgain({amountCents: 1_00})).body.error).toBe('keyReused');
    });
});
