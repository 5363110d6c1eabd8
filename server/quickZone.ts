import {IANAZone} from 'luxon';
import {DAY} from '../domain/dates';

/**
 * A time zone for converting thousands of times in one go. Luxon's own asks Intl for the offset several times at
 * each conversion, which is most of its cost. This one asks once for each day on which the clocks do not change.
 */
export class QuickZone extends IANAZone {
    private readonly offsetsByDay = new Map<number, number>();

    override offset(moment: number): number {
        const day = Math.floor(moment / DAY);
        const atStart = this.offsetAtStartOf(day);
        return atStart === this.offsetAtStartOf(day + 1) ? atStart : super.offset(moment);
    }

    private offsetAtStartOf(day: number): number {
        const offset = this.offsetsByDay.get(day) ?? super.offset(day * DAY);
        this.offsetsByDay.set(day, offset);
        return offset;
    }
}
