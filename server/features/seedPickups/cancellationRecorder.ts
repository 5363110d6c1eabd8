import type {Pickup} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {slotPlaces} from '../slots/places';

type Cancel = (pickup: Pickup, by: NonNullable<Pickup['cancelledBy']>, reason: string) => void;

/** Records who cancelled an open pickup and why, and frees its place. Call it in a transaction. */
export function cancellationRecorder(context: Context): Cancel {
    const places = slotPlaces(context);
    const markCancelled = context.db.prepare(`
        UPDATE seed_pickups SET status = 'cancelled', cancelled_by = :by, cancel_reason = :reason WHERE id = :id
    `);

    return (pickup, by, reason) => {
        markCancelled.run({id: pickup.id, by, reason});
        places.free(pickup.slot.id);
    };
}
