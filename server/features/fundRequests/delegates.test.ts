import {addGrant, revokeGrant} from '../../../test/server/grants';
import {cooperativeWithDelegate, moveThrough} from '../../../test/server/requests';

async function requestForHolder() {
    const people = cooperativeWithDelegate();
    const {body} = await people.delegate.askForFunds({holderId: people.holder.id, amountCents: 250_000}).expect(201);
    return {...people, id: body.id};
}

test('the holder sees a request made for them, and who made it', async () => {
    const {holder, id} = await requestForHolder();

    expect(await holder.list('/fund-requests')).toMatchObject([{id, delegateName: 'Marta S.'}]);
});

test('the holder is notified of a request made for them', async () => {
    const {holder, id} = await requestForHolder();

    expect(await holder.list('/notifications')).toMatchObject([
        {
            link: `fund-requests/${id}`,
            body: 'Marta S. asked for R$\u00a02,500.00 (Crop costs) on the account of Helena Kruger.',
        },
    ]);
});

test('staff see both the holder and who asked', async () => {
    const {cooperative, holder, delegate} = await requestForHolder();

    const reply = await cooperative.office.get('/admin/fund-requests');

    expect(reply.body.items).toMatchObject([
        {member: {registration: holder.registration}, requestedBy: {registration: delegate.registration}},
    ]);
});

test('a grant of other functions does not allow a request', async () => {
    const {cooperative, holder, delegate} = cooperativeWithDelegate();
    addGrant(cooperative, holder, delegate, ['statement', 'harvest_loads']);

    const reply = await delegate.askForFunds({holderId: holder.id});

    expect([reply.status, reply.body.error]).toEqual([403, 'noAccess']);
});

test("on the holder's account a delegate lists only the requests that they made", async () => {
    const {holder, delegate, id} = await requestForHolder();

    await holder.askForFunds().expect(201);

    expect(await delegate.list(`/fund-requests?holderId=${holder.id}`)).toMatchObject([{id}]);
});

test("a request for the holder is not among the delegate's own", async () => {
    const {delegate} = await requestForHolder();

    expect(await delegate.list('/fund-requests')).toEqual([]);
});

test('a delegate can open a request that they made', async () => {
    const {delegate, id} = await requestForHolder();

    const reply = await delegate.get(`/fund-requests/${id}`);

    expect(reply.body).toMatchObject({id, holderName: 'Helena Kruger'});
});

test('a delegate cannot open a request that the holder made', async () => {
    const {holder, delegate} = cooperativeWithDelegate();
    const {id} = (await holder.askForFunds().expect(201)).body;

    const reply = await delegate.get(`/fund-requests/${id}`);

    expect(reply.status).toBe(404);
});

test("a revoked delegate cannot list the holder's requests", async () => {
    const {cooperative, holder, delegate} = await requestForHolder();
    revokeGrant(cooperative, holder, delegate);

    const reply = await delegate.get(`/fund-requests?holderId=${holder.id}`);

    expect(reply.body.error).toBe('noAccess');
});

test('a revoked delegate cannot open the request that they made', async () => {
    const {cooperative, holder, delegate, id} = await requestForHolder();
    revokeGrant(cooperative, holder, delegate);

    const reply = await delegate.get(`/fund-requests/${id}`);

    expect(reply.body.error).toBe('noAccess');
});

test.each(['holder', 'delegate'])('the %s is told of the answer', async who => {
    const people = await requestForHolder();

    await moveThrough(people.cooperative, `/fund-requests/${people.id}`, ['approved']);

    const [latest] = await people[who].list('/notifications');
    expect(latest.title).toBe('Fund request approved');
});

test('a revoked delegate is not told of the answer', async () => {
    const {cooperative, holder, delegate, id} = await requestForHolder();
    revokeGrant(cooperative, holder, delegate);

    await moveThrough(cooperative, `/fund-requests/${id}`, ['approved']);

    expect(await delegate.list('/notifications')).toEqual([]);
});
