import {newCooperative} from '../../../test/server/cooperative';
import {newFinances, readyToTransfer} from '../../../test/server/money';

const DONE = {status: 'done', reference: 'TED-1'};
const ERP_ENTRY = {reference: 'TED-1', date: '2027-01-07', description: 'TED to Banco do Campo', amount: '-600'};

describe('with 1,000 in the ledger and a transfer of 600', () => {
    test('400 is available while it is pending', async () => {
        const {addTransfer, statement} = await readyToTransfer();

        await addTransfer();

        expect(await statement()).toMatchObject({balanceCents: 1000_00, availableCents: 400_00, pendingTransfers: 1});
    });

    test('marking it done posts the debit at once', async () => {
        const {addTransfer, answer, statement} = await readyToTransfer();
        const transfer = await addTransfer();

        await answer(transfer, DONE).expect(200);

        expect(await statement()).toMatchObject({
            balanceCents: 400_00,
            availableCents: 400_00,
            items: [{date: '2027-01-07', description: `Transfer ${transfer.receiptCode}`, amountCents: -600_00}, {}],
        });
    });

    test('a later file updates that entry instead of adding a second', async () => {
        const {addTransfer, answer, importEntries, statement} = await readyToTransfer();
        await answer(await addTransfer(), {...DONE, reference: ' TED-1 '});

        await importEntries(ERP_ENTRY);

        expect(await statement()).toMatchObject({
            availableCents: 400_00,
            items: [{description: 'TED to Banco do Campo'}, {description: 'Opening balance'}],
        });
    });

    test('marking it done posts nothing when a file already has', async () => {
        const {addTransfer, answer, importEntries, statement} = await readyToTransfer();
        const transfer = await addTransfer();
        await importEntries(ERP_ENTRY);

        await answer(transfer, DONE).expect(200);

        expect(await statement()).toMatchObject({balanceCents: 400_00, availableCents: 400_00});
    });

    test('rejecting it frees the amount', async () => {
        const {addTransfer, answer, statement} = await readyToTransfer();

        await answer(await addTransfer(), {status: 'rejected'}).expect(200);

        expect(await statement()).toMatchObject({balanceCents: 1000_00, availableCents: 1000_00});
    });
});

describe('the reference', () => {
    test('is needed to mark a transfer done', async () => {
        const {addTransfer, answer} = await readyToTransfer();

        const reply = await answer(await addTransfer(), {status: 'done'});

        expect(reply.body.fields).toEqual({reference: 'required'});
    });

    test.each(['-599', '600'])('cannot name an entry of %s for a transfer of 600', async amount => {
        const {addTransfer, answer, importEntries} = await readyToTransfer();
        const transfer = await addTransfer();
        await importEntries({...ERP_ENTRY, amount});

        const reply = await answer(transfer, DONE);

        expect(reply.body.fields).toEqual({reference: 'amountDiffers'});
    });

    test('cannot pay two transfers of the same amount with one debit', async () => {
        const {addTransfer, answer, statement} = await readyToTransfer();
        await answer(await addTransfer({amountCents: 300_00}), DONE).expect(200);

        const reply = await answer(await addTransfer({amountCents: 300_00}), DONE);

        expect(reply.body.fields).toEqual({reference: 'referenceUsed'});
        expect(await statement()).toMatchObject({availableCents: 400_00});
    });

    test("may be the same in two members' ledgers", async () => {
        const {cooperative, addTransfer, answer} = await readyToTransfer();
        const neighbour = await readyToTransfer(newFinances(cooperative));
        await answer(await addTransfer(), DONE).expect(200);

        await answer(await neighbour.addTransfer(), DONE).expect(200);

        expect(await neighbour.statement()).toMatchObject({balanceCents: 400_00});
    });
});

test.each([
    ['done', 'done'],
    ['done', 'rejected'],
    ['done', 'pending'],
    ['rejected', 'done'],
])('a transfer that is %s cannot become %s', async (first, second) => {
    const {addTransfer, answer} = await readyToTransfer();
    const transfer = await addTransfer();
    await answer(transfer, {status: first, reference: 'TED-1'}).expect(200);

    const reply = await answer(transfer, {status: second, reference: 'TED-2'});

    expect(reply.body.error).toBe('wrongStatus');
});

test.each([
    ['en', DONE, 'Transfer completed', 'R$\u00a0600.00 was sent to Farm account · ••4471.'],
    ['pt', DONE, 'Transferência concluída', 'Enviamos R$\u00a0600,00 para Farm account · ••4471.'],
    ['en', {status: 'rejected', staffNote: 'Account closed.'}, 'Transfer rejected', 'Account closed.'],
])('a member who reads %s is told of %j', async (language, body, title, words) => {
    const {member, addTransfer, answer} = await readyToTransfer(newFinances(newCooperative(), {language}));
    const transfer = await addTransfer();

    await answer(transfer, body);

    expect((await member.get('/notifications')).body.items).toMatchObject([
        {title, body: expect.stringContaining(words), link: `transfers/${transfer.id}`},
    ]);
});

test('the queue can be kept to one status', async () => {
    const {cooperative, addTransfer, answer} = await readyToTransfer();
    await answer(await addTransfer(), {status: 'rejected'});
    const {id} = await addTransfer();

    const reply = await cooperative.office.get('/admin/transfers?status=pending');

    expect(reply.body.items).toMatchObject([{id}]);
});

test('the queue says whose each transfer is', async () => {
    const {cooperative, member, addTransfer} = await readyToTransfer();
    const {id} = await addTransfer();

    const reply = await cooperative.office.get('/admin/transfers');

    expect(reply.body.items).toMatchObject([{id, member: {registration: member.registration, name: member.name}}]);
});

test("the debit is described in the member's language", async () => {
    const {addTransfer, answer, statement} = await readyToTransfer(newFinances(newCooperative(), {language: 'pt'}));
    const transfer = await addTransfer();

    await answer(transfer, DONE);

    expect((await statement()).items[0].description).toBe(`Transferência ${transfer.receiptCode}`);
});
