import {z} from 'zod';
import {CellProblem} from './problems';

const QUOTED_LENGTH = 40;
const MAX_REMEMBERED = 100_000;

export type Cell<Value> = z.ZodType<Value, string>;

/** The schema of a cell that must be filled. `read` gives its value, or throws a `CellProblem`. */
export function cellOf<Value>(read: (text: string) => Value): Cell<Value> {
    // A file repeats its members, products and dates on row after row. Reading each once saves time and memory.
    const remembered = new Map<string, Value>();

    function readAndRemember(text: string): Value {
        refuseScientificNotation(text);
        const value = read(text);
        if (remembered.size < MAX_REMEMBERED) {
            remembered.set(text, value);
        }
        return value;
    }

    return z.string().transform((text, check) => {
        if (text === '') {
            check.addIssue('The cell is empty.');
            return z.NEVER;
        }
        try {
            return remembered.get(text) ?? readAndRemember(text);
        } catch (error) {
            if (!(error instanceof CellProblem)) {
                throw error;
            }
            const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
            check.addIssue(`"${quoted}" ${error.message}.`);
            return z.NEVER;
        }
    });
}

/** A spreadsheet saves any long number that way, be it a tax number, a phone or an amount. */
function refuseScientificNotation(text: string): void {
    if (/^-?\d([.,]\d+)?E\+\d+$/i.test(text)) {
        throw new CellProblem('is in scientific notation, which loses digits. Export the column as text');
    }
}
