import type {Context} from '../../context';
import {found, Refusal} from '../../http/errors';

/** Call these in the transaction that books, moves or cancels the pickup. */
interface SlotPlaces {
    take(slotId: string): void;
    free(slotId: string): void;
}

export function slotPlaces({db, clock}: Context): SlotPlaces {
    const selectSlot = db.prepare<{slotId: string}, {startsAt: number; closed: number}>(`
        SELECT starts_at AS startsAt, closed FROM slots WHERE id = :slotId
    `);
    const takePlace = db.prepare('UPDATE slots SET booked = booked + 1 WHERE id = :slotId AND booked < capacity');
    const freePlace = db.prepare('UPDATE slots SET booked = booked - 1 WHERE id = :slotId');

    return {
        take(slotId) {
            const slot = found(selectSlot.get({slotId}));
            if (slot.closed || slot.startsAt <= clock()) {
                throw new Refusal('slotClosed');
            }
            if (takePlace.run({slotId}).changes === 0) {
                throw new Refusal('slotFull');
            }
        },
        free(slotId) {
            freePlace.run({slotId});
        },
    };
}
