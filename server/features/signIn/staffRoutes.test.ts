import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

test('each member gets a readable code of 12 characters that lasts 72 hours', async () => {
    const cooperative = newCooperative({now: '2027-01-07T12:00:00Z'});
    const registrations = [addMember(cooperative).registration, addMember(cooperative).registration];

    const reply = await cooperative.office.post('/admin/activation-codes', {registrations}).expect(201);

    expect(reply.body.items).toEqual(
        registrations.map(registration => ({
            registration,
            activationCode: expect.stringMatching(/^[2-9A-HJKMNP-TV-Z]{12}$/),
            expiresAt: '2027-01-10T12:00:00.000Z',
        })),
    );
});

test('a registration that is named twice gets one code', async () => {
    const cooperative = newCooperative();
    addMember(cooperative, {registration: '123'});

    const reply = await cooperative.office.post('/admin/activation-codes', {registrations: ['123', '00123']});

    expect(reply.body.items).toMatchObject([{registration: '123'}]);
});

test('every unknown or inactive registration is pointed out', async () => {
    const cooperative = newCooperative();
    addMember(cooperative, {registration: '2'});
    cooperative.db.exec('UPDATE members SET active = 0');
    addMember(cooperative, {registration: '1'});

    const reply = await cooperative.office.post('/admin/activation-codes', {registrations: ['1', '2', '3']});

    expect(reply.body.fields).toEqual({'registrations.1': 'inactiveMember', 'registrations.2': 'unknownMember'});
});

test('more than 500 registrations are refused', async () => {
    const registrations = Array(501).fill('1');

    const reply = await newCooperative().office.post('/admin/activation-codes', {registrations});

    expect(reply.body.fields).toEqual({registrations: 'tooLarge'});
});

test.each([
    [{}, {registrations: 'required'}],
    [{registrations: ['1001'], everyone: true}, {everyone: 'invalid'}],
])('a sign-out names either members or everyone, so %j is refused', async (request, fields) => {
    const reply = await newCooperative().office.post('/admin/sign-outs', request);

    expect(reply.body.fields).toEqual(fields);
});
