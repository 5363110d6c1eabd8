import jwt from 'jsonwebtoken';
import {MINUTE, SECOND} from '../../../domain/dates';
import {newSession, sessionOf} from '../../../test/server/accounts';

test('the phone can read the member id and the lifetime, and no personal detail', async () => {
    const {cooperative, account, session} = await newSession();
    const now = cooperative.clock() / SECOND;

    const claims = jwt.decode(session.accessToken);

    expect(claims).toEqual({sub: account.id, sid: expect.any(String), aud: 'tulha-members', iat: now, exp: now + 600});
});

test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
])('an access token lasts 10 minutes: after %i ms it gets %i', async (wait, status) => {
    const {cooperative, session} = await newSession();
    cooperative.advance(wait);

    const reply = await session.get('/trusted-devices');

    expect(reply.status).toBe(status);
});

test('a token that has been used still expires', async () => {
    const {cooperative, session} = await newSession();
    await session.get('/trusted-devices').expect(200);
    cooperative.advance(10 * MINUTE);

    const reply = await session.get('/trusted-devices');

    expect(reply.status).toBe(401);
});

test.each([
    ['an unsigned token', ({accessToken}) => jwt.sign(jwt.decode(accessToken), null, {algorithm: 'none'})],
    ['a token signed with another key', ({accessToken}) => jwt.sign(jwt.decode(accessToken), 'another key')],
    ['a refresh token', ({refreshToken}) => refreshToken],
    ['a device token', ({deviceToken}) => deviceToken],
])('%s is no access token', async (_name, bearerFrom) => {
    const {cooperative, session} = await newSession({trustDevice: true});

    const reply = await sessionOf(cooperative, {accessToken: bearerFrom(session)}).get('/trusted-devices');

    expect([reply.status, reply.body.error]).toEqual([401, 'signedOut']);
});
