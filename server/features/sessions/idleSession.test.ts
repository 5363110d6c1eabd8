import {DAY, MINUTE} from '../../../domain/dates';
import {answerChallenge, codeOf, newSession, refresh, sessionOf, WRONG_CODE} from '../../../test/server/accounts';

async function idleSession({quietFor = 16 * MINUTE, trustDevice = false} = {}) {
    const {cooperative, account, session} = await newSession({trustDevice});
    cooperative.advance(quietFor);
    const {body: challenge} = await refresh(cooperative, session);
    const answer = (code = codeOf(cooperative, account)) => answerChallenge(cooperative, challenge, code);
    return {cooperative, session, challenge, answer};
}

test('refreshing is not activity, so a fresh token of a quiet member gets sessionIdle', async () => {
    const {cooperative, session} = await newSession();
    cooperative.advance(9 * MINUTE);
    const refreshed = await refresh(cooperative, session);
    cooperative.advance(7 * MINUTE);

    const reply = await sessionOf(cooperative, refreshed.body).get('/trusted-devices');

    expect([reply.status, reply.body.error]).toEqual([403, 'sessionIdle']);
});

test('a request restarts the 15 minutes', async () => {
    const {cooperative, session} = await newSession();
    cooperative.advance(9 * MINUTE);
    await session.get('/trusted-devices');
    cooperative.advance(15 * MINUTE);

    const reply = await refresh(cooperative, session);

    expect(reply.body).toHaveProperty('accessToken');
});

test('refreshing an idle session gives a challenge and no tokens, also on a trusted device', async () => {
    const {challenge} = await idleSession({trustDevice: true});

    expect(challenge).toEqual({challengeId: expect.any(String), enrolled: true});
});

test('the right code revives the session', async () => {
    const {cooperative, answer} = await idleSession();
    const revived = await answer();

    const reply = await sessionOf(cooperative, revived.body).get('/trusted-devices');

    expect(reply.status).toBe(200);
});

test('a wrong code leaves the session idle', async () => {
    const {cooperative, session, answer} = await idleSession();
    await answer(WRONG_CODE);

    const reply = await refresh(cooperative, session);

    expect(reply.body).toHaveProperty('challengeId');
});

test('reviving adds nothing to the 30 days', async () => {
    const {cooperative, answer} = await idleSession({quietFor: 30 * DAY - MINUTE});
    const revived = await answer().expect(200);
    cooperative.advance(MINUTE);

    const reply = await refresh(cooperative, revived.body);

    expect(reply.status).toBe(401);
});

test('a session that ran out while the code was being typed is not revived', async () => {
    const {cooperative, answer} = await idleSession({quietFor: 30 * DAY - MINUTE});
    cooperative.advance(MINUTE);

    const reply = await answer();

    expect(reply.status).toBe(401);
});

test('a session that was signed out is not revived', async () => {
    const {cooperative, session, answer} = await idleSession();
    await cooperative.anonymous.post('/auth/logout', {refreshToken: session.refreshToken});

    const reply = await answer();

    expect(reply.status).toBe(401);
});

describe('when the reply to the code is lost', () => {
    test('the old refresh token gets tokens without another code', async () => {
        const {cooperative, session, answer} = await idleSession();
        await answer();

        const reply = await refresh(cooperative, session);

        expect(reply.body).toHaveProperty('accessToken');
    });

    test('sending the answer again is a field error, not a sign-out', async () => {
        const {answer} = await idleSession();
        await answer();

        const reply = await answer();

        expect([reply.status, reply.body.fields]).toEqual([422, {code: 'codeUsed'}]);
    });
});
