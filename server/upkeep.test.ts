import {DAY, HOUR} from '../domain/dates';
import {issueActivationCode, logIn, newSession, nextCodeOf, PASSWORD} from '../test/server/accounts';
import {newCooperative} from '../test/server/cooperative';
import {memberWithSeed, withPickup} from '../test/server/seeds';
import {startUpkeep} from './upkeep';

afterEach(() => jest.useRealTimers());

function runUpkeepOnce(cooperative, log = {error: jest.fn()}) {
    const stop = startUpkeep(cooperative, log);
    stop();
}

/** Has a row in each table that expires. */
async function busyCooperative() {
    const {cooperative, account, session} = await newSession({trustDevice: true});
    await session.post('/me/2fa/reset', {password: PASSWORD, code: nextCodeOf(cooperative, account)});
    await session.post('/member-lookups', {registration: '9999'});
    await logIn(cooperative, account);
    await logIn(cooperative, account, {password: 'a wrong guess'});
    await issueActivationCode(cooperative, account);
    await memberWithSeed(cooperative).addPickup();
    return cooperative;
}

function expiringRows({db}) {
    const tables = db
        .prepare(
            `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
             WHERE tables.type = 'table' AND columns.name = 'expires_at'`,
        )
        .pluck()
        .all();
    return [...tables, 'refresh_tokens'].flatMap(table => db.prepare(`SELECT * FROM ${table}`).all());
}

test('expired rows are purged', async () => {
    const cooperative = await busyCooperative();
    cooperative.advance(30 * DAY);

    runUpkeepOnce(cooperative);

    expect(expiringRows(cooperative)).toEqual([]);
});

test('rows that have not expired stay', async () => {
    const cooperative = await busyCooperative();
    const before = expiringRows(cooperative);

    runUpkeepOnce(cooperative);

    expect(expiringRows(cooperative)).toHaveLength(before.length);
});

test('a missed pickup is cancelled at start-up', async () => {
    const {cooperative, member, pickup} = await withPickup();
    cooperative.advance(7 * DAY);

    runUpkeepOnce(cooperative);

    expect(await member.pickup(pickup)).toMatchObject({status: 'cancelled'});
});

test('a pickup missed while the server runs is cancelled within the hour', async () => {
    const {cooperative, member, pickup} = await withPickup();
    jest.useFakeTimers();
    startUpkeep(cooperative, {error: jest.fn()});
    cooperative.advance(7 * DAY);

    jest.advanceTimersByTime(HOUR);
    jest.useRealTimers();

    expect(await member.pickup(pickup)).toMatchObject({status: 'cancelled'});
});

test('a chore that fails is logged, and does not stop the server', () => {
    const cooperative = newCooperative();
    cooperative.db.exec('DROP TABLE idempotency_keys');
    const log = {error: jest.fn()};

    runUpkeepOnce(cooperative, log);

    expect(log.error).toHaveBeenCalledWith(expect.objectContaining({chore: 'purgeExpiredRows'}), 'upkeep failed');
});
