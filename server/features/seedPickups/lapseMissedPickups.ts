import type {Context} from '../../context';
import {pickupCancelling} from './cancelling';

/** Cancels the pickups that nobody came for, so that no balance stays locked. Safe to run at any time. */
export function lapseMissedPickups(context: Context): void {
    pickupCancelling(context).cancelAllMissed();
}
