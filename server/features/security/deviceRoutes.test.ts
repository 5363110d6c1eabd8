import {DAY, toInstant} from '../../../domain/dates';
import {addAccount, logIn, newAccount, newSession, noticesOf, sessionOf, signIn} from '../../../test/server/accounts';

async function trustedPhone() {
    const {cooperative, account, session} = await newSession({trustDevice: true, deviceLabel: 'Moto G'});
    const devices = await session.get('/trusted-devices');
    return {cooperative, account, session, device: devices.body.items[0]};
}

test('a device is listed with its label and the end of its trust', async () => {
    const {cooperative, device} = await trustedPhone();

    const trustedUntil = toInstant(cooperative.clock() + 30 * DAY);
    expect(device).toEqual({id: expect.any(String), label: 'Moto G', trustedUntil, current: true});
});

test('the device that asks is marked and comes first, also after it skipped the code', async () => {
    const {cooperative, account, session} = await trustedPhone();
    await signIn(cooperative, account, {trustDevice: true, deviceLabel: 'iPhone'});
    const login = await logIn(cooperative, account, {deviceToken: session.deviceToken});

    const reply = await sessionOf(cooperative, login.body).get('/trusted-devices');

    expect(reply.body.items).toMatchObject([
        {label: 'Moto G', current: true},
        {label: 'iPhone', current: false},
    ]);
});

test('a device whose trust ran out is not listed', async () => {
    const {cooperative, account} = await trustedPhone();
    cooperative.advance(30 * DAY);

    const reply = await account.get('/trusted-devices');

    expect(reply.body.items).toEqual([]);
});

test('a member does not see another’s devices', async () => {
    const {cooperative} = await trustedPhone();

    const reply = await addAccount(cooperative).get('/trusted-devices');

    expect(reply.body.items).toEqual([]);
});

test('a member cannot remove another’s device', async () => {
    const {cooperative, device} = await trustedPhone();

    const reply = await addAccount(cooperative).delete(`/trusted-devices/${device.id}`);

    expect(reply.status).toBe(404);
});

test('a removed device needs a code again', async () => {
    const {cooperative, account, session, device} = await trustedPhone();
    await session.delete(`/trusted-devices/${device.id}`).expect(204);

    const reply = await logIn(cooperative, account, {deviceToken: session.deviceToken});

    expect(reply.body).toHaveProperty('challengeId');
});

test('removing the present device does not sign it out', async () => {
    const {session, device} = await trustedPhone();
    await session.delete(`/trusted-devices/${device.id}`);

    const reply = await session.get('/trusted-devices');

    expect([reply.status, reply.body.items]).toEqual([200, []]);
});

test('removing a device notifies the member', async () => {
    const {cooperative, account, session, device} = await trustedPhone();

    await session.delete(`/trusted-devices/${device.id}`);

    expect(noticesOf(cooperative, account)).toEqual([{title: 'Trusted device removed', link: 'security'}]);
});

test('signing out everywhere includes the device that asks', async () => {
    const {session} = await newSession();
    await session.post('/auth/logout-all');

    const reply = await session.get('/trusted-devices');

    expect(reply.status).toBe(401);
});

test('signing out everywhere notifies the member', async () => {
    const {cooperative, account} = newAccount();

    await account.post('/auth/logout-all');

    expect(noticesOf(cooperative, account)).toEqual([{title: 'Signed out everywhere', link: 'security'}]);
});
