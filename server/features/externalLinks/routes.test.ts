import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

const RESEARCH = {title: 'Research results', url: 'https://research.example/trials', order: 1};

function putLink(cooperative, code, changes = {}) {
    return cooperative.office.put(`/admin/links/${code}`, {...RESEARCH, ...changes});
}

test('members get the links in the order that staff gave them', async () => {
    const cooperative = newCooperative();
    await putLink(cooperative, 'agronomy', {order: 10});
    await putLink(cooperative, 'research', {order: 2});

    const reply = await addMember(cooperative).get('/links');

    expect(reply.body.items.map(link => link.code)).toEqual(['research', 'agronomy']);
});

test('a link that is sent again is replaced, and keeps its id', async () => {
    const cooperative = newCooperative();
    const first = await putLink(cooperative, 'research');
    await putLink(cooperative, 'research', {topic: 'research'});

    const reply = await cooperative.office.get('/admin/links');

    expect(reply.body.items).toEqual([
        {...RESEARCH, id: first.body.id, code: 'research', topic: 'research', description: null},
    ]);
});

test('a removed link is no longer listed', async () => {
    const cooperative = newCooperative();
    await putLink(cooperative, 'research');
    await cooperative.office.delete('/admin/links/research').expect(204);

    const reply = await addMember(cooperative).get('/links');

    expect(reply.body.items).toEqual([]);
});

test('a pasted address is stored as a browser would write it', async () => {
    const reply = await putLink(newCooperative(), 'research', {url: ' HTTPS://Research.example/relatório 2026 '});

    expect(reply.body.url).toBe('https://research.example/relat%C3%B3rio%202026');
});

test.each([
    ['http://research.example', 'notHttps'],
    ['research.example', 'notHttps'],
    ['https://', 'notHttps'],
    ['mailto:research@example.com', 'notHttps'],
    ['https://staff:secret@research.example', 'holdsCredentials'],
])('the address %s is refused', async (url, problem) => {
    const reply = await putLink(newCooperative(), 'research', {url});

    expect(reply.body.fields).toEqual({url: problem});
});
