import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';

const MIGRATIONS_FOLDER = join(__dirname, 'migrations');

/** Holds the sessions, balances and open pickups of 30,000 members. */
const CACHE_KIB = 64_000;

/** Opens the file, or creates it, and brings it up to date. */
export function openDatabase(path: string): Database {
    try {
        const db = new Sqlite(path);
        db.pragma('journal_mode = WAL');
        // With less than FULL, a power cut can undo a booking that the member saw confirmed.
        db.pragma('synchronous = FULL');
        db.pragma('foreign_keys = ON');
        db.pragma('temp_store = MEMORY');
        db.pragma(`cache_size = -${CACHE_KIB}`);
        // One transaction, so that an upgrade that fails leaves a database that the previous release can open.
        db.transaction(migrate).immediate(db);
        return db;
    } catch (cause) {
        throw new Error(`Cannot open DATABASE_PATH (${path})`, {cause});
    }
}

function migrate(db: Database): void {
    const migrations = readdirSync(MIGRATIONS_FOLDER)
        .filter(file => file.endsWith('.sql'))
        .sort()
        .map(file => ({file, version: Number.parseInt(file, 10)}));
    const storedVersion = Number(db.pragma('user_version', {simple: true}));
    const latestVersion = Math.max(...migrations.map(migration => migration.version));
    if (storedVersion > latestVersion) {
        throw new Error(
            `The database is at version ${storedVersion}, newer than this server (${latestVersion}). Run a newer release.`,
        );
    }

    for (const {file, version} of migrations.filter(migration => migration.version > storedVersion)) {
        db.exec(readFileSync(join(MIGRATIONS_FOLDER, file), 'utf8'));
        db.pragma(`user_version = ${version}`);
    }
}
