import {
    activate,
    issueActivationCode,
    logIn,
    newAccount,
    newSession,
    nextCodeOf,
    noticesOf,
    PASSWORD,
    refresh,
    repeated,
    WRONG_CODE,
} from '../../../test/server/accounts';

const NEW_PASSWORD = 'milho safrinha cedo';

async function passwordForm() {
    const {cooperative, account, session} = await newSession({trustDevice: true});
    const form = {currentPassword: PASSWORD, newPassword: NEW_PASSWORD, code: nextCodeOf(cooperative, account)};
    return {
        cooperative,
        account,
        session,
        submit: (changes = {}) => session.put('/me/password', {...form, ...changes}),
    };
}

test.each([
    ['new', 200, NEW_PASSWORD],
    ['old', 401, PASSWORD],
])('after a change, the %s password gets %i', async (_name, status, password) => {
    const {cooperative, account, submit} = await passwordForm();
    await submit().expect(204);

    const reply = await logIn(cooperative, account, {password});

    expect(reply.status).toBe(status);
});

test('the session that changed the password stays signed in', async () => {
    const {cooperative, session, submit} = await passwordForm();
    await submit().expect(204);

    const reply = await refresh(cooperative, session);

    expect(reply.status).toBe(200);
});

test('a change notifies the member', async () => {
    const {cooperative, account, submit} = await passwordForm();

    await submit();

    expect(noticesOf(cooperative, account)).toEqual([{title: 'Password changed', link: 'security'}]);
});

test('replacing a password with an activation code notifies the member', async () => {
    const {cooperative, account} = newAccount();

    await activate(cooperative, account, await issueActivationCode(cooperative, account));

    expect(noticesOf(cooperative, account)).toEqual([{title: 'New password set', link: 'security'}]);
});

describe.each([
    ['a wrong current password', {currentPassword: 'a wrong guess'}, {currentPassword: 'wrongPassword'}],
    ['a common new password', {newPassword: 'senha123'}, {newPassword: 'passwordCommon'}],
    ['a wrong code', {code: WRONG_CODE}, {code: 'wrongCode'}],
    ['a missing code on a trusted device', {code: undefined}, {code: 'required'}],
])('%s', (_name, mistake, fields) => {
    test('is a field error', async () => {
        const {submit} = await passwordForm();

        const reply = await submit(mistake);

        expect([reply.status, reply.body.fields]).toEqual([422, fields]);
    });

    test('neither changes the password nor spends the code', async () => {
        const {submit} = await passwordForm();
        await submit(mistake);

        const reply = await submit();

        expect(reply.status).toBe(204);
    });
});

test('wrong current passwords count toward the sign-in lock', async () => {
    const {cooperative, account, submit} = await passwordForm();
    await repeated(5, () => submit({currentPassword: 'a wrong guess'}));

    const reply = await logIn(cooperative, account);

    expect(reply.body.error).toBe('locked');
});
