import {MINUTE} from '../../../domain/dates';
import {
    activate,
    addAccount,
    addActivatedMember,
    answerChallenge,
    codeOf,
    issueActivationCode,
    logIn,
    PASSWORD,
    sessionOf,
    WRONG_CODE,
} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';

function enrol(cooperative, {challengeId}) {
    return cooperative.anonymous.post('/auth/2fa/enroll', {challengeId});
}

async function startEnrolment(cooperative, member) {
    const challenge = await logIn(cooperative, member);
    const enrolment = await enrol(cooperative, challenge.body);
    return {...challenge.body, ...enrolment.body};
}

test('a new member activates, enrols and is signed in', async () => {
    const cooperative = newCooperative();
    const member = addMember(cooperative);
    await activate(cooperative, member, await issueActivationCode(cooperative, member));
    const enrolment = await startEnrolment(cooperative, {...member, password: PASSWORD});

    const answer = await answerChallenge(cooperative, enrolment, codeOf(cooperative, enrolment));

    const reply = await sessionOf(cooperative, answer.body).get('/trusted-devices');
    expect(reply.status).toBe(200);
});

test('the link for the authenticator names the app, the member and the usual parameters', async () => {
    const cooperative = newCooperative();

    const {secret, otpauthUri} = await startEnrolment(cooperative, addActivatedMember(cooperative));

    expect(secret).toMatch(/^[A-Z2-7]{32}$/);
    expect(otpauthUri).toBe(
        `otpauth://totp/Tulha:1001?issuer=Tulha&secret=${secret}&algorithm=SHA1&digits=6&period=30`,
    );
});

test('asking again after a lost reply gives the same secret', async () => {
    const cooperative = newCooperative();
    const enrolment = await startEnrolment(cooperative, addActivatedMember(cooperative));

    const reply = await enrol(cooperative, enrolment);

    expect(reply.body.secret).toBe(enrolment.secret);
});

test('a member is not enrolled until a code confirms the secret', async () => {
    const cooperative = newCooperative();
    const member = addActivatedMember(cooperative);
    await answerChallenge(cooperative, await startEnrolment(cooperative, member), WRONG_CODE);

    const reply = await logIn(cooperative, member);

    expect(reply.body.enrolled).toBe(false);
});

test('a member with a confirmed factor cannot enrol another', async () => {
    const cooperative = newCooperative();
    const challenge = await logIn(cooperative, addAccount(cooperative));

    const reply = await enrol(cooperative, challenge.body);

    expect([reply.status, reply.body.error]).toEqual([409, 'alreadyEnrolled']);
});

test('a secret shown to another sign-in is useless once one is confirmed', async () => {
    const cooperative = newCooperative();
    const member = addActivatedMember(cooperative);
    const abandoned = await startEnrolment(cooperative, member);
    const confirmed = await startEnrolment(cooperative, member);
    await answerChallenge(cooperative, confirmed, codeOf(cooperative, confirmed));

    const reply = await answerChallenge(cooperative, abandoned, codeOf(cooperative, abandoned));

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test('the code that confirmed the secret is spent', async () => {
    const cooperative = newCooperative();
    const member = addActivatedMember(cooperative);
    const enrolment = await startEnrolment(cooperative, member);
    await answerChallenge(cooperative, enrolment, codeOf(cooperative, enrolment));
    const challenge = await logIn(cooperative, member);

    const reply = await answerChallenge(cooperative, challenge.body, codeOf(cooperative, enrolment));

    expect(reply.body.fields).toEqual({code: 'codeUsed'});
});

test('no code signs in a member who skipped enrolment', async () => {
    const cooperative = newCooperative();
    const challenge = await logIn(cooperative, addActivatedMember(cooperative));

    const reply = await answerChallenge(cooperative, challenge.body, '123456');

    expect(reply.body.fields).toEqual({code: 'wrongCode'});
});

test.each([
    [15 * MINUTE - 1, 200],
    [15 * MINUTE, 401],
])('enrolling may take 15 minutes: after %i ms the answer gets %i', async (wait, status) => {
    const cooperative = newCooperative();
    const enrolment = await startEnrolment(cooperative, addActivatedMember(cooperative));
    cooperative.advance(wait);

    const reply = await answerChallenge(cooperative, enrolment, codeOf(cooperative, enrolment));

    expect(reply.status).toBe(status);
});
