import {
    activate,
    addAccount,
    answerChallenge,
    codeOf,
    issueActivationCode,
    logIn,
    newAccount,
    newSession,
    nextCodeOf,
    PASSWORD,
    refresh,
    signIn,
} from '../../../test/server/accounts';
import {accountClosing} from './accountClosing';

const WAYS_TO_END_ONE_MEMBERS_ACCESS = {
    'signing out everywhere': (_cooperative, account) => account.post('/auth/logout-all').expect(204),
    'using an activation code': async (cooperative, account) =>
        activate(cooperative, account, await issueActivationCode(cooperative, account)).expect(204),
    'changing the password elsewhere': (cooperative, account) => {
        const change = {currentPassword: PASSWORD, newPassword: PASSWORD, code: nextCodeOf(cooperative, account)};
        return account.put('/me/password', change).expect(204);
    },
    'changing the authenticator elsewhere': async (cooperative, account) => {
        const session = await signIn(cooperative, account);
        const reset = await session.post('/me/2fa/reset', {password: PASSWORD, code: nextCodeOf(cooperative, account)});
        await session.post('/me/2fa/confirm', {code: codeOf(cooperative, reset.body)}).expect(204);
    },
    'a sign-out by staff': (cooperative, account) =>
        cooperative.office.post('/admin/sign-outs', {registrations: [account.registration]}).expect(204),
    'ending access': (cooperative, account) => accountClosing(cooperative).endAccess(account.id),
};

describe.each(Object.entries(WAYS_TO_END_ONE_MEMBERS_ACCESS))('%s', (_name, endAccess) => {
    test('stops the access token at once', async () => {
        const {cooperative, account, session} = await newSession();
        await endAccess(cooperative, account);

        const reply = await session.get('/trusted-devices');

        expect([reply.status, reply.body.error]).toEqual([401, 'signedOut']);
    });

    test('stops the refresh token', async () => {
        const {cooperative, account, session} = await newSession();
        await endAccess(cooperative, account);

        const reply = await refresh(cooperative, session);

        expect(reply.status).toBe(401);
    });

    test('ends device trust', async () => {
        const {cooperative, account, session} = await newSession({trustDevice: true});
        await endAccess(cooperative, account);

        const reply = await logIn(cooperative, account, {deviceToken: session.deviceToken});

        expect(reply.body).toHaveProperty('challengeId');
    });

    test('ends a sign-in that is half done', async () => {
        const {cooperative, account} = newAccount();
        const challenge = await logIn(cooperative, account);
        await endAccess(cooperative, account);

        const reply = await answerChallenge(cooperative, challenge.body, nextCodeOf(cooperative, account));

        expect(reply.status).toBe(401);
    });

    test('leaves other members signed in', async () => {
        const {cooperative, session} = await newSession();
        await endAccess(cooperative, addAccount(cooperative));

        const reply = await session.get('/trusted-devices');

        expect(reply.status).toBe(200);
    });
});

test('staff can sign everyone out', async () => {
    const {cooperative, session} = await newSession();
    const sessions = [session, await signIn(cooperative, addAccount(cooperative))];

    await cooperative.office.post('/admin/sign-outs', {everyone: true});

    const replies = await Promise.all(sessions.map(each => refresh(cooperative, each)));
    expect(replies.map(reply => reply.status)).toEqual([401, 401]);
});

test('ending access withdraws the activation code', async () => {
    const {cooperative, account} = newAccount();
    const code = await issueActivationCode(cooperative, account);
    accountClosing(cooperative).endAccess(account.id);

    const reply = await activate(cooperative, account, code);

    expect(reply.status).toBe(401);
});
