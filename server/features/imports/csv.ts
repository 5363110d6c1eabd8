import Papa from 'papaparse';
import {unreadableFile} from './problems';

/** Characters read between two turns of the event loop, and so also the most that one row can hold. */
export const BATCH_LENGTH = 32_000;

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
    return Papa.parse<string[]>(text.slice(0, BATCH_LENGTH), {delimiter, newline: '\n', preview: 1}).data[0] ?? [];
}

/** The rows that are not empty, a batch at a time. */
export function* csvBatches({text, firstLine, delimiter}: CsvText): Generator<CsvRow[]> {
    let rest = text;
    let line = firstLine;
    while (rest !== '') {
        const isLastBatch = rest.length <= BATCH_LENGTH;
        const parsed = parseRows(rest.slice(0, BATCH_LENGTH), delimiter);
        // The batch may end in the middle of its last row, so that row starts the next one.
        const wholeRows = isLastBatch ? parsed : parsed.slice(0, -1);
        const lastRow = wholeRows.at(-1);
        if (!lastRow) {
            throw unreadableFile('The row is too long, or has a quote (") that is never closed.', line);
        }

        const batch: CsvRow[] = [];
        for (const {data, errors} of wholeRows) {
            batch.push({line, cells: data.map(cell => cell.trim()), hasBrokenQuote: errors.length > 0});
            line += linesSpanned(data);
        }
        yield batch.filter(row => row.cells.some(cell => cell !== ''));
        rest = rest.slice(lastRow.meta.cursor);
    }
}

function parseRows(text: string, delimiter: string): Array<Papa.ParseStepResult<string[]>> {
    const rows: Array<Papa.ParseStepResult<string[]>> = [];
    Papa.parse<string[]>(text, {delimiter, newline: '\n', step: row => rows.push(row)});
    return rows;
}

function linesSpanned(cells: string[]): number {
    return cells.some(cell => cell.includes('\n')) ? cells.join('').split('\n').length : 1;
}
