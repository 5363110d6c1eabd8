import {DAY, HOUR} from '../../../domain/dates';
import {logIn, newSession, refresh, repeated, signIn} from '../../../test/server/accounts';

test('each refresh gives a new refresh token', async () => {
    const {cooperative, session} = await newSession();

    const reply = await refresh(cooperative, session).expect(200);

    expect(reply.body.refreshToken).not.toBe(session.refreshToken);
});

test('a refresh token stays good however many replies are lost', async () => {
    const {cooperative, session} = await newSession();
    await repeated(15, () => refresh(cooperative, session));

    const reply = await refresh(cooperative, session);

    expect(reply.body).toHaveProperty('accessToken');
});

test('a refresh token ends when its successor is used', async () => {
    const {cooperative, session} = await newSession();
    const successor = await refresh(cooperative, session);
    await refresh(cooperative, successor.body);

    const reply = await refresh(cooperative, session);

    expect([reply.status, reply.body.error]).toEqual([401, 'signedOut']);
});

test('a request that arrives after its retry does not end the token that the phone got', async () => {
    const {cooperative, session} = await newSession();
    const retry = await refresh(cooperative, session);
    await refresh(cooperative, session);

    const reply = await refresh(cooperative, retry.body);

    expect(reply.status).toBe(200);
});

test('the token in a lost reply ends when another successor is used', async () => {
    const {cooperative, session} = await newSession();
    const lost = await refresh(cooperative, session);
    const received = await refresh(cooperative, session);
    await refresh(cooperative, received.body);

    const reply = await refresh(cooperative, lost.body);

    expect(reply.status).toBe(401);
});

test('a session keeps no more than ten unused refresh tokens', async () => {
    const {cooperative, session} = await newSession();

    await repeated(15, () => refresh(cooperative, session));

    expect(cooperative.db.prepare('SELECT * FROM refresh_tokens WHERE NOT used').all()).toHaveLength(10);
});

test.each([
    [30 * DAY - 1, 200],
    [30 * DAY, 401],
])('a session lasts 30 days: after %i ms a refresh gets %i', async (wait, status) => {
    const {cooperative, session} = await newSession();
    cooperative.advance(wait);

    const reply = await refresh(cooperative, session);

    expect(reply.status).toBe(status);
});

describe('signing out', () => {
    function logOut(cooperative, {refreshToken}) {
        return cooperative.anonymous.post('/auth/logout', {refreshToken});
    }

    test('stops the access token at once', async () => {
        const {cooperative, session} = await newSession();
        await logOut(cooperative, session);

        const reply = await session.get('/trusted-devices');

        expect(reply.status).toBe(401);
    });

    test('ends a session that is idle', async () => {
        const {cooperative, session} = await newSession();
        cooperative.advance(HOUR);
        await logOut(cooperative, session).expect(204);

        const reply = await refresh(cooperative, session);

        expect(reply.status).toBe(401);
    });

    test('is safe to repeat', async () => {
        const {cooperative, session} = await newSession();
        await logOut(cooperative, session);

        const reply = await logOut(cooperative, session);

        expect(reply.status).toBe(204);
    });

    test('leaves the member’s other sessions', async () => {
        const {cooperative, account, session} = await newSession();
        await logOut(cooperative, await signIn(cooperative, account));

        const reply = await session.get('/trusted-devices');

        expect(reply.status).toBe(200);
    });

    test('leaves the device trusted', async () => {
        const {cooperative, account, session} = await newSession({trustDevice: true});
        await logOut(cooperative, session);

        const reply = await logIn(cooperative, account, {deviceToken: session.deviceToken});

        expect(reply.body).toHaveProperty('accessToken');
    });
});
