import {z} from 'zod';
import type {FileProblem} from '../../http/errors';
import {type CsvRow, forEachRow} from './csv';
import {columnOf, findTable, type Table} from './header';
import {refuseTooManyRows} from './limits';
import {problemList} from './problems';

/** A `z.object` of cells, with any refinements that compare them. */
export type RowSchema<Row> = z.ZodType<Row> & {shape: Record<string, z.ZodType>};

export interface NumberedRow<Row> {
    line: number;
    row: Row;
}

/** Checks the whole file, and gives its rows only if none has a problem. */
export async function readRows<Row>(
    text: string,
    schema: RowSchema<Row>,
    key: Array<keyof Row & string>,
): Promise<Array<NumberedRow<Row>>> {
    const table = findTable(text, schema.shape, key);
    refuseTooManyRows(table.text);

    const compiledSchema = z.compile(schema);
    const rowsByKey = new Map<string, NumberedRow<Row>>();

    function take(csvRow: CsvRow): FileProblem[] {
        const {line} = csvRow;
        const message = layoutProblem(csvRow, table);
        if (message) {
            return [{line, column: null, message}];
        }
        const result = compiledSchema.safeParse(cellsByField(csvRow, table));
        if (!result.success) {
            return result.error.issues.map(issue => problemAt(line, issue.path[0], issue.message));
        }
        const rowKey = key.map(field => result.data[field]).join('\0');
        const earlier = rowsByKey.get(rowKey);
        if (earlier) {
            const columns = key.map(columnOf).join(' and ');
            return [problemAt(line, key.at(-1), `Line ${earlier.line} has the same ${columns}.`)];
        }
        rowsByKey.set(rowKey, {line, row: result.data});
        return [];
    }

    const problems = problemList();
    await forEachRow(table, csvRow => {
        if (csvRow.line > table.firstLine) {
            take(csvRow).forEach(problems.add);
        }
    });
    problems.refuseIfAny();
    return [...rowsByKey.values()];
}

function layoutProblem({cells, hasBrokenQuote}: CsvRow, {width}: Table): string | null {
    if (hasBrokenQuote) {
        return 'A quote (") opens a cell and is not closed at its end.';
    }
    if (cells.findLastIndex(cell => cell !== '') >= width) {
        return 'The row has more cells than the header. Put a value that holds the delimiter in quotes.';
    }
    return null;
}

function cellsByField({cells}: CsvRow, {positions}: Table): Record<string, string> {
    const byField: Record<string, string> = {};
    for (const {field, index} of positions) {
        // Spreadsheets drop the empty cells at the end of a row.
        byField[field] = cells[index] ?? '';
    }
    return byField;
}

function problemAt(line: number, field: PropertyKey | undefined, message: string): FileProblem {
    return {line, column: typeof field === 'string' ? columnOf(field) : null, message};
}
