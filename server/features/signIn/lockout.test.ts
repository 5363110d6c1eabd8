import {MINUTE} from '../../../domain/dates';
import {addAccount, logIn, newAccount, repeated} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';

function guess(cooperative, account, times, identity = {}) {
    return repeated(times, () => logIn(cooperative, account, {password: 'a wrong guess', ...identity}));
}

test('four wrong passwords lock nothing', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 4);

    const reply = await logIn(cooperative, account);

    expect(reply.status).toBe(200);
});

test('after five wrong passwords even the right one is told to wait 15 minutes', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 5);

    const reply = await logIn(cooperative, account);

    expect([reply.status, reply.body.error, reply.headers['retry-after']]).toEqual([429, 'locked', '900']);
});

test('the lock runs from the fifth wrong password', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 4);
    cooperative.advance(14 * MINUTE);
    await guess(cooperative, account, 1);
    cooperative.advance(14 * MINUTE);

    const reply = await logIn(cooperative, account);

    expect(reply.headers['retry-after']).toBe('60');
});

test('the lock ends after 15 minutes, whatever was tried meanwhile', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 5);
    cooperative.advance(14 * MINUTE);
    await guess(cooperative, account, 5);
    cooperative.advance(MINUTE);

    const reply = await logIn(cooperative, account);

    expect(reply.status).toBe(200);
});

test('a wrong password stops counting after 15 minutes', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 4);
    cooperative.advance(15 * MINUTE);
    await guess(cooperative, account, 4);

    const reply = await logIn(cooperative, account);

    expect(reply.status).toBe(200);
});

test('wrong passwords count across all identifiers of a member', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 3);
    await guess(cooperative, account, 2, {identifierType: 'individual', identifier: account.taxId});

    const reply = await logIn(cooperative, account);

    expect(reply.body.error).toBe('locked');
});

test('one member’s lock does not stop another', async () => {
    const {cooperative, account} = newAccount();
    await guess(cooperative, account, 5);

    const reply = await logIn(cooperative, addAccount(cooperative));

    expect(reply.status).toBe(200);
});

test('an unknown identifier is locked in the same way, however it is written', async () => {
    const cooperative = newCooperative();
    await guess(cooperative, {registration: '999'}, 5);

    const [reply] = await guess(cooperative, {registration: '00999'}, 1);

    expect([reply.status, reply.body.error, reply.headers['retry-after']]).toEqual([429, 'locked', '900']);
});

test('guesses sent in parallel get no extra tries', async () => {
    const {cooperative, account} = newAccount();

    const replies = await guess(cooperative, account, 20);

    expect(replies.filter(reply => reply.body.error !== 'locked')).toHaveLength(5);
});
