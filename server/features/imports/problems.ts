import {type FileProblem, Refusal} from '../../http/errors';

const MAX_PROBLEMS = 100;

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

interface ProblemList {
    /** Refuses the file at once when the list is full. */
    add(problem: FileProblem): void;
    refuseIfAny(): void;
}

export function problemList(): ProblemList {
    const problems: FileProblem[] = [];

    function refuseIfAny(): void {
        if (problems.length > 0) {
            const message = 'Nothing was imported. Fix these problems and send the file again.';
            throw new Refusal('invalid', {message, problems});
        }
    }

    return {
        add(problem) {
            problems.push(problem);
            if (problems.length === MAX_PROBLEMS) {
                refuseIfAny();
            }
        },
        refuseIfAny,
    };
}

/** For a problem that belongs to no column, and past which nothing can be read. */
export function unreadableFile(message: string, line = 1): Refusal {
    return new Refusal('invalid', {message, problems: [{line, column: null, message}]});
}
