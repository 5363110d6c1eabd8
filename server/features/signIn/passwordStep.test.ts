import {hash} from '@node-rs/argon2';
import {addAccount, logIn} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';

jest.mock('@node-rs/argon2', () => {
    const argon2 = jest.requireActual('@node-rs/argon2');
    return {...argon2, hash: jest.fn(argon2.hash)};
});

test.each([
    ['individual', '529.982.247-25', {taxId: '52998224725'}],
    ['individual', ' 529 982 247 25 ', {taxId: '52998224725'}],
    ['company', '12.abc.345/01de-35', {taxIdType: 'company', taxId: '12ABC34501DE35'}],
    ['registration', '00123', {registration: '123'}],
])('the right password for the %s "%s" gets a challenge and no tokens', async (identifierType, identifier, details) => {
    const cooperative = newCooperative();

    const reply = await logIn(cooperative, addAccount(cooperative, details), {identifierType, identifier});

    expect(reply.body).toEqual({challengeId: expect.any(String), enrolled: true});
});

test('a tax number with a bad check digit is refused as a field', async () => {
    const cooperative = newCooperative();
    const identity = {identifierType: 'individual', identifier: '529.982.247-26'};

    const reply = await logIn(cooperative, addAccount(cooperative), identity);

    expect(reply.body.fields).toEqual({identifier: 'invalidNumber'});
});

test('an unknown identifier gets the same answer as a wrong password', async () => {
    const cooperative = newCooperative();
    const account = addAccount(cooperative);
    const wrongPassword = await logIn(cooperative, account, {password: 'a wrong guess'}).expect(401);

    const unknown = await logIn(cooperative, account, {identifier: '999'});

    expect([unknown.status, unknown.body]).toEqual([401, wrongPassword.body]);
});

test('an unknown identifier costs a hash, as a known one does', async () => {
    await logIn(newCooperative(), {registration: '999', password: 'a guess at nobody'});

    expect(hash).toHaveBeenCalledWith('a guess at nobody', expect.anything());
});

test('an inactive member cannot sign in', async () => {
    const cooperative = newCooperative();
    const account = addAccount(cooperative);
    cooperative.db.exec('UPDATE members SET active = 0');

    const reply = await logIn(cooperative, account);

    expect([reply.status, reply.body.error]).toEqual([401, 'wrongCredentials']);
});
