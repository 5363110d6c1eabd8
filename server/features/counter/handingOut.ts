import {z} from 'zod';
import {productCodeSchema} from '../../../domain/balances';
import {mayBeLeftOut} from '../../../domain/optional';
import {MAX_QUANTITY, precisionProblem, toThousandths} from '../../../domain/quantities';
import {MAX_ITEMS} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {handOutTimeline} from '../handOuts/timeline';
import {notifier} from '../notifications/notifier';
import {requireOpen, requireValidItems} from '../seedPickups/guards';
import {handedOutNotice} from '../seedPickups/notices';
import {pickupQueries} from '../seedPickups/queries';
import type {StaffItem, StaffPickup} from '../seedPickups/schemas';

const loadedItemSchema = z.object({productCode: productCodeSchema, quantity: z.number().min(0).max(MAX_QUANTITY)});

/** Strict, because a misspelt `items` would otherwise record that everything left. */
export const truckloadSchema = z.strictObject({items: mayBeLeftOut(z.array(loadedItemSchema).max(MAX_ITEMS))});
type Truckload = z.infer<typeof truckloadSchema>;

/** Records what really left, in one transaction. A load without items is the pickup as booked. */
type HandOut = (code: string, load: Truckload) => StaffPickup;

export function handingOut(context: Context): HandOut {
    const {db} = context;
    const pickups = pickupQueries(context);
    const timeline = handOutTimeline(context);
    const notify = notifier(context);

    const markDone = db.prepare("UPDATE seed_pickups SET status = 'done', handed_out_at = :moment WHERE id = :id");
    const recordItem = db.prepare(`
        UPDATE seed_pickup_items SET handed_out = :quantity WHERE pickup_id = :id AND product_code = :productCode
    `);
    const addToWithdrawn = db.prepare(`
        UPDATE balances SET withdrawn = withdrawn + :quantity
        WHERE member_id = :memberId AND product_code = :productCode
    `);

    function handOut(code: string, load: Truckload): StaffPickup {
        const pickup = pickups.byCode(code);
        requireOpen(pickup);
        const items = load.items ?? pickup.items;
        requireValidItems(items, pickup.items, handOutProblem);
        if (items.length < pickup.items.length) {
            throw invalid({items: 'incomplete'});
        }

        markDone.run({id: pickup.id, moment: timeline.momentOfNewHandOut()});
        for (const item of items) {
            const leaving = {productCode: item.productCode, quantity: toThousandths(item.quantity)};
            recordItem.run({id: pickup.id, ...leaving});
            addToWithdrawn.run({memberId: pickup.member.id, ...leaving});
        }

        const done = pickups.byCode(code);
        notify(done.member.id, handedOutNotice(done));
        return done;
    }

    return db.transaction(handOut).immediate;
}

function handOutProblem(quantity: number, booked: StaffItem): string | null {
    if (quantity > booked.quantity) {
        return 'exceedsBooked';
    }
    if (quantity > booked.available) {
        return 'exceedsBalance';
    }
    return precisionProblem(quantity, booked.unit);
}
