import {cooperativeWithAsker, moveThrough} from '../../../test/server/requests';

test('a new request is submitted, with what was asked', async () => {
    const {member} = cooperativeWithAsker();
    const terms = {amountCents: 250_050, purpose: 'crop', desiredDate: '2027-02-01'};

    const reply = await member.askForFunds(terms).expect(201);

    expect(reply.body).toMatchObject({...terms, status: 'submitted', staffNote: null, delegateName: null});
});

test('exactly R$ 10,000,000 can be asked for', async () => {
    const reply = await cooperativeWithAsker().member.askForFunds({amountCents: 1_000_000_000});

    expect(reply.status).toBe(201);
});

test.each([
    ['amountCents', 0, 'notPositive'],
    ['amountCents', -100, 'notPositive'],
    ['amountCents', 10.5, 'invalid'],
    ['amountCents', 1_000_000_001, 'tooLarge'],
    ['desiredDate', '2027-01-06', 'inThePast'],
    ['desiredDate', '2027-02-30', 'invalid'],
])('%s %s is refused as %s', async (field, value, problem) => {
    const reply = await cooperativeWithAsker().member.askForFunds({[field]: value});

    expect(reply.body.fields).toEqual({[field]: problem});
});

test("today is the cooperative's, also when it is already tomorrow in UTC", async () => {
    const {cooperative, member} = cooperativeWithAsker();
    cooperative.setTime('2027-01-07T23:59:00-03:00');

    const reply = await member.askForFunds({desiredDate: '2027-01-07'});

    expect(reply.status).toBe(201);
});

test.each([
    [[], 'rejected', 200],
    [['approved'], 'paid', 200],
    [[], 'paid', 409],
    [['approved'], 'rejected', 409],
    [['rejected'], 'approved', 409],
    [['approved', 'paid'], 'rejected', 409],
])('after the moves %j, one to %s answers %d', async (earlier, status, answer) => {
    const {cooperative, member} = cooperativeWithAsker();
    const {id} = (await member.askForFunds()).body;
    await moveThrough(cooperative, `/fund-requests/${id}`, earlier);

    const reply = await cooperative.office.patch(`/admin/fund-requests/${id}`, {status});

    expect(reply.status).toBe(answer);
});

test('a note does not outlast the status that it explained', async () => {
    const {cooperative, member} = cooperativeWithAsker();
    const {id} = (await member.askForFunds()).body;
    await moveThrough(cooperative, `/fund-requests/${id}`, ['approved'], 'To be paid on Friday');

    const reply = await cooperative.office.patch(`/admin/fund-requests/${id}`, {status: 'paid'});

    expect(reply.body.staffNote).toBeNull();
});

test("the answer is worded in the member's language", async () => {
    const {cooperative, member} = cooperativeWithAsker({language: 'pt'});
    const {id} = (await member.askForFunds({amountCents: 250_000})).body;

    await moveThrough(cooperative, `/fund-requests/${id}`, ['approved']);

    expect(await member.list('/notifications')).toMatchObject([
        {title: 'Solicitação de recursos aprovada', body: 'Você solicitou R$\u00a02.500,00 (Crop costs).'},
    ]);
});
