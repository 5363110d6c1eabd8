import {HOUR} from '../../../domain/dates';
import {newCooperative} from '../../../test/server/cooperative';
import {putArticle} from '../../../test/server/market';
import {addMember} from '../../../test/server/members';

const IN_AN_HOUR = '2027-01-07T10:00:00-03:00';

async function headlinesOf(cooperative) {
    return (await addMember(cooperative).get('/news')).body.items;
}

test('an article without a time is published at once', async () => {
    const cooperative = newCooperative();
    const {id} = (await putArticle(cooperative, 'soy')).body;

    const reply = await addMember(cooperative).get(`/news/${id}`);

    expect(reply.body).toEqual({
        id,
        title: 'Soybean firms',
        body: 'Prices rose.',
        publishedAt: '2027-01-07T12:00:00.000Z',
    });
});

test('the list is newest first, whatever the order of arrival', async () => {
    const cooperative = newCooperative();
    await putArticle(cooperative, 'new', {title: 'New'});
    await putArticle(cooperative, 'old', {title: 'Old', publishedAt: '2027-01-05T10:00:00Z'});

    expect(await headlinesOf(cooperative)).toMatchObject([{title: 'New'}, {title: 'Old'}]);
});

test('the list carries only the opening words of a long article', async () => {
    const cooperative = newCooperative();
    await putArticle(cooperative, 'soy', {body: 'Prices rose again today.\n\n'.repeat(10)});

    const [headline] = await headlinesOf(cooperative);

    expect(headline.excerpt).toBe('Prices rose again today. Prices rose again today. Prices rose again today…');
});

test('pages lose no article among those of the same moment', async () => {
    const cooperative = newCooperative();
    const member = addMember(cooperative);
    for (let number = 1; number <= 51; number++) {
        await putArticle(cooperative, `article-${number}`, {title: `Article ${number}`});
    }
    const {nextCursor} = (await member.get('/news')).body;

    const reply = await member.get(`/news?cursor=${nextCursor}`);

    expect(reply.body).toMatchObject({items: [{title: 'Article 1'}], nextCursor: null});
});

test('a cursor that the server did not give is refused', async () => {
    const reply = await addMember(newCooperative()).get('/news?cursor=yesterday');

    expect(reply.body.fields).toEqual({cursor: 'invalid'});
});

describe('an article dated ahead', () => {
    test('is not listed before its time', async () => {
        const cooperative = newCooperative();

        await putArticle(cooperative, 'soy', {publishedAt: IN_AN_HOUR}).expect(200);

        expect(await headlinesOf(cooperative)).toEqual([]);
    });

    test('cannot be opened before its time', async () => {
        const cooperative = newCooperative();
        const {id} = (await putArticle(cooperative, 'soy', {publishedAt: IN_AN_HOUR})).body;

        const reply = await addMember(cooperative).get(`/news/${id}`);

        expect(reply.status).toBe(404);
    });

    test('appears at its time', async () => {
        const cooperative = newCooperative();
        await putArticle(cooperative, 'soy', {publishedAt: IN_AN_HOUR});

        cooperative.advance(HOUR);

        expect(await headlinesOf(cooperative)).toHaveLength(1);
    });

    test('is listed for staff', async () => {
        const cooperative = newCooperative();
        await putArticle(cooperative, 'soy', {publishedAt: IN_AN_HOUR});

        const reply = await cooperative.office.get('/admin/news');

        expect(reply.body.items).toMatchObject([{code: 'soy'}]);
    });
});

test('a corrected article keeps its id and its time', async () => {
    const cooperative = newCooperative();
    const original = (await putArticle(cooperative, 'soy')).body;
    cooperative.advance(HOUR);

    const reply = await putArticle(cooperative, 'soy', {title: 'Soybean eases'});

    expect(reply.body).toEqual({...original, title: 'Soybean eases'});
});

test('a removed article is no longer listed', async () => {
    const cooperative = newCooperative();
    await putArticle(cooperative, 'soy');

    await cooperative.office.delete('/admin/news/soy').expect(204);

    expect(await headlinesOf(cooperative)).toEqual([]);
});

test('removing an unknown article is refused', async () => {
    const reply = await newCooperative().office.delete('/admin/news/soy');

    expect(reply.status).toBe(404);
});

test.each([
    ['a blank title', {title: '  '}, {title: 'required'}],
    ['a body past 20,000 characters', {body: 'a'.repeat(20_001)}, {body: 'tooLong'}],
    ['a time without an offset', {publishedAt: '2027-01-07 10:00'}, {publishedAt: 'invalid'}],
])('%s is refused', async (_problem, fields, problems) => {
    const reply = await putArticle(newCooperative(), 'soy', fields);

    expect(reply.body.fields).toEqual(problems);
});
