import {
    importTickets,
    IN_QUEUE,
    manyTickets,
    numbersIn,
    ticketsOf,
    withGrower,
    withTickets,
} from '../../../test/server/harvest';
import {addMember} from '../../../test/server/members';

const THREE_CROPS = [
    {number: 'soy-26', date: '2027-01-05'},
    {number: 'wheat-26', date: '2026-11-10', product: 'Wheat'},
    {number: 'soy-25', date: '2026-02-20', harvest_year: 2025},
];

describe('a ticket', () => {
    test('has its number, plate, unit and weights', async () => {
        const {member} = await withTickets();
        const [{id}] = await ticketsOf(member);

        const reply = await member.get(`/tickets/${id}`);

        expect(reply.body).toEqual({
            id,
            memberId: member.id,
            memberName: 'Helena Kruger',
            number: '48190',
            product: 'Soybean',
            harvestYear: 2026,
            date: '2027-01-07T10:10:00.000Z',
            unitCode: 'CENTRAL',
            unitName: 'Central warehouse',
            plate: 'BRA2E19',
            grossKg: 30000,
            tareKg: 12000,
            netKg: 18000,
            moisturePct: 16,
            impurityPct: 2,
            adjustedNetKg: 17280,
            loadStatus: 'closed',
        });
    });

    test('has no net weight until the tare is known', async () => {
        const {member} = await withTickets([{tare_kg: ''}]);

        expect(await ticketsOf(member)).toMatchObject([{grossKg: 30000, netKg: null, adjustedNetKg: null}]);
    });

    test('has no adjusted weight until the sample is known', async () => {
        const {member} = await withTickets([{moisture_pct: ''}]);

        expect(await ticketsOf(member)).toMatchObject([{netKg: 18000, adjustedNetKg: null}]);
    });
});

describe('the list of tickets', () => {
    test.each([
        ['', ['soy-26', 'wheat-26', 'soy-25']],
        ['harvestYear=2025', ['soy-25']],
        ['harvestYear=latest', ['soy-26', 'wheat-26']],
        ['product=Soybean', ['soy-26', 'soy-25']],
        ['harvestYear=2026&product=Wheat', ['wheat-26']],
        ['harvestYear=2025&product=Wheat', []],
    ])('with "%s" holds and counts %j', async (filter, numbers) => {
        const {member} = await withTickets(THREE_CROPS);

        const reply = await member.get(`/tickets?${filter}`);

        expect(numbersIn(reply)).toEqual(numbers);
        expect(reply.body.totals.tickets).toBe(numbers.length);
    });

    test('names every harvest year and product, whatever the filter', async () => {
        const {member} = await withTickets(THREE_CROPS);

        const reply = await member.get('/tickets?harvestYear=2025&product=Wheat');

        expect(reply.body.crops).toMatchObject([
            {harvestYear: 2026, product: 'Soybean'},
            {harvestYear: 2026, product: 'Wheat'},
            {harvestYear: 2025, product: 'Soybean'},
        ]);
    });

    test("has nothing of another member's", async () => {
        const {cooperative} = await withTickets();

        const reply = await addMember(cooperative).get('/tickets?harvestYear=latest');

        expect(reply.body).toEqual({
            items: [],
            nextCursor: null,
            totals: {tickets: 0, adjustedNetKg: 0, discountKg: 0},
            crops: [],
        });
    });

    test('pages through tickets of the same moment without losing or repeating one', async () => {
        const {member} = await withTickets(manyTickets(60).map(line => ({...line, date: '2027-01-05'})));

        const first = await member.get('/tickets');
        const second = await member.get('/tickets').query({cursor: first.body.nextCursor});

        expect(numbersIn(second)).toHaveLength(10);
        expect(new Set([...numbersIn(first), ...numbersIn(second)]).size).toBe(60);
        expect(second.body.nextCursor).toBeNull();
    });

    test.each(['harvestYear=soon', 'harvestYear=', 'cursor=abc', 'product=a&product=b'])('refuses %s', async query => {
        const {member} = withGrower();

        const reply = await member.get(`/tickets?${query}`);

        expect(reply.status).toBe(422);
    });
});

describe('the totals', () => {
    test('cover the whole filter, not the page', async () => {
        const {member} = await withTickets(manyTickets(60));

        const reply = await member.get('/tickets');

        expect(reply.body.totals).toEqual({tickets: 60, adjustedNetKg: 60 * 17280, discountKg: 60 * 720});
    });

    test('count no weight for a load that is still being measured', async () => {
        const {member} = await withTickets([{moisture_pct: ''}]);

        const reply = await member.get('/tickets');

        expect(reply.body.totals).toEqual({tickets: 1, adjustedNetKg: 0, discountKg: 0});
    });

    test('count a ticket once, as it last stood', async () => {
        const {cooperative, member} = await withTickets([IN_QUEUE]);
        await importTickets(cooperative, member, [{gross_kg: 45000}]).expect(200);
        await importTickets(cooperative, member, [{gross_kg: 30000}]).expect(200);

        const reply = await member.get('/tickets');

        expect(reply.body.totals).toEqual({tickets: 1, adjustedNetKg: 17280, discountKg: 720});
    });

    test('follow a ticket that is corrected to another member', async () => {
        const {cooperative, member} = await withTickets();
        const rightOwner = addMember(cooperative);

        await importTickets(cooperative, rightOwner);

        expect((await member.get('/tickets')).body.crops).toEqual([]);
        expect((await rightOwner.get('/tickets')).body.totals.adjustedNetKg).toBe(17280);
    });

    test('follow a ticket that is corrected to another product', async () => {
        const {cooperative, member} = await withTickets();

        await importTickets(cooperative, member, [{product: 'Corn'}]);

        expect((await member.get('/tickets')).body.crops).toMatchObject([{product: 'Corn', adjustedNetKg: 17280}]);
    });
});
