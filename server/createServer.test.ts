import {newCooperative} from '../test/server/cooperative';

test('the health check needs no token', async () => {
    const reply = await newCooperative().anonymous.get('/health');

    expect(reply.status).toBe(200);
});

test('an unknown route gets the usual error body', async () => {
    const reply = await newCooperative().anonymous.get('/nothing-here');

    expect([reply.status, reply.body.error]).toEqual([404, 'notFound']);
});

test('no reply may be cached', async () => {
    const reply = await newCooperative().anonymous.get('/health');

    expect(reply.headers['cache-control']).toBe('no-store');
});

test('a browser may neither run nor frame a reply', async () => {
    const reply = await newCooperative().anonymous.get('/nothing-here');

    expect(reply.headers).toMatchObject({
        'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
        'x-content-type-options': 'nosniff',
    });
});
