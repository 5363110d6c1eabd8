import {MINUTE} from '../../../domain/dates';
import {
    answerChallenge,
    codeOf,
    logIn,
    newAccount,
    nextCodeOf,
    noticesOf,
    sessionOf,
    WRONG_CODE,
} from '../../../test/server/accounts';

async function challengedAccount() {
    const {cooperative, account} = newAccount();
    const {body: challenge} = await logIn(cooperative, account);
    return {cooperative, account, answer: code => answerChallenge(cooperative, challenge, code)};
}

test('the right code gives the tokens and the member’s name', async () => {
    const {cooperative, account, answer} = await challengedAccount();

    const reply = await answer(codeOf(cooperative, account));

    expect(reply.body).toEqual({
        accessToken: expect.any(String),
        refreshToken: expect.any(String),
        memberName: account.name,
    });
});

test('a code may have a space in it', async () => {
    const {cooperative, account, answer} = await challengedAccount();

    const reply = await answer(codeOf(cooperative, account).replace(/^.../, '$& '));

    expect(reply.status).toBe(200);
});

test('a wrong code is a field error, not a 401', async () => {
    const {answer} = await challengedAccount();

    const reply = await answer(WRONG_CODE);

    expect([reply.status, reply.body.fields]).toEqual([422, {code: 'wrongCode'}]);
});

test('a wrong code leaves the challenge open', async () => {
    const {cooperative, account, answer} = await challengedAccount();
    await answer(WRONG_CODE);

    const reply = await answer(codeOf(cooperative, account));

    expect(reply.status).toBe(200);
});

test('a challenge starts one session only', async () => {
    const {cooperative, account, answer} = await challengedAccount();
    await answer(codeOf(cooperative, account));

    const reply = await answer(nextCodeOf(cooperative, account));

    expect([reply.status, reply.body.error]).toEqual([401, 'signedOut']);
});

test.each([
    [5 * MINUTE - 1, 200],
    [5 * MINUTE, 401],
])('a challenge lasts 5 minutes: after %i ms the answer gets %i', async (wait, status) => {
    const {cooperative, account, answer} = await challengedAccount();
    cooperative.advance(wait);

    const reply = await answer(codeOf(cooperative, account));

    expect(reply.status).toBe(status);
});

test.each([
    ['pt-BR,pt;q=0.9,en;q=0.8', 'Aparelhos desconectados'],
    ['de-DE', 'Signed out everywhere'],
])('after a sign-in with Accept-Language %s, the server writes "%s"', async (header, title) => {
    const {cooperative, account, answer} = await challengedAccount();
    const reply = await answer(codeOf(cooperative, account)).set('Accept-Language', header);

    await sessionOf(cooperative, reply.body).post('/auth/logout-all');

    expect(noticesOf(cooperative, account)).toMatchObject([{title}]);
});
