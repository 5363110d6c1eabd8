import supertest from 'supertest';
import {HELENA, NEWCOMER, PASSWORD} from '../sample/people';
import {sampleCooperative} from '../sample/sampleCooperative';
import {previewServer} from './previewServer';

const TEN_SECONDS_INTO_A_STEP = Date.parse('2027-01-07T09:41:10-03:00');

async function newPanel() {
    const preview = await previewServer(() => sampleCooperative(() => TEN_SECONDS_INTO_A_STEP, 'en'));
    const http = supertest(preview.app);
    const state = async () => (await http.get('/dev/panel')).body;
    const rowOf = async person => (await state()).logins.find(login => login.registration === person.registration);
    return {preview, http, state, rowOf};
}

const loginOf = person => ({identifierType: 'registration', identifier: person.registration, password: PASSWORD});

async function signInWithPanelCode({preview, rowOf}) {
    const {anonymous} = preview.cooperative;
    const {challengeId} = await anonymous.post('/auth/login', loginOf(HELENA));
    const {code} = (await rowOf(HELENA)).nextCode;
    return anonymous.post('/auth/2fa', {challengeId, code, trustDevice: false});
}

test('once a code is spent, the panel shows another that works', async () => {
    const panel = await newPanel();
    await signInWithPanelCode(panel);

    const tokens = await signInWithPanelCode(panel);

    expect(tokens.memberName).toBe(HELENA.name);
});

test('with no unused code left, the panel counts down to the next', async () => {
    const panel = await newPanel();

    await signInWithPanelCode(panel);
    await signInWithPanelCode(panel);

    expect((await panel.rowOf(HELENA)).nextCode).toEqual({waitSeconds: 20});
});

test('the newcomer can enrol with the code on the panel', async () => {
    const {preview, rowOf} = await newPanel();
    const {anonymous, activationCode} = preview.cooperative;
    await anonymous.post('/auth/activate', {...loginOf(NEWCOMER), activationCode});
    const {challengeId} = await anonymous.post('/auth/login', loginOf(NEWCOMER));
    await anonymous.post('/auth/2fa/enroll', {challengeId});

    const code = (await rowOf(NEWCOMER)).enrolmentCode;
    const tokens = await anonymous.post('/auth/2fa', {challengeId, code, trustDevice: false});

    expect(tokens.memberName).toBe(NEWCOMER.name);
});

test("handing out from the panel completes the member's pickup", async () => {
    const {preview, http, state} = await newPanel();
    const helena = preview.cooperative.member(HELENA);
    const [pickup] = (await helena.get('/seed-pickups')).items;
    const task = (await state()).tasks.find(({title}) => title.includes(pickup.code));

    await http.post('/dev/staff-task').send({id: task.id});

    expect(await helena.get(`/seed-pickups/${pickup.id}`)).toMatchObject({status: 'done'});
});

test('the down switch makes the server answer 503', async () => {
    const {http} = await newPanel();

    await http.post('/dev/server-mode').send({mode: 'down'});

    expect((await http.get('/api/support-channels')).status).toBe(503);
});

test('starting over ends the sessions of the last cooperative', async () => {
    const panel = await newPanel();
    const {accessToken} = await signInWithPanelCode(panel);

    await panel.http.post('/dev/start-over');

    expect((await panel.http.get('/api/balances').auth(accessToken, {type: 'bearer'})).status).toBe(401);
});
