import {newCooperative} from '../../../test/server/cooperative';

const PHONE = {kind: 'phone', label: 'Atendimento', value: '0800 643 1234'};
const EMAIL = {kind: 'email', label: 'Sementes', value: 'sementes@example.com'};

function putChannel(cooperative, code, fields) {
    return cooperative.office.put(`/admin/support-channels/${code}`, fields);
}

test('anyone can list the channels, in the order in which staff added them', async () => {
    const cooperative = newCooperative();
    await putChannel(cooperative, 'switchboard', PHONE);
    await putChannel(cooperative, 'seeds', EMAIL);

    const reply = await cooperative.anonymous.get('/support-channels');

    expect(reply.body.items).toEqual([
        {code: 'switchboard', ...PHONE},
        {code: 'seeds', ...EMAIL},
    ]);
});

test('a channel that is replaced keeps its place', async () => {
    const cooperative = newCooperative();
    await putChannel(cooperative, 'switchboard', PHONE);
    await putChannel(cooperative, 'seeds', EMAIL);
    await putChannel(cooperative, 'switchboard', {...PHONE, label: 'Central'});

    const reply = await cooperative.office.get('/admin/support-channels');

    expect(reply.body.items.map(channel => channel.label)).toEqual(['Central', 'Sementes']);
});

test('a removed channel is no longer listed', async () => {
    const cooperative = newCooperative();
    await putChannel(cooperative, 'seeds', EMAIL);
    await cooperative.office.delete('/admin/support-channels/seeds').expect(204);

    const reply = await cooperative.anonymous.get('/support-channels');

    expect(reply.body.items).toEqual([]);
});

test('removing an unknown channel is refused', async () => {
    const reply = await newCooperative().office.delete('/admin/support-channels/seeds');

    expect(reply.status).toBe(404);
});

test.each(['(42) 3232-1000', '+55 42 99912-3456', '55 99912-3456', '4004-1234'])(
    '%s is a phone number',
    async value => {
        const reply = await putChannel(newCooperative(), 'switchboard', {...PHONE, value});

        expect([reply.status, reply.body.value]).toEqual([200, value]);
    },
);

test.each([
    ['phone', '3232-1000', 'invalidPhone'],
    ['phone', 'ligue (42) 3232-1000', 'invalidPhone'],
    ['phone', EMAIL.value, 'invalidPhone'],
    ['email', PHONE.value, 'invalidEmail'],
    ['email', 'sementes@example.com?bcc=other@example.com', 'invalidEmail'],
])('the %s "%s" is refused', async (kind, value, problem) => {
    const reply = await putChannel(newCooperative(), 'switchboard', {kind, label: 'Atendimento', value});

    expect(reply.body.fields).toEqual({value: problem});
});
