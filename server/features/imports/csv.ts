import Papa from 'papaparse';
import {unreadableFile} from './problems';

/** Characters read between two turns of the event loop. No real row is longer. */
const BATCH_LENGTH = 32_000;

/** A row as the file has it. It spans several lines when a quoted cell does. */
export interface CsvRow {
    line: number;
    cells: string[];
    hasBrokenQuote: boolean;
}

/** A file's text from the start of one of its lines onward. */
export interface CsvText {
    text: string;
    firstLine: number;
    delimiter: string;
}

export function firstCells({text, delimiter}: CsvText): string[] {
    const piece = withoutSpacesBeforeQuotes(text.slice(0, BATCH_LENGTH), delimiter);
    return Papa.parse<string[]>(piece, {delimiter, newline: '\n', preview: 1}).data[0] ?? [];
}

/** The rows that are not empty, a batch at a time. */
export function* csvBatches({text, firstLine, delimiter}: CsvText): Generator<CsvRow[]> {
    let line = firstLine;
    let unfinishedRow = '';
    for (let start = 0; start < text.length; start += BATCH_LENGTH) {
        const end = start + BATCH_LENGTH;
        const piece = withoutSpacesBeforeQuotes(unfinishedRow + text.slice(start, end), delimiter);
        const parsed = parseRows(piece, delimiter);
        const wholeRows = end < text.length ? parsed.slice(0, -1) : parsed;
        const lastRow = wholeRows.at(-1);
        if (!lastRow) {
            throw unreadableFile('The row is too long, or a quote (") opens a cell and is not closed.', line);
        }
        unfinishedRow = piece.slice(lastRow.meta.cursor);

        const batch: CsvRow[] = [];
        for (const {data, errors} of wholeRows) {
            batch.push({line, cells: data.map(cell => cell.trim()), hasBrokenQuote: errors.length > 0});
            line += linesSpanned(data);
        }
        yield batch.filter(row => row.cells.some(cell => cell !== ''));
    }
}

/** The parser sees a cell as quoted only if the quote is its first character, and would keep those of `a; "b"`. */
function withoutSpacesBeforeQuotes(text: string, delimiter: string): string {
    const quotedCell = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm');
    return text.replace(quotedCell, '$1$2');
}

function parseRows(text: string, delimiter: string): Array<Papa.ParseStepResult<string[]>> {
    const rows: Array<Papa.ParseStepResult<string[]>> = [];
    Papa.parse<string[]>(text, {delimiter, newline: '\n', step: row => rows.push(row)});
    return rows;
}

function linesSpanned(cells: string[]): number {
    return cells.some(cell => cell.includes('\n')) ? cells.join('').split('\n').length : 1;
}
