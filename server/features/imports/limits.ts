import {Refusal} from '../../http/errors';

export const MAX_FILE_SIZE = '64mb';
const MAX_ROWS = 1_000_000;
const MAX_LINES = 2 * MAX_ROWS;

/** Empty lines are no rows, but each still takes time and memory to skip. */
export function refuseTooManyLines(text: string): void {
    if (matchesMoreThan(MAX_LINES, /\r\n?|\n/g, text)) {
        throw tooMany(MAX_LINES, 'lines, empty ones included');
    }
}

/** Counts filled lines, which is much quicker than reading them. One of them is the header. */
export function refuseTooManyRows(textFromHeader: string): void {
    if (matchesMoreThan(MAX_ROWS + 1, /[^\s;,"][^\n]*/g, textFromHeader)) {
        throw tooMany(MAX_ROWS, 'rows');
    }
}

function matchesMoreThan(limit: number, globalPattern: RegExp, text: string): boolean {
    let count = 0;
    while (count <= limit && globalPattern.test(text)) {
        count++;
    }
    return count > limit;
}

function tooMany(limit: number, what: string): Refusal {
    const message = `A file holds up to ${limit.toLocaleString('en')} ${what}. Send it in parts.`;
    return new Refusal('tooLarge', {message});
}
