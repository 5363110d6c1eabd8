import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

const FIELD_DAY = {title: 'Field day', start: '2027-01-20T08:30:00-03:00', place: 'Research farm'};

function putEvent(cooperative, code, changes = {}) {
    return cooperative.office.put(`/admin/events/${code}`, {...FIELD_DAY, ...changes});
}

async function codesIn(cooperative, month) {
    const reply = await addMember(cooperative).get('/calendar').query({month}).expect(200);
    return reply.body.items.map(event => event.code);
}

test("a month's events come soonest first", async () => {
    const cooperative = newCooperative();
    await putEvent(cooperative, 'later', {start: '2027-01-28T08:00:00-03:00'});
    await putEvent(cooperative, 'sooner', {start: '2027-01-04T08:00:00-03:00'});

    expect(await codesIn(cooperative, '2027-01')).toEqual(['sooner', 'later']);
});

test("a month begins and ends at the cooperative's midnight", async () => {
    const cooperative = newCooperative();
    await putEvent(cooperative, 'december', {start: '2027-01-01T02:59:59Z'});
    await putEvent(cooperative, 'first', {start: '2027-01-01T03:00:00Z'});
    await putEvent(cooperative, 'last', {start: '2027-02-01T02:59:59Z'});
    await putEvent(cooperative, 'february', {start: '2027-02-01T03:00:00Z'});

    expect(await codesIn(cooperative, '2027-01')).toEqual(['first', 'last']);
});

test('without a month, the calendar is that of this month', async () => {
    const cooperative = newCooperative();
    await putEvent(cooperative, 'january');
    await putEvent(cooperative, 'march', {start: '2027-03-10T08:00:00-03:00'});

    expect(await codesIn(cooperative, undefined)).toEqual(['january']);
});

test("an event's start carries the cooperative's offset", async () => {
    const cooperative = newCooperative({environment: {TIME_ZONE: 'America/Cuiaba'}});

    const reply = await putEvent(cooperative, 'field-day', {start: '2027-01-20T12:00:00Z'});

    expect(reply.body.start).toBe('2027-01-20T08:00:00-04:00');
});

test('an event that is sent again is replaced, and keeps its id', async () => {
    const cooperative = newCooperative();
    const first = await putEvent(cooperative, 'field-day', {description: 'Bring a hat.'});
    await putEvent(cooperative, 'field-day', {place: 'Main hall'});

    const reply = await cooperative.office.get('/admin/events');

    expect(reply.body.items).toEqual([{...first.body, place: 'Main hall', description: null}]);
});

test('a removed event leaves the calendar', async () => {
    const cooperative = newCooperative();
    await putEvent(cooperative, 'field-day');

    await cooperative.office.delete('/admin/events/field-day').expect(204);

    expect(await codesIn(cooperative, '2027-01')).toEqual([]);
});

test.each([
    ['start', '2027-01-20T08:30:00', 'invalid'],
    ['start', '0027-01-20T08:30:00Z', 'outOfRange'],
    ['title', '  ', 'required'],
])('an event whose %s is "%s" is refused', async (field, value, problem) => {
    const reply = await putEvent(newCooperative(), 'field-day', {[field]: value});

    expect(reply.body.fields).toEqual({[field]: problem});
});

test.each(['2027-13', '2027-1', '2027-01-01'])('%s is not a month', async month => {
    const reply = await addMember(newCooperative()).get('/calendar').query({month});

    expect(reply.body.fields).toEqual({month: 'invalid'});
});
