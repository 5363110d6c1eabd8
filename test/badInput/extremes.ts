const TEXTS = [
    ...['', ' ', '\0', 'a\0b', '\ud800', 'one\r\ntwo', '🌱\u202e', 'd\'Oeste; 100%_\\"'],
    ...['__proto__', 'constructor', 'x'.repeat(40), 'x'.repeat(5000)],
];

const NUMBERS = [0, -1, 0.0001, 0.1 + 0.2, 1e-320, 100_000, 2 ** 31, Number.MAX_SAFE_INTEGER, 2 ** 63, 1e308, -1e308];
const NUMBERS_AS_TEXT = ['0', '-0', '0000', '9999', '9999999999', '9'.repeat(30), '1e999', 'NaN'];

const DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2200-12-31', '9999-12-31'];
const MONTHS = ['0000-01', '9999-12'];
const INSTANTS = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-01-07T09:00:00.123456789012Z'];

const LARGEST = '9'.repeat(15);
const CURSORS = ['0_0', `${LARGEST}_${LARGEST}`, `-${LARGEST}_0`, `9_-${LARGEST}_0`, '0000-00-00_0', '9999-99-99_1'];

const OTHER_TYPES = [undefined, null, true, false, [], {}, [[]], {toString: 1}, JSON.parse('{"__proto__": {"a": 1}}')];

/** Values at or past the edge of what any field might take. */
export const EXTREMES = [
    ...TEXTS,
    ...NUMBERS,
    ...NUMBERS_AS_TEXT,
    ...DATES,
    ...MONTHS,
    ...INSTANTS,
    ...CURSORS,
    ...OTHER_TYPES,
];

const DEPTH = 15_000;

/** Bodies that are not JSON, or are JSON that no route takes. */
export const BROKEN_BODIES = [
    ...['{', '{"a": 1,}', 'null', '1e999', '"text"', '[]', 'a=1&b=2'],
    '['.repeat(DEPTH) + ']'.repeat(DEPTH),
    JSON.stringify({padding: 'x'.repeat(110_000)}),
    Buffer.from([0xff, 0xfe, 0x7b, 0x00]),
];

/** Stands for an object that is nested too deep for `JSON.stringify` to write. */
export const DEEP_MARK = 'deeply nested';
export const DEEP_JSON = '{"a":'.repeat(DEPTH) + '1' + '}'.repeat(DEPTH);

/** Percent-escapes that are cut short, are not UTF-8, or are half of a surrogate pair. */
export const BROKEN_ESCAPES = ['%', '%E0%A4%A', '%FF', '%ED%A0%80'];
