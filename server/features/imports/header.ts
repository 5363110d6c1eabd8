import type {z} from 'zod';
import {type CsvText, firstCells} from './csv';
import {problemList, unreadableFile} from './problems';

const DELIMITERS = [';', ',', '\t'];
const LINES_SEARCHED = 50;

type Shape = Record<string, z.ZodType>;

/** The file from its header onward. */
export interface Table extends CsvText {
    /** Where each field is. One whose column is left out is not listed. */
    positions: Array<{field: string; index: number}>;
    /** Cells up to the header's last name. */
    width: number;
}

/** The field `taxIdType` is read from the column `tax_id_type`. Files know members only by `registration`. */
export function columnOf(field: string): string {
    return field === 'memberId' ? 'registration' : field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

/** What is left of a name when case, accents, spaces, hyphens and underscores do not count. */
export function looseName(name: string): string {
    return name
        .normalize('NFD')
        .replace(/[\p{Mark}\s_-]/gu, '')
        .toLowerCase();
}

/** The header is the line that, split by one of the delimiters, names the most columns of this kind of file. */
export function findTable(text: string, shape: Shape, key: string[]): Table {
    if (text === '') {
        throw unreadableFile('The file is empty.');
    }
    const fields = Object.keys(shape);
    const candidates = [...possibleStarts(text)].map(start => asTable(start, fields));
    const table = candidates.reduce((best, next) => (next.positions.length > best.positions.length ? next : best));
    if (table.positions.length === 0) {
        throw unreadableFile(`The file has no header. Name its columns: ${fields.map(columnOf).join(', ')}.`);
    }

    checkColumns(table, shape, key);
    return table;
}

function* possibleStarts(text: string): Generator<CsvText> {
    let offset = 0;
    for (const [index, line] of text.split('\n', LINES_SEARCHED).entries()) {
        for (const delimiter of DELIMITERS) {
            yield {text: text.slice(offset), firstLine: index + 1, delimiter};
        }
        offset += line.length + 1;
    }
}

function asTable(start: CsvText, fields: string[]): Table {
    const fieldsByName = new Map(fields.map(field => [looseName(columnOf(field)), field]));
    const names = firstCells(start).map(looseName);
    const positions = names.flatMap((name, index) => {
        const field = fieldsByName.get(name);
        return field ? [{field, index}] : [];
    });
    return {...start, positions, width: names.findLastIndex(name => name !== '') + 1};
}

function checkColumns({firstLine: line, positions, width}: Table, shape: Shape, key: string[]): void {
    const problems = problemList();
    const hasUnknownColumns = width > positions.length;
    for (const [field, schema] of Object.entries(shape)) {
        const column = columnOf(field);
        const count = positions.filter(position => position.field === field).length;
        // Under a name that is not known, an optional key would be lost, and its rows stored as someone else's.
        const mayBeMisnamedKey = key.includes(field) && hasUnknownColumns;
        const mayBeLeftOut = schema.safeParse(undefined).success && !mayBeMisnamedKey;
        if (count === 0 && !mayBeLeftOut) {
            problems.add({line, column, message: 'This column is missing from the header.'});
        }
        if (count > 1) {
            problems.add({line, column, message: 'The header has this column more than once.'});
        }
    }
    problems.refuseIfAny();
}
