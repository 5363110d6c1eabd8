import {activate, logIn, newAccount, refresh, signIn} from '../../../test/server/accounts';

function limitedToOneAttempt(environment = {}) {
    const {cooperative, account} = newAccount({environment: {SIGN_IN_RATE_LIMIT: '1', ...environment}});
    return {
        cooperative,
        account,
        logInFrom: addresses => logIn(cooperative, account).set('X-Forwarded-For', addresses),
    };
}

test('an address over its limit gets the usual error body and the time to wait', async () => {
    const {cooperative, account} = limitedToOneAttempt();
    await logIn(cooperative, account);

    const reply = await logIn(cooperative, account);

    expect([reply.status, reply.body.error]).toEqual([429, 'tooManyRequests']);
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
});

test('activations and sign-ins share the limit', async () => {
    const {cooperative, account} = limitedToOneAttempt();
    await activate(cooperative, account, 'AAAABBBBCCCC');

    const reply = await logIn(cooperative, account);

    expect(reply.body.error).toBe('tooManyRequests');
});

test('the limit does not stop a member who is signed in', async () => {
    const {cooperative, account} = limitedToOneAttempt();
    const session = await signIn(cooperative, account);

    const reply = await refresh(cooperative, session);

    expect(reply.status).toBe(200);
});

test('with no trusted proxy, a forwarded address gains nothing', async () => {
    const {logInFrom} = limitedToOneAttempt();
    await logInFrom('203.0.113.1');

    const reply = await logInFrom('203.0.113.2');

    expect(reply.status).toBe(429);
});

describe.each(['1', 'loopback', '10.0.0.0/8, 127.0.0.1'])('with TRUST_PROXY=%s', TRUST_PROXY => {
    test('each client has a limit of its own', async () => {
        const {logInFrom} = limitedToOneAttempt({TRUST_PROXY});
        await logInFrom('203.0.113.1');

        const reply = await logInFrom('203.0.113.2');

        expect(reply.status).toBe(200);
    });

    test('an address that the client wrote itself gains nothing', async () => {
        const {logInFrom} = limitedToOneAttempt({TRUST_PROXY});
        await logInFrom('203.0.113.1');

        const reply = await logInFrom('198.51.100.7, 203.0.113.1');

        expect(reply.status).toBe(429);
    });
});
