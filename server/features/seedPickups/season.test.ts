import fc from 'fast-check';
import {HOUR, toInstant} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {addSlot, handOut, importBalance, memberWithSeed, UNIT_CODE} from '../../../test/server/seeds';
import {lapseMissedPickups} from './lapseMissedPickups';

const MEMBERS = 3;
const SLOT_CAPACITIES = [1, 2, 1, 3, 2, 4];
const WITHDRAWN_AT_FIRST = 60;

/** Beside the server, each account keeps its own figures: what is true, and what the ERP has recorded of it. */
function newSeason() {
    const cooperative = newCooperative();
    const slots = SLOT_CAPACITIES.map((capacity, index) =>
        addSlot(cooperative, {capacity, start: toInstant(cooperative.clock() + (index + 1) * 30 * HOUR)}),
    );
    const accounts = Array.from({length: MEMBERS}, () => ({
        member: memberWithSeed(cooperative, {slot: slots[0]}),
        contracted: 100,
        withdrawn: WITHDRAWN_AT_FIRST,
        withdrawnInErp: WITHDRAWN_AT_FIRST,
    }));
    return {cooperative, slots, accounts, pickups: [], erpUpTo: toInstant(cooperative.clock() - 1)};
}

const ACTIONS = {
    async book({pickups}, {account, slot, quantity}) {
        const reply = await account.member.book({slotId: slot.id, quantity});
        if (reply.ok) {
            pickups.unshift({...reply.body, account});
        }
        return reply;
    },
    move: (_season, {pickup, slot}) => pickup.account.member.patch(`/seed-pickups/${pickup.id}`, {slotId: slot.id}),
    cancel: (_season, {pickup}) => pickup.account.member.post(`/seed-pickups/${pickup.id}/cancel`),
    cancelAtCounter: ({cooperative}, {pickup}) =>
        cooperative.counter.post(`/admin/seed-pickups/${pickup.code}/cancel`, {reason: 'No stock'}),
    async handOut({cooperative}, {pickup, shortBy}) {
        const quantity = Math.max(pickup.items[0].quantity - shortBy, 0);
        const reply = await handOut(cooperative, pickup, shortBy === 0 ? undefined : quantity);
        if (reply.ok) {
            expect(quantity).toBeLessThanOrEqual(Math.max(pickup.account.contracted - pickup.account.withdrawn, 0));
            pickup.account.withdrawn += quantity;
        }
        return reply;
    },
    close: ({cooperative}, {slot}) =>
        cooperative.office.post(`/admin/units/${UNIT_CODE}/closures`, {from: slot.start, to: slot.end, reason: 'Rain'}),
    resize: ({cooperative}, {slot, capacity}) => cooperative.office.patch(`/admin/slots/${slot.id}`, {capacity}),
    async readHandOuts(season) {
        const reply = await season.cooperative.office.get('/admin/hand-outs').query({after: season.erpUpTo});
        for (const {registration, quantity} of reply.body.items) {
            season.accounts.find(({member}) => member.registration === registration).withdrawnInErp += quantity;
        }
        season.erpUpTo = reply.body.upTo;
        return reply;
    },
    sendFile({cooperative, erpUpTo}, {account, contracted}) {
        account.contracted = contracted;
        const cells = {contracted, withdrawn: account.withdrawnInErp};
        return importBalance(cooperative, account.member, cells, {asOf: erpUpTo}).expect(200);
    },
};

// Bookings, hand-outs and files are listed more than once, so that they come up more often.
const stepArbitrary = fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS), 'book', 'book', 'book', 'handOut', 'handOut', 'sendFile'),
    accountIndex: fc.nat(MEMBERS - 1),
    slotIndex: fc.nat(SLOT_CAPACITIES.length - 1),
    pickupIndex: fc.nat(2),
    quantity: fc.integer({min: 1, max: 30}),
    shortBy: fc.constantFrom(0, 0, 3, 30),
    capacity: fc.nat(4),
    contracted: fc.integer({min: 50, max: 120}),
    hoursLater: fc.constantFrom(0, 0, 0, 0, 1, 20),
});

async function play(season, step) {
    season.cooperative.advance(step.hoursLater * HOUR);
    lapseMissedPickups(season.cooperative);
    return ACTIONS[step.action](season, {
        ...step,
        account: season.accounts[step.accountIndex],
        slot: season.slots[step.slotIndex],
        pickup: season.pickups[step.pickupIndex % season.pickups.length],
    });
}

function expectBooksToAgree({cooperative: {db}, accounts}) {
    const countPickups = db.prepare("SELECT count(*) FROM seed_pickups WHERE slot_id = ? AND status <> 'cancelled'");
    for (const slot of db.prepare('SELECT id, capacity, booked FROM slots').all()) {
        expect(slot.booked).toBeLessThanOrEqual(slot.capacity);
        expect(slot.booked).toBe(countPickups.pluck().get(slot.id));
    }
    const selectWithdrawn = db.prepare('SELECT withdrawn / 1000.0 FROM balances WHERE member_id = ?').pluck();
    for (const {member, withdrawn} of accounts) {
        expect(selectWithdrawn.get(member.id)).toBe(withdrawn);
    }
}

test('whatever happens in a season, places and balances add up and no hand-out exceeds what remained', async () => {
    const outcomes = new Set();

    await fc.assert(
        fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 60, size: 'max'}), async steps => {
            const season = newSeason();
            await ACTIONS.book(season, {account: season.accounts[0], slot: season.slots[0], quantity: 30});
            for (const step of steps) {
                const reply = await play(season, step);

                expect(reply.status).toBeLessThan(500);
                expectBooksToAgree(season);
                outcomes.add(`${step.action}: ${reply.body.error ?? 'ok'}`);
            }
        }),
        {seed: 2027, numRuns: 40, unbiased: true},
    );

    // Guards the test itself: seasons that never reach a limit would prove nothing.
    const limits = ['book: slotFull', 'book: invalid', 'move: slotFull', 'handOut: invalid', 'resize: invalid'];
    const successes = Object.keys(ACTIONS).map(action => `${action}: ok`);
    expect([...outcomes]).toEqual(expect.arrayContaining([...limits, ...successes]));
});
