import {CellProblem} from './problems';

export const DECIMAL_MARKS = ['comma', 'point'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

const NOTATIONS: Record<DecimalMark, RegExp> = {
    comma: /^(?<whole>\d*|[1-9]\d{0,2}(?:[.\s]\d{3})+)(?:,(?<fraction>\d{1,30}))?$/,
    point: /^(?<whole>\d*|[1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(?<fraction>\d{1,30}))?$/,
};

const SIGN_AND_CURRENCY = /^(?:R\$\s*[-−+]?|[-−+]\s*(?:R\$)?)\s*/;
const MINUS = /[-−]/;

export interface NumberRules {
    places: number;
    max: number;
    signed?: boolean;
}

interface Reading {
    whole: string;
    /** Without trailing zeros. */
    fraction: string;
}

/** The number as a whole count of its last place: `31,5` with two places is 3150. Made from the digits, so exact. */
export function readScaled(text: string, {places, max, signed}: NumberRules, mark?: DecimalMark): number {
    const {whole, fraction} = onlyReading(text.replace(SIGN_AND_CURRENCY, ''), mark);
    if (fraction.length > places) {
        throw new CellProblem(places === 0 ? 'must be a whole number' : `has more than ${places} decimals`);
    }
    const size = Number(whole + fraction.padEnd(places, '0'));
    if (size > max * 10 ** places) {
        throw new CellProblem(`is past the limit of ${max}`);
    }
    if (!MINUS.test(text) || size === 0) {
        return size;
    }
    if (!signed) {
        throw new CellProblem('cannot be negative');
    }
    return -size;
}

function onlyReading(digits: string, mark?: DecimalMark): Reading {
    const marks = mark ? [mark] : DECIMAL_MARKS;
    const [reading, other] = marks.map(each => readingWith(each, digits)).filter(each => each !== null);
    if (!reading) {
        throw new CellProblem(mark ? `is not a number with a decimal ${mark}` : 'is not a number');
    }
    if (other && other.whole !== reading.whole) {
        throw new CellProblem('can be read in two ways. Name the decimal mark with decimal=comma or decimal=point');
    }
    return reading;
}

function readingWith(mark: DecimalMark, digits: string): Reading | null {
    const {whole = '', fraction = ''} = NOTATIONS[mark].exec(digits)?.groups ?? {};
    if (whole === '' && fraction === '') {
        return null;
    }
    return {whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '')};
}
