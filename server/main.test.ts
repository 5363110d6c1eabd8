import {once} from 'node:events';
import {statSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {newCooperative} from '../test/server/cooperative';
import {newInstallation} from '../test/server/installation';
import {addSlot, memberWithSeed} from '../test/server/seeds';
import {openDatabase} from './database/openDatabase';

test('a new installation starts with no members', async () => {
    const installation = newInstallation();
    const server = await installation.startServer();
    const office = server.clientWith(installation.addStaffKey('erp'));

    const reply = await office.post('/admin/activation-codes', {registrations: ['1001']});

    expect(reply.body.fields).toEqual({'registrations.0': 'unknownMember'});
});

test('only its owner can read the database', async () => {
    const installation = newInstallation();

    await installation.startServer();

    expect(statSync(installation.environment.DATABASE_PATH).mode.toString(8)).toMatch(/600$/);
});

test('a bad setting stops the start with one sentence', () => {
    const installation = newInstallation();
    installation.environment.SERVER_SECRET = '';

    const result = installation.run('main');

    expect([result.status, result.stderr]).toEqual([1, 'SERVER_SECRET is required.\n']);
});

test('a database that cannot be opened stops the start with the cause', () => {
    const installation = newInstallation();
    installation.environment.DATABASE_PATH = join(installation.folder, 'missing/tulha.sqlite');

    const result = installation.run('main');

    expect([result.status, result.stderr]).toEqual([1, expect.stringMatching(/DATABASE_PATH.*does not exist/)]);
});

test('a busy port stops the start with the cause', async () => {
    const installation = newInstallation();
    const {port} = await installation.startServer();
    installation.environment.PORT = String(port);

    const result = installation.run('main');

    expect([result.status, result.stderr]).toEqual([1, expect.stringMatching(`PORT ${port}.*already in use`)]);
});

test.each(['SIGTERM', 'SIGINT'])('on %s the server finishes a request in flight and exits cleanly', async signal => {
    const server = await newInstallation().startServer();
    const inFlight = request(`${server.url}/auth/logout`, {method: 'POST', headers: {Expect: '100-continue'}});
    await once(inFlight, 'continue');

    const exitCode = server.stop(signal);
    await server.nextLogLine();
    const [response] = await once(inFlight.end(JSON.stringify({refreshToken: 'unknown'})), 'response');

    expect([response.statusCode, await exitCode]).toEqual([204, 0]);
});

test('killing the server in a booking rush loses no confirmed booking', async () => {
    const {environment, startServer} = newInstallation();
    const server = await startServer();
    const cooperative = {...newCooperative({now: new Date().toISOString(), environment}), app: server.url};
    const slot = addSlot(cooperative, {capacity: 60});
    const requests = Array.from({length: 60}, () => memberWithSeed(cooperative, {slot}).book());
    cooperative.db.close();

    const bookings = requests.map(booking =>
        booking.then(
            reply => reply.body.id,
            () => undefined,
        ),
    );
    await bookings[10];
    await server.stop('SIGKILL');

    const confirmed = (await Promise.all(bookings)).filter(Boolean);
    const stored = openDatabase(environment.DATABASE_PATH).prepare('SELECT id FROM seed_pickups').pluck().all();
    expect(confirmed).not.toEqual([]);
    expect(stored).toEqual(expect.arrayContaining(confirmed));
});
