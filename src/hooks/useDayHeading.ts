import {DateTime} from 'luxon';
import {capitalized} from '../../domain/formats';
import {useFormats} from './useFormats';
import {useServices} from './useServices';
import {useTexts} from './useTexts';

/** Words a date or an instant as a list's heading: `Today`, `Wed 6 Jan`, or with its year if that is not this one. */
export function useDayHeading(): (dateOrInstant: string) => string {
    const texts = useTexts().common;
    const formats = useFormats();
    const now = DateTime.fromMillis(useServices().clock());

    return dateOrInstant => {
        const day = DateTime.fromISO(dateOrInstant);
        if (day.year !== now.year) {
            return capitalized(`${formats.day(day)} ${day.year}`);
        }
        return capitalized(day.ordinal === now.ordinal ? texts.today : formats.day(day));
    };
}
