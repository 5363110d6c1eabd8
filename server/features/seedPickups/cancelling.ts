import {DAY} from '../../../domain/dates';
import type {Pickup} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {memberLanguage} from '../members/memberLanguage';
import {notifier} from '../notifications/notifier';
import {slotPlaces} from '../slots/places';
import type {UnitPeriod} from '../slots/queries';
import {requireInTimeToChange, requireOpen} from './guards';
import {cancelledNotice, INACTIVE_MEMBER_REASON, missedNotice} from './notices';
import {type OwnPickup, pickupQueries} from './queries';
import type {StaffPickup} from './schemas';

/** How long after its slot a late truck can still collect a pickup. */
const GRACE_PERIOD = DAY;

/** Each is one transaction. A pickup that is already cancelled stays as it is, so its place is freed once. */
interface PickupCancelling {
    cancelOwn(pickup: OwnPickup): Pickup;
    cancelByCode(code: string, reason: string): StaffPickup;
    /** Returns how many were open. */
    cancelAllWithin(period: UnitPeriod, reason: string): number;
    /** For a member whom the cooperative has deactivated. */
    cancelAllOf(memberId: string): void;
    cancelAllMissed(): void;
}

export function pickupCancelling(context: Context): PickupCancelling {
    const {db, clock} = context;
    const pickups = pickupQueries(context);
    const places = slotPlaces(context);
    const notify = notifier(context);

    const languageOfMember = memberLanguage(context);
    const markCancelled = db.prepare(`
        UPDATE seed_pickups SET status = 'cancelled', cancelled_by = :by, cancel_reason = :reason WHERE id = :id
    `);

    function cancel(pickup: Pickup, by: NonNullable<Pickup['cancelledBy']>, reason: string): void {
        markCancelled.run({id: pickup.id, by, reason});
        places.free(pickup.slot.id);
    }

    function cancelAsStaff(pickup: StaffPickup, reason: string): void {
        cancel(pickup, 'staff', reason);
        notify(pickup.member.id, cancelledNotice(pickup, reason));
    }

    function cancelOwn(own: OwnPickup): Pickup {
        const pickup = pickups.own(own);
        if (pickup.status === 'cancelled') {
            return pickup;
        }
        requireOpen(pickup);
        requireInTimeToChange(pickup, clock());
        cancel(pickup, 'member', 'memberRequest');
        return pickups.own(own);
    }

    function cancelByCode(code: string, reason: string): StaffPickup {
        const pickup = pickups.byCode(code);
        if (pickup.status === 'cancelled') {
            return pickup;
        }
        requireOpen(pickup);
        cancelAsStaff(pickup, reason);
        return pickups.byCode(code);
    }

    function cancelAllWithin(period: UnitPeriod, reason: string): number {
        const open = pickups.within(period).filter(pickup => pickup.status === 'booked');
        for (const pickup of open) {
            cancelAsStaff(pickup, reason);
        }
        return open.length;
    }

    function cancelAllOf(memberId: string): void {
        const language = languageOfMember(memberId);
        for (const pickup of pickups.openOf(memberId)) {
            cancelAsStaff(pickup, INACTIVE_MEMBER_REASON[language]);
        }
    }

    function cancelAllMissed(): void {
        for (const pickup of pickups.openThatEndedBy(clock() - GRACE_PERIOD)) {
            cancel(pickup, 'clock', 'missed');
            notify(pickup.member.id, missedNotice(pickup));
        }
    }

    return {
        cancelOwn: db.transaction(cancelOwn).immediate,
        cancelByCode: db.transaction(cancelByCode).immediate,
        cancelAllWithin: db.transaction(cancelAllWithin).immediate,
        cancelAllOf: db.transaction(cancelAllOf).immediate,
        cancelAllMissed: db.transaction(cancelAllMissed).immediate,
    };
}
