import type {Database} from 'better-sqlite3';

/** Gives what a change would answer, and keeps nothing that it wrote. */
export function runAndUndo<Result>(db: Database, change: () => Result): Result {
    const changeAndUndo = db.transaction(() => {
        db.exec('SAVEPOINT dry_run');
        const result = change();
        db.exec('ROLLBACK TO dry_run');
        return result;
    });
    return changeAndUndo.immediate();
}
