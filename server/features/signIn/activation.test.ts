import {HOUR} from '../../../domain/dates';
import {activate, addAccount, issueActivationCode, logIn, repeated} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

const NEW_PASSWORD = 'milho safrinha cedo';

async function memberWithCode(addPerson = addMember, options = {}) {
    const cooperative = newCooperative();
    const member = addPerson(cooperative);
    return {cooperative, member, code: await issueActivationCode(cooperative, member, options)};
}

test('a member cannot sign in before activating', async () => {
    const {cooperative, member, code} = await memberWithCode();

    const reply = await logIn(cooperative, member, {password: code});

    expect([reply.status, reply.body.error]).toEqual([401, 'wrongCredentials']);
});

test.each([' ', '-', ' – '])('a code may be typed in lower case and grouped by "%s"', async separator => {
    const {cooperative, member, code} = await memberWithCode();

    const reply = await activate(cooperative, member, code.toLowerCase().match(/..../g).join(separator));

    expect(reply.status).toBe(204);
});

test('a code works once, even when it is sent twice at the same time', async () => {
    const {cooperative, member, code} = await memberWithCode();

    const replies = await repeated(2, () => activate(cooperative, member, code));

    expect(replies.map(reply => reply.status).sort()).toEqual([204, 401]);
});

test.each([
    [72 * HOUR - 1, 204],
    [72 * HOUR, 401],
])('a code lasts 72 hours: after %i ms it gets %i', async (wait, status) => {
    const {cooperative, member, code} = await memberWithCode();
    cooperative.advance(wait);

    const reply = await activate(cooperative, member, code);

    expect(reply.status).toBe(status);
});

test('a new code replaces the old one', async () => {
    const {cooperative, member, code} = await memberWithCode();
    await issueActivationCode(cooperative, member);

    const reply = await activate(cooperative, member, code);

    expect([reply.status, reply.body.error]).toEqual([401, 'wrongCredentials']);
});

test('a code does not work for another member', async () => {
    const {cooperative, code} = await memberWithCode();

    const reply = await activate(cooperative, addMember(cooperative), code);

    expect(reply.status).toBe(401);
});

test('an unknown identifier gets the same answer as a wrong code', async () => {
    const {cooperative, member} = await memberWithCode();
    const wrongCode = await activate(cooperative, member, 'AAAABBBBCCCC');

    const unknown = await activate(cooperative, {registration: '999'}, 'AAAABBBBCCCC');

    expect([unknown.status, unknown.body]).toEqual([wrongCode.status, wrongCode.body]);
});

test.each([
    ['curta 7', 'passwordTooShort'],
    ['🌱🌽🚜🌾', 'passwordTooShort'],
    ['x'.repeat(129), 'tooLong'],
    ['senha123', 'passwordCommon'],
    ['minha Tulha 2027', 'passwordPersonal'],
])('the password "%s" is refused as %s', async (password, problem) => {
    const {cooperative, member, code} = await memberWithCode();

    const reply = await activate(cooperative, member, code, password);

    expect(reply.body.fields).toEqual({password: problem});
});

test.each(['73920461', ' só espaços e ç ', '🌱'.repeat(128)])(
    'any characters make a password: "%s"',
    async password => {
        const {cooperative, member, code} = await memberWithCode();
        await activate(cooperative, member, code, password);

        const reply = await logIn(cooperative, member, {password});

        expect(reply.status).toBe(200);
    },
);

test('a refused password does not spend the code', async () => {
    const {cooperative, member, code} = await memberWithCode();
    await activate(cooperative, member, code, `cpf ${member.taxId}`).expect(422);

    const reply = await activate(cooperative, member, code);

    expect(reply.status).toBe(204);
});

test('without the code, the password rules do not confirm a tax number', async () => {
    const {cooperative, member} = await memberWithCode();

    const reply = await activate(cooperative, member, 'AAAABBBBCCCC', member.taxId);

    expect(reply.body.error).toBe('wrongCredentials');
});

test('issuing a code leaves the present password working', async () => {
    const {cooperative, member} = await memberWithCode(addAccount);

    const reply = await logIn(cooperative, member);

    expect(reply.status).toBe(200);
});

test('using a code ends the forgotten password', async () => {
    const {cooperative, member, code} = await memberWithCode(addAccount);
    await activate(cooperative, member, code, NEW_PASSWORD);

    const reply = await logIn(cooperative, member);

    expect(reply.status).toBe(401);
});

test('using a code keeps the second factor', async () => {
    const {cooperative, member, code} = await memberWithCode(addAccount);
    await activate(cooperative, member, code, NEW_PASSWORD);

    const reply = await logIn(cooperative, member, {password: NEW_PASSWORD});

    expect(reply.body.enrolled).toBe(true);
});

test('using a code issued with a reset drops the second factor', async () => {
    const {cooperative, member, code} = await memberWithCode(addAccount, {resetSecondFactor: true});
    await activate(cooperative, member, code, NEW_PASSWORD);

    const reply = await logIn(cooperative, member, {password: NEW_PASSWORD});

    expect(reply.body.enrolled).toBe(false);
});

test('using a code lifts the lock', async () => {
    const {cooperative, member, code} = await memberWithCode(addAccount);
    await repeated(5, () => logIn(cooperative, member, {password: 'a wrong guess'}));
    await activate(cooperative, member, code, NEW_PASSWORD);

    const reply = await logIn(cooperative, member, {password: NEW_PASSWORD});

    expect(reply.status).toBe(200);
});
