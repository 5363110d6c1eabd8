import {MINUTE} from '../../../domain/dates';
import {
    answerChallenge,
    codeOf,
    logIn,
    newAccount,
    newSession,
    nextCodeOf,
    noticesOf,
    PASSWORD,
    refresh,
    repeated,
    sessionOf,
    signIn,
    WRONG_CODE,
} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {factorResets} from './factorResets';

async function startedReset() {
    const {cooperative, account, session} = await newSession();
    const request = {password: PASSWORD, code: nextCodeOf(cooperative, account)};
    const {body: newFactor} = await session.post('/me/2fa/reset', request).expect(200);

    return {
        cooperative,
        account,
        session,
        newFactor,
        confirm: (factor, caller = session) => caller.post('/me/2fa/confirm', {code: nextCodeOf(cooperative, factor)}),
        async signInWith(factor) {
            const challenge = await logIn(cooperative, account);
            return answerChallenge(cooperative, challenge.body, nextCodeOf(cooperative, factor));
        },
    };
}

test('a reset needs the password', async () => {
    const {cooperative, account} = newAccount();

    const reply = await account.post('/me/2fa/reset', {password: 'a wrong guess', code: codeOf(cooperative, account)});

    expect([reply.status, reply.body.fields]).toEqual([422, {password: 'wrongPassword'}]);
});

test('a reset needs a current code', async () => {
    const {account} = newAccount();

    const reply = await account.post('/me/2fa/reset', {password: PASSWORD, code: WRONG_CODE});

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test('the old factor stays until the new one is confirmed', async () => {
    const {account, signInWith} = await startedReset();

    const reply = await signInWith(account);

    expect(reply.status).toBe(200);
});

test('a code of the old factor does not confirm the new one', async () => {
    const {account, confirm} = await startedReset();

    const reply = await confirm(account);

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test('once confirmed, the new factor signs in', async () => {
    const {newFactor, confirm, signInWith} = await startedReset();
    await confirm(newFactor);

    const reply = await signInWith(newFactor);

    expect(reply.status).toBe(200);
});

test('once the new factor is confirmed, the old one does not sign in', async () => {
    const {account, newFactor, confirm, signInWith} = await startedReset();
    await confirm(newFactor);

    const reply = await signInWith(account);

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test('confirming again after a lost reply succeeds', async () => {
    const {newFactor, confirm} = await startedReset();
    await confirm(newFactor);

    const reply = await confirm(newFactor);

    expect(reply.status).toBe(204);
});

test('the member is notified once of a new factor', async () => {
    const {cooperative, account, newFactor, confirm} = await startedReset();

    await repeated(2, () => confirm(newFactor));

    expect(noticesOf(cooperative, account)).toEqual([{title: 'Authenticator changed', link: 'security'}]);
});

test('only the session that started a reset can confirm it', async () => {
    const {cooperative, account, newFactor, confirm} = await startedReset();

    const reply = await confirm(newFactor, await signIn(cooperative, account));

    expect([reply.status, reply.body.error]).toEqual([409, 'wrongStatus']);
});

test('a reset waits 15 minutes for its confirmation', async () => {
    const {cooperative, session, newFactor, confirm} = await startedReset();
    cooperative.advance(5 * MINUTE);
    await session.get('/trusted-devices');
    cooperative.advance(10 * MINUTE);
    const refreshed = await refresh(cooperative, session);

    const reply = await confirm(newFactor, sessionOf(cooperative, refreshed.body));

    expect(reply.body.error).toBe('wrongStatus');
});

test('a session that has just ended cannot start a reset', () => {
    const resets = factorResets(newCooperative());

    expect(() => resets.start('a session that ended')).toThrow(expect.objectContaining({code: 'signedOut'}));
});
