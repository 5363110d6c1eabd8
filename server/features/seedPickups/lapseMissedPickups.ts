import {DAY} from '../../../domain/dates';
import type {Context} from '../../context';
import {notifier} from '../notifications/notifier';
import {cancellationRecorder} from './cancellationRecorder';
import {missedNotice} from './notices';
import {pickupQueries} from './queries';

/** How long after its slot a late truck can still collect a pickup. */
const GRACE_PERIOD = DAY;

/** Cancels the pickups that nobody came for, so that no balance stays locked. Safe to run at any time. */
export function lapseMissedPickups(context: Context): void {
    const pickups = pickupQueries(context);
    const cancel = cancellationRecorder(context);
    const notify = notifier(context);

    const lapseAll = context.db.transaction(() => {
        for (const pickup of pickups.openThatEndedBy(context.clock() - GRACE_PERIOD)) {
            cancel(pickup, 'clock', 'missed');
            notify(pickup.member.id, missedNotice(pickup));
        }
    });
    lapseAll.immediate();
}
