import {DAY} from '../../../domain/dates';
import {
    addAccount,
    answerChallenge,
    codeOf,
    logIn,
    newSession,
    refresh,
    sessionOf,
} from '../../../test/server/accounts';

test.each([
    [30 * DAY - 1, 'accessToken'],
    [30 * DAY, 'challengeId'],
])('a trusted device skips the code for 30 days: after %i ms it gets the %s', async (wait, field) => {
    const {cooperative, account, session} = await newSession({trustDevice: true});
    cooperative.advance(wait);

    const reply = await logIn(cooperative, account, {deviceToken: session.deviceToken});

    expect(reply.body).toHaveProperty(field);
});

test('a trusted device still needs the password', async () => {
    const {cooperative, account, session} = await newSession({trustDevice: true});

    const reply = await logIn(cooperative, account, {deviceToken: session.deviceToken, password: 'a wrong guess'});

    expect(reply.status).toBe(401);
});

test('a device is trusted only for the member who trusted it', async () => {
    const {cooperative, session} = await newSession({trustDevice: true});

    const reply = await logIn(cooperative, addAccount(cooperative), {deviceToken: session.deviceToken});

    expect(reply.body).toHaveProperty('challengeId');
});

test('trusting a device again in the same session lists it once', async () => {
    const {cooperative, account, session} = await newSession({trustDevice: true});
    cooperative.advance(DAY);
    const challenge = await refresh(cooperative, session);
    const revived = await answerChallenge(cooperative, challenge.body, codeOf(cooperative, account), {
        trustDevice: true,
    });

    const reply = await sessionOf(cooperative, revived.body).get('/trusted-devices');

    expect(reply.body.items).toHaveLength(1);
});
