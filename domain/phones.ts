import {formatPhone} from '@brazilian-utils/brazilian-utils/format-phone';
import {isValidPhone} from '@brazilian-utils/brazilian-utils/is-valid-phone';

/**
 * The country code and the long-distance 0 may precede the area code and number. 55 is also an area code,
 * so without a plus sign it is the country's only when 10 or 11 digits follow.
 */
const DIALLED = /^(?:\+55|0055|55)?0?(\d{10,11})$/;

/** A Brazilian mobile or landline, however it was typed, as `(42) 99912-3456`. Null for anything else. */
export function readPhone(typed: string): string | null {
    const [, digits] = DIALLED.exec(typed.replace(/[^\w+]/g, '')) ?? [];
    return digits && isValidPhone(digits) ? formatPhone(digits, {mask: 'nanp'}) : null;
}
