import {toInstant} from '../../../domain/dates';
import type {Context} from '../../context';
import {found, invalid, Refusal} from '../../http/errors';

interface Marks {
    sealedUpTo: number;
    lastAsOf: number | null;
    lastHandOutAt: number;
}

/**
 * The ERP splits hand-outs at a moment: it has recorded those up to it, and none after. That holds only if no new
 * hand-out is dated at or before a moment that the ERP already has. The clock alone cannot promise it, since two
 * requests can share a millisecond and a clock can be set back. So each such moment is sealed, and new hand-outs are
 * dated after it.
 */
interface HandOutTimeline {
    momentOfNewHandOut(): number;
    /** Returns a moment that every hand-out so far is at or before, and every later one will be after. */
    sealUpToNow(): number;
    /** Refuses the `asOf` of a balances file, or seals it. Call it in the transaction that writes the file. */
    acceptAsOf(asOf: number): void;
}

export function handOutTimeline({db, clock}: Context): HandOutTimeline {
    const selectMarks = db.prepare<[], Marks>(`
        SELECT
            sealed_up_to AS sealedUpTo, last_as_of AS lastAsOf,
            (SELECT coalesce(max(handed_out_at), 0) FROM seed_pickups WHERE handed_out_at IS NOT NULL) AS lastHandOutAt
        FROM hand_out_timeline
    `);
    const seal = db.prepare('UPDATE hand_out_timeline SET sealed_up_to = max(sealed_up_to, :moment)');
    const updateLastAsOf = db.prepare('UPDATE hand_out_timeline SET last_as_of = :asOf');

    function marks(): Marks {
        return found(selectMarks.get());
    }

    function present(): number {
        const {sealedUpTo, lastHandOutAt} = marks();
        return Math.max(clock(), sealedUpTo, lastHandOutAt);
    }

    return {
        momentOfNewHandOut: () => Math.max(clock(), marks().sealedUpTo + 1),
        sealUpToNow() {
            const moment = present();
            seal.run({moment});
            return moment;
        },
        acceptAsOf(asOf) {
            if (asOf > present()) {
                throw invalid({asOf: 'inFuture'});
            }
            const {lastAsOf} = marks();
            if (lastAsOf !== null && asOf < lastAsOf) {
                throw new Refusal('staleFile', {message: `A later file, as of ${toInstant(lastAsOf)}, was accepted.`});
            }
            seal.run({moment: asOf});
            updateLastAsOf.run({asOf});
        },
    };
}
