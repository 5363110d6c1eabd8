import Sqlite from 'better-sqlite3';
import {newInstallation} from '../../test/server/installation';
import {openDatabase} from './openDatabase';

const SYNCHRONOUS_FULL = 2;

function databaseFileWith(sql) {
    const path = newInstallation().environment.DATABASE_PATH;
    new Sqlite(path).exec(sql).close();
    return path;
}

test.each([
    ['journal_mode', 'wal'],
    ['synchronous', SYNCHRONOUS_FULL],
    ['foreign_keys', 1],
])('%s is %s', (pragma, value) => {
    const db = openDatabase(newInstallation().environment.DATABASE_PATH);

    expect(db.pragma(pragma, {simple: true})).toBe(value);
});

test('a database that is newer than the server is refused', () => {
    const path = databaseFileWith('PRAGMA user_version = 9999');

    const cause = expect.objectContaining({message: expect.stringContaining('newer than this server')});
    expect(() => openDatabase(path)).toThrow(expect.objectContaining({cause}));
});

test('when a migration fails, the ones before it are undone too', () => {
    const path = databaseFileWith('CREATE TABLE sessions (in_the_way TEXT)');

    expect(() => openDatabase(path)).toThrow();

    expect(new Sqlite(path).prepare('SELECT name FROM sqlite_schema').pluck().all()).toEqual(['sessions']);
});
