import {setImmediate as letOthersThrough} from 'node:timers/promises';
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

/** Hands over each row that is not empty, and lets other requests through between batches. */
export async function forEachRow({text, firstLine, delimiter}: CsvText, take: (row: CsvRow) => void): Promise<void> {
    let line = firstLine;

    /** Returns how much of the batch it read. The row that reaches its end may go on in the next, and is left. */
    function readBatch(batch: string, isLast: boolean): number {
        let lengthRead = 0;
        Papa.parse<string[]>(batch, {
            delimiter,
            newline: '\n',
            step({data, errors, meta}) {
                if (meta.cursor === batch.length && !isLast) {
                    return;
                }
                const cells = data.map(cell => cell.trim());
                if (cells.some(cell => cell !== '')) {
                    take({line, cells, hasBrokenQuote: errors.length > 0});
                }
                line += linesSpanned(data);
                lengthRead = meta.cursor;
            },
        });
        return lengthRead;
    }

    let unread = '';
    for (let start = 0; start < text.length; start += BATCH_LENGTH) {
        const end = start + BATCH_LENGTH;
        const batch = withoutSpacesBeforeQuotes(unread + text.slice(start, end), delimiter);
        unread = batch.slice(readBatch(batch, end >= text.length));
        if (unread.length > BATCH_LENGTH) {
            throw unreadableFile('The row is too long, or a quote (") opens a cell and is not closed.', line);
        }
        await letOthersThrough();
    }
}

/** The parser sees a cell as quoted only if the quote is its first character, and would keep those of `a; "b"`. */
function withoutSpacesBeforeQuotes(text: string, delimiter: string): string {
    const quotedCell = new RegExp(`(^|${delimiter}) *((?:"[^"]*")+)`, 'gm');
    return text.replace(quotedCell, '$1$2');
}

function linesSpanned(cells: string[]): number {
    return cells.some(cell => cell.includes('\n')) ? cells.join('').split('\n').length : 1;
}
