import {once} from 'node:events';
import {request} from 'node:http';
import Papa from 'papaparse';
import {HOUR, toInstant} from '../../../domain/dates';
import {balanceLine, handOut, importBalance, withPickup} from '../../../test/server/seeds';
import {staffKeys} from '../staff/staffKeys';

/** Starts a file as of now, runs `meanwhile` while the server holds the request, and gives the file's status. */
async function importAround(cooperative, line, meanwhile) {
    const server = cooperative.app.listen(0, '127.0.0.1');
    await once(server, 'listening');
    const upload = request({
        host: '127.0.0.1',
        port: server.address().port,
        agent: false,
        method: 'POST',
        path: `/admin/imports/balances?asOf=${toInstant(cooperative.clock())}`,
        headers: {Authorization: `Bearer ${staffKeys(cooperative).add({name: 'erp', role: 'office'})}`},
    });
    upload.write(Papa.unparse([line]));
    await once(server, 'request');

    cooperative.advance(HOUR);
    await meanwhile();

    const [reply] = await once(upload.end(), 'response');
    reply.resume();
    server.close();
    return reply.statusCode;
}

test('a hand-out made while a file is being read is added to that file', async () => {
    const {cooperative, member, pickup} = await withPickup({quantity: 10});
    const line = balanceLine(member, {contracted: 120, withdrawn: 60});

    await importAround(cooperative, line, () => handOut(cooperative, pickup));

    expect(await member.balance()).toMatchObject({contracted: 120, withdrawn: 70});
});

test('a file that a later one overtakes is stale', async () => {
    const {cooperative, member} = await withPickup();
    const line = balanceLine(member, {contracted: 120});

    const status = await importAround(cooperative, line, () => importBalance(cooperative, member, {contracted: 150}));

    expect(status).toBe(409);
    expect(await member.balance()).toMatchObject({contracted: 150});
});
