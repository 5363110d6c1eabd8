import type {Database} from 'better-sqlite3';

/** Gives what a change would answer, and keeps nothing that it wrote. */
export function runAndUndo<Result>(db: Database, change: () => Result): Result {
    db.exec('BEGIN IMMEDIATE');
    try {
        return change();
    } finally {
        // After some errors, such as a full disk, SQLite has rolled back by itself.
        if (db.inTransaction) {
            db.exec('ROLLBACK');
        }
    }
}
