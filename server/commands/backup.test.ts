import {copyFileSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {addAccount, answerChallenge, codeOf, logIn} from '../../test/server/accounts';
import {newCooperative} from '../../test/server/cooperative';
import {newInstallation} from '../../test/server/installation';

test('a member can sign in to a server restored from the backup of a running one', async () => {
    const original = newInstallation();
    await original.startServer();
    const account = addAccount(newCooperative({environment: original.environment}));
    const backup = join(original.folder, 'backup.sqlite');

    original.run('commands/backup', backup);
    const replacement = newInstallation();
    copyFileSync(backup, replacement.environment.DATABASE_PATH);
    const restored = {anonymous: (await replacement.startServer()).clientWith(null), clock: Date.now};

    const challenge = await logIn(restored, account);
    const reply = await answerChallenge(restored, challenge.body, codeOf(restored, account));
    expect(reply.body.memberName).toBe(account.name);
});

test('a missing database is reported, and not created', () => {
    const {folder, run} = newInstallation();

    const result = run('commands/backup', join(folder, 'backup.sqlite'));

    expect([result.status, result.stderr]).toEqual([1, expect.stringContaining('no database at DATABASE_PATH')]);
    expect(readdirSync(folder)).toEqual([]);
});

test('the live database is never the target', () => {
    const {environment, run, addStaffKey} = newInstallation();
    addStaffKey('erp');

    const result = run('commands/backup', environment.DATABASE_PATH);

    expect([result.status, result.stderr]).toEqual([1, expect.stringContaining('already exists')]);
});

test('a backup that fails leaves no file', () => {
    const {folder, environment, run} = newInstallation();
    writeFileSync(environment.DATABASE_PATH, 'these are not the bytes of a database');

    const result = run('commands/backup', join(folder, 'backup.sqlite'));

    expect([result.status, readdirSync(folder)]).toEqual([1, ['tulha.sqlite']]);
});
