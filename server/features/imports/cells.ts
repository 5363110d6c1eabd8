import {z} from 'zod';
import {isValidIdentifier, normalizeIdentifier} from '../../../domain/identifiers';
import {MAX_QUANTITY, type Measure, MEASURES} from '../../../domain/quantities';
import type {Context} from '../../context';
import {QuickZone} from '../../quickZone';
import {type Cell, cellOf} from './cellOf';
import {looseName} from './header';
import {readDate, readInstant, readYear} from './moments';
import {type DecimalMark, type NumberRules, readScaled} from './numbers';
import {CellProblem} from './problems';

const MAX_TEXT_LENGTH = 200;
const MAX_CODE_LENGTH = 40;
const MAX_REAIS = 10_000_000_000;
/** `2.210`, `2 210` or `2210.0` */
const FORMATTED_NUMBER = /^[1-9]\d{0,2}([.,\s]\d{3})+([.,]00?)?$|^[1-9]\d*[.,]00?$/;
const TAB_OR_NO_BREAK_SPACE = /[\t\u00a0]/g;

// A spreadsheet set to Portuguese rewrites true and false as verdadeiro and falso.
const YES = ['yes', 'y', 'true', '1', 'sim', 's', 'verdadeiro'];
const NO = ['no', 'n', 'false', '0', 'nao', 'falso'];

/** `max` is in the file's own unit (reais, tonnes). A number cannot be negative unless it is `signed`. */
type Range = Partial<Pick<NumberRules, 'max' | 'signed'>>;

/** What the row schema of a kind of file is built from. Every value can be bound to SQL as it is. */
export interface Cells {
    text(maxLength?: number): Cell<string>;
    /** Short text that identifies something, such as a reference. */
    code: Cell<string>;
    /** Text in a key. It keeps the spelling that it first had, so that `SOJA` is not a second row beside `Soja`. */
    name(storedNames: string[]): Cell<string>;
    choice<const Value extends string>(values: readonly Value[], aliases?: Record<string, NoInfer<Value>>): Cell<Value>;
    measure: Cell<Measure>;
    yesNo: Cell<0 | 1>;
    cents(range?: Range): Cell<number>;
    thousandths(range?: Range): Cell<number>;
    whole(range?: Range): Cell<number>;
    /** A plain number with up to `places` decimals, such as a price, a rate or a percentage. */
    decimal(rules: Range & {places: number}): Cell<number>;
    year: Cell<number>;
    date: Cell<string>;
    /** Epoch milliseconds. */
    instant: Cell<number>;
    registration: Cell<string>;
    /** The id of the member with that registration. Name its field `memberId`. */
    memberId: Cell<string>;
    /** Null when the cell is empty, and absent when the column is left out, so `{...stored, ...row}` merges it. */
    optional<Value>(cell: Cell<Value>): z.ZodOptional<Cell<Value | null>>;
}

/** What the sender has said about the file, where it could be read in two ways. */
interface FileHints {
    decimal?: DecimalMark;
    exactCodes?: boolean;
}

export function cellSchemas({db, settings}: Context, {decimal: mark, exactCodes}: FileHints = {}): Cells {
    const zone = new QuickZone(settings.TIME_ZONE);
    const selectMember = db.prepare<{registration: string}, {id: string}>(`
        SELECT id FROM members WHERE registration = :registration
    `);

    function readMemberId(text: string): string {
        const member = selectMember.get({registration: readRegistration(text)});
        if (!member) {
            throw new CellProblem('is not the registration of a known member');
        }
        return member.id;
    }

    function readCode(text: string): string {
        if (!exactCodes && FORMATTED_NUMBER.test(text)) {
            throw new CellProblem(
                'looks like a number that a spreadsheet formatted, and would count as a new code. ' +
                    'Export the column as text, or send exactCodes=true if the code is written so',
            );
        }
        return readText(text, MAX_CODE_LENGTH);
    }

    function scaled(places: number, {max = MAX_QUANTITY, signed}: Range = {}): (text: string) => number {
        return text => readScaled(text, {places, max, signed}, mark);
    }

    return {
        text: (maxLength = MAX_TEXT_LENGTH) => cellOf(text => readText(text, maxLength)),
        code: cellOf(readCode),
        name,
        choice,
        measure: choice(MEASURES, {sc: 'bag', saca: 'bag'}),
        yesNo: cellOf(readYesNo),
        cents: range => cellOf(scaled(2, {max: MAX_REAIS, ...range})),
        thousandths: range => cellOf(scaled(3, range)),
        whole: range => cellOf(scaled(0, range)),
        decimal({places, ...range}) {
            const read = scaled(places, range);
            return cellOf(text => read(text.replace(/\s?%$/, '')) / 10 ** places);
        },
        year: cellOf(readYear),
        date: cellOf(readDate),
        instant: cellOf(text => readInstant(text, zone)),
        registration: cellOf(readRegistration),
        memberId: cellOf(readMemberId),
        optional: cell =>
            z
                .string()
                .transform(text => text || null)
                .pipe(cell.nullable())
                .optional(),
    };
}

function name(storedNames: string[]): Cell<string> {
    const spellings = new Map(storedNames.map(stored => [looseName(stored), stored]));
    return cellOf(text => {
        const loose = looseName(text);
        const spelling = spellings.get(loose) ?? readText(text, MAX_TEXT_LENGTH);
        spellings.set(loose, spelling);
        return spelling;
    });
}

function choice<const Value extends string>(
    values: readonly Value[],
    aliases: Record<string, NoInfer<Value>> = {},
): Cell<Value> {
    const valuesByName = new Map(values.map(value => [looseName(value), value]));
    for (const [alias, value] of Object.entries(aliases)) {
        valuesByName.set(looseName(alias), value);
    }
    return cellOf(text => {
        const value = valuesByName.get(looseName(text));
        if (!value) {
            throw new CellProblem(`is not one of: ${values.join(', ')}`);
        }
        return value;
    });
}

function readYesNo(text: string): 0 | 1 {
    const answer = looseName(text);
    if (!YES.includes(answer) && !NO.includes(answer)) {
        throw new CellProblem('is neither yes nor no');
    }
    return YES.includes(answer) ? 1 : 0;
}

function readText(text: string, maxLength: number): string {
    if (text.length > maxLength) {
        throw new CellProblem(`is longer than ${maxLength} characters`);
    }
    return text.normalize().replace(TAB_OR_NO_BREAK_SPACE, ' ');
}

function readRegistration(text: string): string {
    // A numeric column may come as `1001.0`. Dropping that point like other punctuation would name member 10010.
    const typed = text.replace(/[.,]00?$/, '');
    const isNegativeOrFraction = /^-|\.\d\d?$|\d{4}\./.test(typed);
    if (isNegativeOrFraction || !isValidIdentifier('registration', typed)) {
        throw new CellProblem('is not a registration of 1 to 10 digits');
    }
    return normalizeIdentifier('registration', typed);
}
