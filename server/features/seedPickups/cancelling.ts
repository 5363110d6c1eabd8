import type {Pickup} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {memberLanguage} from '../members/memberLanguage';
import {notifier} from '../notifications/notifier';
import type {UnitPeriod} from '../slots/queries';
import {cancellationRecorder} from './cancellationRecorder';
import {requireInTimeToChange, requireOpen} from './guards';
import {cancelledNotice, INACTIVE_MEMBER_REASON} from './notices';
import {type OwnPickup, pickupQueries} from './queries';
import type {StaffPickup} from './schemas';

/** Each is one transaction. A pickup that is already cancelled stays as it is, so its place is freed once. */
interface PickupCancelling {
    cancelOwn(pickup: OwnPickup): Pickup;
    cancelByCode(code: string, reason: string): StaffPickup;
    /** Returns how many were open. */
    cancelAllWithin(period: UnitPeriod, reason: string): number;
    /** For a member whom the cooperative has deactivated. */
    cancelAllOf(memberId: string): void;
}

export function pickupCancelling(context: Context): PickupCancelling {
    const {db, clock} = context;
    const pickups = pickupQueries(context);
    const cancel = cancellationRecorder(context);
    const notify = notifier(context);

    const languageOfMember = memberLanguage(context);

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

    return {
        cancelOwn: db.transaction(cancelOwn).immediate,
        cancelByCode: db.transaction(cancelByCode).immediate,
        cancelAllWithin: db.transaction(cancelAllWithin).immediate,
        cancelAllOf: db.transaction(cancelAllOf).immediate,
    };
}
