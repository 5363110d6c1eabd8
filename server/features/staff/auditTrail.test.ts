import {repeated} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';

const CHANNEL = {kind: 'email', label: 'Sementes', value: 'sementes@example.com'};

test('a change is recorded with the key’s name, what was sent and when', async () => {
    const {office} = newCooperative({now: '2027-01-07T12:00:00Z'});
    await office.put('/admin/support-channels/seeds', CHANNEL);

    const reply = await office.get('/admin/audit');

    expect(reply.body.items).toEqual([
        {
            keyName: 'office',
            method: 'PUT',
            path: '/admin/support-channels/seeds',
            body: CHANNEL,
            createdAt: '2027-01-07T12:00:00.000Z',
        },
    ]);
});

test('reads and refused changes are not recorded', async () => {
    const {office} = newCooperative();
    await office.get('/admin/support-channels');
    await office.delete('/admin/support-channels/unknown');

    const reply = await office.get('/admin/audit');

    expect(reply.body.items).toEqual([]);
});

test('entries come newest first, 50 at a time', async () => {
    const {office} = newCooperative();
    await office.put('/admin/support-channels/oldest', CHANNEL);
    await repeated(50, () => office.put('/admin/support-channels/newer', CHANNEL));
    const firstPage = await office.get('/admin/audit');

    const reply = await office.get(`/admin/audit?cursor=${firstPage.body.nextCursor}`);

    expect(reply.body).toMatchObject({items: [{path: '/admin/support-channels/oldest'}], nextCursor: null});
});
