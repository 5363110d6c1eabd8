import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

const JOINING = {title: 'How to join', body: 'Talk to your agronomist.\n\nBring your <soil> analysis.'};
const BONUS = {title: 'Bonus', body: 'R$ 2.00 a bag.'};

function putProgram(cooperative, sections) {
    return cooperative.office.put('/admin/program', {title: 'Living Soil', sections});
}

test('there is no page until staff write one', async () => {
    const reply = await addMember(newCooperative()).get('/program');

    expect([reply.status, reply.body]).toEqual([200, null]);
});

test('members read the page as staff wrote it, with when they did', async () => {
    const cooperative = newCooperative({now: '2027-01-07T12:00:00Z'});
    await putProgram(cooperative, [JOINING, BONUS]);

    const reply = await addMember(cooperative).get('/program');

    expect(reply.body).toEqual({
        title: 'Living Soil',
        sections: [JOINING, BONUS],
        updatedAt: '2027-01-07T12:00:00.000Z',
    });
});

test('a new page replaces every section of the old one', async () => {
    const cooperative = newCooperative();
    await putProgram(cooperative, [JOINING, BONUS]);
    await putProgram(cooperative, [BONUS]);

    const reply = await cooperative.office.get('/admin/program');

    expect(reply.body.sections).toEqual([BONUS]);
});

test('a section with no text is refused, by its place', async () => {
    const reply = await putProgram(newCooperative(), [JOINING, {...BONUS, body: ' '}]);

    expect(reply.body.fields).toEqual({'sections.1.body': 'required'});
});
