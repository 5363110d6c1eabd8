import {newInstallation} from '../../test/server/installation';

test.each([
    [[], 200],
    [['--role', 'counter'], 403],
])('a key added with %j gets %i on an office route of the running server', async (options, status) => {
    const installation = newInstallation();
    const server = await installation.startServer();

    const reply = await server.clientWith(installation.addStaffKey('Balcão 1', ...options)).get('/admin/audit');

    expect(reply.status).toBe(status);
});

test('a revoked key stops at once', async () => {
    const installation = newInstallation();
    const key = installation.addStaffKey('erp');
    const office = (await installation.startServer()).clientWith(key);
    await office.get('/admin/audit').expect(200);

    installation.run('commands/staffKey', 'revoke', 'erp');

    expect((await office.get('/admin/audit')).status).toBe(401);
});

test('the list shows name, role and date, and not the key', () => {
    const installation = newInstallation();
    installation.addStaffKey('erp');

    const result = installation.run('commands/staffKey', 'list');

    expect(result.stdout).toMatch(/^erp\toffice\t[\dT:.-]+Z\n$/);
});

test('a name cannot be given to a second key', () => {
    const installation = newInstallation();
    installation.addStaffKey('erp');

    const result = installation.run('commands/staffKey', 'add', 'erp');

    expect([result.status, result.stderr]).toEqual([1, expect.stringContaining('already a key named "erp"')]);
});

test.each([
    [['revoke', 'erp'], 'There is no key named "erp"'],
    [['add'], 'Usage'],
    [['add', 'erp', '--role', 'boss'], 'Usage'],
    [['add', 'erp', 'counter'], 'Usage'],
])('%j fails with "%s"', (args, message) => {
    const result = newInstallation().run('commands/staffKey', ...args);

    expect([result.status, result.stderr]).toEqual([1, expect.stringContaining(message)]);
});
