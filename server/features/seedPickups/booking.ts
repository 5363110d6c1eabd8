import {randomUUID} from 'node:crypto';
import {bookingProblem} from '../../../domain/balances';
import {toThousandths} from '../../../domain/quantities';
import {MAX_OPEN_PICKUPS, type NewPickup, type Pickup, type PickupChange} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {balanceQueries} from '../balances/queries';
import {slotPlaces} from '../slots/places';
import {randomPickupCode} from './codes';
import {requireInTimeToChange, requireOpen, requireValidItems} from './guards';
import {type OwnPickup, pickupQueries} from './queries';

/** Each is one transaction with its checks, so a refusal leaves everything as it was. */
interface PickupBooking {
    book(memberId: string, pickup: NewPickup): Pickup;
    change(pickup: OwnPickup, change: PickupChange): Pickup;
}

export function pickupBooking(context: Context): PickupBooking {
    const {db, clock} = context;
    const balances = balanceQueries(context);
    const pickups = pickupQueries(context);
    const places = slotPlaces(context);

    const selectCode = db.prepare('SELECT 1 FROM seed_pickups WHERE code = :code');
    const insertPickup = db.prepare(`
        INSERT INTO seed_pickups (id, code, member_id, slot_id, driver_name, plate, created_at)
        VALUES (:id, :code, :memberId, :slotId, nullif(:driverName, ''), nullif(:plate, ''), :now)
    `);
    const insertItem = db.prepare(`
        INSERT INTO seed_pickup_items (pickup_id, product_code, position, unit, quantity)
        SELECT :id, product_code, :position, unit, :quantity
        FROM balances
        WHERE member_id = :memberId AND product_code = :productCode
    `);
    const updatePickup = db.prepare(`
        UPDATE seed_pickups SET slot_id = :slotId, driver_name = nullif(:driverName, ''), plate = nullif(:plate, '')
        WHERE id = :id
    `);

    function unusedCode(): string {
        const code = randomPickupCode();
        return selectCode.get({code}) ? unusedCode() : code;
    }

    function book(memberId: string, {slotId, items, driverName = null, plate = null}: NewPickup): Pickup {
        requireValidItems(items, balances.allOf(memberId), bookingProblem);
        if (pickups.openOf(memberId).length >= MAX_OPEN_PICKUPS) {
            throw new Refusal('tooManyPickups');
        }
        places.take(slotId);

        const id = randomUUID();
        insertPickup.run({id, code: unusedCode(), memberId, slotId, driverName, plate, now: clock()});
        for (const [position, {productCode, quantity}] of items.entries()) {
            insertItem.run({id, memberId, productCode, position, quantity: toThousandths(quantity)});
        }
        return pickups.own({memberId, id});
    }

    function change(own: OwnPickup, changes: PickupChange): Pickup {
        const pickup = pickups.own(own);
        requireOpen(pickup);

        const {slotId = pickup.slot.id, driverName = pickup.driverName, plate = pickup.plate} = changes;
        if (slotId !== pickup.slot.id) {
            requireInTimeToChange(pickup, clock());
            places.take(slotId);
            places.free(pickup.slot.id);
        }
        updatePickup.run({id: pickup.id, slotId, driverName, plate});
        return pickups.own(own);
    }

    return {book: db.transaction(book).immediate, change: db.transaction(change).immediate};
}
