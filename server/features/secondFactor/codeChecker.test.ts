import {MINUTE} from '../../../domain/dates';
import {
    addAccount,
    answerChallenge,
    CODE_STEP,
    codeOf,
    logIn,
    newAccount,
    nextCodeOf,
    PASSWORD,
    repeated,
    WRONG_CODE,
} from '../../../test/server/accounts';

async function signInWithCode(cooperative, account, code) {
    const challenge = await logIn(cooperative, account);
    return answerChallenge(cooperative, challenge.body, code);
}

test.each([
    [-2, 422],
    [-1, 200],
    [1, 200],
    [2, 422],
])('a code is good for one step either side: one that is %i away gets %i', async (steps, status) => {
    const {cooperative, account} = newAccount();

    const reply = await signInWithCode(cooperative, account, codeOf(cooperative, account, steps));

    expect(reply.status).toBe(status);
});

test('a code is accepted once, even in the step after its own', async () => {
    const {cooperative, account} = newAccount();
    const code = codeOf(cooperative, account);
    await signInWithCode(cooperative, account, code);
    cooperative.advance(CODE_STEP);

    const reply = await signInWithCode(cooperative, account, code);

    expect([reply.status, reply.body.fields]).toEqual([422, {code: 'codeUsed'}]);
});

test('a code sent twice at the same time is accepted once', async () => {
    const {cooperative, account} = newAccount();

    const replies = await repeated(2, () => signInWithCode(cooperative, account, codeOf(cooperative, account)));

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 422]);
});

test('another member’s code is wrong', async () => {
    const {cooperative, account} = newAccount();

    const reply = await signInWithCode(cooperative, account, codeOf(cooperative, addAccount(cooperative)));

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test('five wrong codes lock codes for 15 minutes, wherever they were entered', async () => {
    const {cooperative, account} = newAccount();
    await repeated(3, () => signInWithCode(cooperative, account, WRONG_CODE));
    await account.post('/me/2fa/reset', {password: PASSWORD, code: WRONG_CODE});
    await account.put('/me/password', {currentPassword: PASSWORD, newPassword: PASSWORD, code: WRONG_CODE});

    const reply = await signInWithCode(cooperative, account, codeOf(cooperative, account));

    expect([reply.status, reply.body.error, reply.headers['retry-after']]).toEqual([429, 'locked', '900']);
});

test('codes work again when the lock ends', async () => {
    const {cooperative, account} = newAccount();
    await repeated(5, () => signInWithCode(cooperative, account, WRONG_CODE));
    cooperative.advance(15 * MINUTE);

    const reply = await signInWithCode(cooperative, account, codeOf(cooperative, account));

    expect(reply.status).toBe(200);
});

test('repeating a spent code does not count toward the lock', async () => {
    const {cooperative, account} = newAccount();
    await repeated(6, () => signInWithCode(cooperative, account, codeOf(cooperative, account)));

    const reply = await signInWithCode(cooperative, account, nextCodeOf(cooperative, account));

    expect(reply.status).toBe(200);
});
