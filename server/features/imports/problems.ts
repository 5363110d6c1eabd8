import {type FileProblem, Refusal} from '../../http/errors';

export const MAX_PROBLEMS = 100;

/** Thrown by a kind's `write` for a row that what is stored does not allow. `column` is the file's name for it. */
export class RowProblem extends Error {
    readonly column: string;

    constructor(column: string, message: string) {
        super(message);
        this.column = column;
    }
}

/** Thrown by the reader of a cell that it cannot read. */
export class CellProblem extends Error {}

export function refusedFile(problems: FileProblem[]): Refusal {
    return new Refusal('invalid', {
        message: 'Nothing was imported. Fix these problems and send the file again.',
        problems: problems.slice(0, MAX_PROBLEMS),
    });
}

/** For a problem that belongs to no column, and past which nothing can be read. */
export function unreadableFile(message: string, line = 1): Refusal {
    return new Refusal('invalid', {message, problems: [{line, column: null, message}]});
}
