import {DateTime} from 'luxon';
import {MINUTE, toInstant} from '../../domain/dates';
import {toThousandths} from '../../domain/quantities';
import {slotQueries} from '../../server/features/slots/queries';
import {unitQueries} from '../../server/features/units/queries';
import {newCooperative} from './cooperative';
import {importFile} from './imports';
import {addMember} from './members';

export const UNIT_CODE = 'CENTRAL';
export const SOY = 'SOY-6410';

export function addUnit(cooperative, details = {}) {
    const unit = {
        code: UNIT_CODE,
        name: 'Central warehouse',
        address: 'BR-277, km 350, Guarapuava',
        latitude: -25.39,
        longitude: -51.46,
        timeZone: 'America/Sao_Paulo',
        receivesGrain: true,
        ...details,
    };
    unitQueries(cooperative).save(unit);
    return unit;
}

/**
 * The unit's slot at `start`, by default 08:00 five days from now (Tue 12 Jan, from the usual start).
 * Adds the unit if it is missing, and leaves a slot that exists as it is.
 */
export function addSlot(cooperative, {unitCode = UNIT_CODE, start = undefined, minutes = 60, capacity = 20} = {}) {
    const zone = unitQueries(cooperative).timeZoneOf(unitCode) ?? addUnit(cooperative, {code: unitCode}).timeZone;
    const usualStart = DateTime.fromMillis(cooperative.clock(), {zone}).plus({days: 5}).startOf('day').set({hour: 8});
    const from = start ? Date.parse(start) : usualStart.toMillis();
    const period = {from, to: from + minutes * MINUTE};

    const slots = slotQueries(cooperative);
    slots.addMissing({unitCode, timeZone: zone, periods: [period], capacity});
    return slots.within({unitCode, ...period})[0];
}

/** By default 100 bags of soybean seed contracted and 60 withdrawn. */
export function addBalance(cooperative, member, details = {}) {
    const balance = {
        productCode: SOY,
        product: 'Soybean TX 6410',
        isSeed: true,
        unit: 'bag',
        contracted: 100,
        withdrawn: 60,
        ...details,
    };
    cooperative.db
        .prepare(
            `INSERT INTO balances (member_id, product_code, product, is_seed, unit, contracted, withdrawn)
             VALUES (:memberId, :productCode, :product, :isSeed, :unit, :contracted, :withdrawn)`,
        )
        .run({
            ...balance,
            memberId: member.id,
            isSeed: Number(balance.isSeed),
            contracted: toThousandths(balance.contracted),
            withdrawn: toThousandths(balance.withdrawn),
        });
    return balance;
}

/** A new member with one seed (40 bags remain of 100) and a slot to book it in. Takes `addMember`'s details too. */
export function memberWithSeed(
    cooperative,
    {remaining = 40, unit = 'bag', slot = addSlot(cooperative), ...details} = {},
) {
    const member = addMember(cooperative, details);
    const withdrawn = 60;
    const seed = addBalance(cooperative, member, {unit, withdrawn, contracted: withdrawn + remaining});

    const book = ({quantity = remaining, ...pickup} = {}) =>
        member.post('/seed-pickups', {slotId: slot.id, items: [{productCode: SOY, quantity}], ...pickup});
    const read = async path => (await member.get(path).expect(200)).body;

    return {
        ...member,
        seed,
        slot,
        /** Sends a booking, by default of all that remains, and gives the reply. */
        book,
        /** Books, and gives the pickup. */
        addPickup: async (pickup = {}) => (await book(pickup).expect(201)).body,
        balance: async () => (await read('/balances')).items.find(balance => balance.productCode === SOY),
        pickup: ({id}) => read(`/seed-pickups/${id}`),
        notifications: async () => (await read('/notifications')).items,
    };
}

/** A new cooperative in which a `memberWithSeed` has booked a pickup, by default of all 40 bags. */
export async function withPickup(booking = {}) {
    const cooperative = newCooperative();
    const member = memberWithSeed(cooperative);
    return {cooperative, member, pickup: await member.addPickup(booking)};
}

/** How many of a slot's places are taken. */
export function bookedIn(cooperative, slot) {
    return slotQueries(cooperative).byId(slot.id).booked;
}

/** Hands a pickup out at the counter: as booked, or that quantity of the usual seed. */
export function handOut(cooperative, pickup, quantity = undefined) {
    const body = quantity === undefined ? {} : {items: [{productCode: SOY, quantity}]};
    return cooperative.counter.post(`/admin/seed-pickups/${pickup.code}/hand-out`, body);
}

/** A line of a balances file, by default the one that `addBalance` stores. */
export function balanceLine(member, cells = {}) {
    return {
        registration: member.registration,
        product_code: SOY,
        product: 'Soybean TX 6410',
        is_seed: 'yes',
        unit: 'bag',
        contracted: 100,
        withdrawn: 60,
        ...cells,
    };
}

/** Sends a balances file of that one line, by default as of now. */
export function importBalance(cooperative, member, cells = {}, query = {}) {
    const asOf = toInstant(cooperative.clock());
    return importFile(cooperative, 'balances', [balanceLine(member, cells)], {asOf, ...query});
}
