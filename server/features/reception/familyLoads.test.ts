import {addGrant, revokeGrant} from '../../../test/server/grants';
import {importStock, importTickets, numbersIn, ticketsOf, withTickets} from '../../../test/server/harvest';
import {addMember} from '../../../test/server/members';

/** Two members with a load each, and no grant yet. */
async function holderAndViewer() {
    const {cooperative, member: holder} = await withTickets([{number: 'holders'}]);
    const viewer = addMember(cooperative, {name: 'Otto Kruger'});
    await importTickets(cooperative, viewer, [{number: 'own', date: '2027-01-07 08:00'}]).expect(200);
    const [ticket] = await ticketsOf(holder);
    return {cooperative, holder, viewer, ticket};
}

async function sharingLoads() {
    const family = await holderAndViewer();
    addGrant(family.cooperative, family.holder, family.viewer, ['harvest_loads']);
    return family;
}

describe('with harvest_loads', () => {
    test("Family group adds the holder's loads to the viewer's own", async () => {
        const {viewer} = await sharingLoads();

        const reply = await viewer.get('/loads?family=true');

        expect(reply.body.items.map(load => load.memberName)).toEqual(['Otto Kruger', 'Helena Kruger']);
        expect(reply.body.summary.loadsToday).toBe(2);
    });

    test.each(['/loads', '/loads?family=false', '/tickets'])("%s stays the viewer's own", async path => {
        const {viewer} = await sharingLoads();

        expect(numbersIn(await viewer.get(path))).toEqual(['own']);
    });

    test('the loads can be narrowed to the holder', async () => {
        const {holder, viewer} = await sharingLoads();

        expect(numbersIn(await viewer.get(`/loads?family=true&holderId=${holder.id}`))).toEqual(['holders']);
    });

    test('the loads can be narrowed to the viewer', async () => {
        const {viewer} = await sharingLoads();

        expect(numbersIn(await viewer.get(`/loads?family=true&holderId=${viewer.id}`))).toEqual(['own']);
    });

    test("the holder's ticket opens", async () => {
        const {viewer, ticket} = await sharingLoads();

        const reply = await viewer.get(`/tickets/${ticket.id}`);

        expect(reply.body).toMatchObject({number: 'holders', memberName: 'Helena Kruger'});
    });

    test("the holder's grain stock stays closed", async () => {
        const {cooperative, holder, viewer} = await sharingLoads();
        await importStock(cooperative, [{registration: holder.registration}]).expect(200);

        const reply = await viewer.get(`/grain-stock?holderId=${holder.id}`);

        expect(reply.body.items).toEqual([]);
    });
});

describe.each([
    ['a stranger', () => {}],
    [
        'a grantee of the other functions',
        ({cooperative, holder, viewer}) => addGrant(cooperative, holder, viewer, ['statement', 'fund_request']),
    ],
    [
        'a revoked grantee',
        ({cooperative, holder, viewer}) => {
            addGrant(cooperative, holder, viewer, ['harvest_loads']);
            revokeGrant(cooperative, holder, viewer);
        },
    ],
    [
        'someone who only shares their own loads',
        ({cooperative, holder, viewer}) => addGrant(cooperative, viewer, holder, ['harvest_loads']),
    ],
    [
        "a grantee's grantee",
        ({cooperative, holder, viewer}) => {
            const between = addMember(cooperative);
            addGrant(cooperative, holder, between, ['harvest_loads']);
            addGrant(cooperative, between, viewer, ['harvest_loads']);
        },
    ],
])('%s', (_who, arrangeGrants) => {
    async function arrange() {
        const family = await holderAndViewer();
        arrangeGrants(family);
        return family;
    }

    test('has only their own loads in Family group', async () => {
        const {viewer} = await arrange();

        const reply = await viewer.get('/loads?family=true');

        expect(numbersIn(reply)).toEqual(['own']);
        expect(reply.body.summary.loadsToday).toBe(1);
    });

    test("is refused the holder's loads", async () => {
        const {holder, viewer} = await arrange();

        const reply = await viewer.get(`/loads?family=true&holderId=${holder.id}`);

        expect(reply.body.error).toBe('noAccess');
    });

    test("does not find the holder's ticket", async () => {
        const {viewer, ticket} = await arrange();

        const reply = await viewer.get(`/tickets/${ticket.id}`);

        expect(reply.body.error).toBe('notFound');
    });
});
