import express, {type Request} from 'express';
import {z} from 'zod';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';
import {type Route, staffRoute} from '../../http/route';
import {type Cells, cellSchemas} from './cells';
import {fileText} from './fileText';
import {columnOf, looseName} from './header';
import {MAX_FILE_SIZE} from './limits';
import {DECIMAL_MARKS} from './numbers';
import {problemList, RowProblem} from './problems';
import {type NumberedRow, readRows, type RowSchema} from './readRows';

const readBytes = express.raw({limit: MAX_FILE_SIZE, type: () => true});

export const importQuerySchema = z.object({
    // `mountRoutes` undoes the writes.
    dryRun: z.stringbool().default(false),
    decimal: z.enum(DECIMAL_MARKS).optional(),
    exactCodes: z.stringbool().default(false),
});
type ImportQuery = z.infer<typeof importQuerySchema>;

/** `before`, `write` and `after` run in one transaction. Whatever one of them throws undoes all three. */
interface ImportKind<Row, Query> {
    kind: string;
    summary: string;
    /** `importQuerySchema`, extended if the kind has parameters of its own. */
    query: z.ZodType<Query>;
    /** The field `dueDate` reads the column `due_date`, and `memberId` reads `registration`. */
    row(cell: Cells): RowSchema<Row>;
    /** The fields that identify a row. */
    key: Array<keyof NoInfer<Row> & string>;
    before?(query: Query, rows: Row[]): void;
    /** Says whether the row added or altered anything. Throws a `RowProblem` to refuse it. */
    write(row: Row, query: Query): boolean;
    after?(changedRows: Row[], query: Query): void;
}

/** The route that takes one kind of file from the ERP. */
export function importRoute<Row, Query extends ImportQuery>(context: Context, kind: ImportKind<Row, Query>): Route {
    return staffRoute({
        method: 'post',
        path: `/admin/imports/${kind.kind}`,
        summary: kind.summary,
        query: kind.query,
        columns: () =>
            Object.entries(kind.row(cellSchemas(context)).shape).map(([field, cell]) => ({
                name: columnOf(field),
                cell,
                identifiesRow: kind.key.some(keyField => keyField === field),
            })),
        reply: z.object({rows: z.int(), changed: z.int()}),
        middleware: readBytes,
        prepare({request, query}) {
            refuseMisspeltDryRun(request);
            return readRows(fileText(request), kind.row(cellSchemas(context, query)), kind.key);
        },
        handle: ({query}, rows) => ({rows: rows.length, changed: writeRows(kind, rows, query)}),
    });
}

/** Unknown parameters are ignored, which would turn `dry_run=true` into a real import. */
function refuseMisspeltDryRun(request: Request): void {
    const misspelt = Object.keys(request.query).find(name => name !== 'dryRun' && looseName(name) === 'dryrun');
    if (misspelt) {
        throw new Refusal('invalid', {fields: {[misspelt]: 'invalid'}, message: 'The parameter is spelt dryRun.'});
    }
}

function writeRows<Row, Query>(kind: ImportKind<Row, Query>, rows: Array<NumberedRow<Row>>, query: Query): number {
    const changedRows: Row[] = [];
    const problems = problemList();

    kind.before?.(
        query,
        rows.map(({row}) => row),
    );
    for (const {line, row} of rows) {
        try {
            if (kind.write(row, query)) {
                changedRows.push(row);
            }
        } catch (error) {
            if (!(error instanceof RowProblem)) {
                throw error;
            }
            problems.add({line, column: error.column, message: error.message});
        }
    }
    problems.refuseIfAny();
    kind.after?.(changedRows, query);
    return changedRows.length;
}
