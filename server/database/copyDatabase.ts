import {existsSync, renameSync, rmSync} from 'node:fs';
import Sqlite from 'better-sqlite3';

/** Copies one moment of a database that may be in use. It neither migrates nor blocks it. */
export function copyDatabase(source: string, target: string): void {
    if (!existsSync(source)) {
        throw new Error(`There is no database at DATABASE_PATH (${source}).`);
    }
    // This also protects the live database, under whatever name or link it is given.
    if (existsSync(target)) {
        throw new Error(`${target} already exists. Name a new file.`);
    }

    // A copy that is cut short must not pass for a backup.
    const unfinished = `${target}.${process.pid}.partial`;
    const db = new Sqlite(source, {fileMustExist: true});
    try {
        // SQLite's backup API starts over at each write by the server, and this does not.
        db.prepare('VACUUM INTO :unfinished').run({unfinished});
        renameSync(unfinished, target);
    } catch (cause) {
        rmSync(unfinished, {force: true});
        throw new Error(`Cannot copy ${source} to ${target}`, {cause});
    } finally {
        db.close();
    }
}
