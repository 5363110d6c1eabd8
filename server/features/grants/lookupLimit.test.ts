import Sqlite from 'better-sqlite3';
import {HOUR, MINUTE} from '../../../domain/dates';
import {repeated, WRONG_CODE} from '../../../test/server/accounts';
import {addGrant, newFamily} from '../../../test/server/grants';
import {lookupLimit} from './lookupLimit';

const NOBODY = {registration: '9999'};

test('the eleventh look-up within an hour is told how long to wait', async () => {
    const {cooperative, otto, lookUp} = newFamily();
    await repeated(10, () => lookUp(otto).expect(200));
    cooperative.advance(20 * MINUTE);

    const reply = await lookUp(otto);

    expect(reply.body.error).toBe('tooManyRequests');
    expect(reply.headers['retry-after']).toBe('2400');
});

test('look-ups that find nobody count too', async () => {
    const {otto, lookUp} = newFamily();
    await repeated(10, () => lookUp(NOBODY).expect(404));

    expect((await lookUp(otto)).status).toBe(429);
});

test('a look-up counts for one hour', async () => {
    const {cooperative, otto, lookUp} = newFamily();
    await repeated(10, () => lookUp(NOBODY));
    cooperative.advance(HOUR);

    expect((await lookUp(otto)).status).toBe(200);
});

test('each member has a limit of their own', async () => {
    const {helena, otto, lookUp} = newFamily();
    await repeated(10, () => lookUp(NOBODY));

    expect((await otto.post('/member-lookups', {registration: helena.registration})).status).toBe(200);
});

test('the limit survives a restart', async () => {
    const {cooperative, helena, otto, lookUp} = newFamily();
    await repeated(10, () => lookUp(NOBODY));
    const {db, clock, settings} = cooperative;

    const afterRestart = lookupLimit({db: new Sqlite(db.serialize()), clock, settings});

    expect(() => afterRestart.count(helena.id, otto.registration)).toThrow('Too many requests');
});

test('trying registrations by granting to them uses up the same limit', async () => {
    const {otto, lookUp, grant} = newFamily();
    await repeated(9, () => lookUp(otto));
    await grant(NOBODY, ['statement']).expect(404);

    expect((await lookUp(otto)).status).toBe(429);
});

test('a grant with a wrong code does not tell whether the registration exists', async () => {
    const {otto, grant} = newFamily();

    const known = await grant(otto, ['statement'], {code: WRONG_CODE});
    const unknown = await grant(NOBODY, ['statement'], {code: WRONG_CODE});

    expect(unknown.body).toEqual(known.body);
});

test('a revocation does not tell whether the registration exists', async () => {
    const {otto, grant} = newFamily();

    const known = await grant(otto, []);
    const unknown = await grant(NOBODY, []);

    expect([known.status, unknown.status]).toEqual([204, 204]);
});

describe('at the limit', () => {
    test('a person who was not looked up cannot be added', async () => {
        const {otto, lookUp, grant} = newFamily();
        await repeated(10, () => lookUp(NOBODY));

        expect((await grant(otto, ['statement'])).status).toBe(429);
    });

    test('the person found by the last look-up can still be added', async () => {
        const {otto, lookUp, grant} = newFamily();
        await repeated(9, () => lookUp(NOBODY));
        await lookUp(otto);

        expect((await grant(otto, ['statement'])).status).toBe(204);
    });

    test.each([
        ['changed', ['harvest_loads']],
        ['revoked', []],
    ])('a person’s access can still be %s', async (_change, functions) => {
        const {cooperative, helena, otto, lookUp, grant} = newFamily();
        addGrant(cooperative, helena, otto, ['statement']);
        await repeated(10, () => lookUp(NOBODY));

        expect((await grant(otto, functions)).status).toBe(204);
    });
});
