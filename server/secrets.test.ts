import {Secret} from 'otpauth';
import {pino} from 'pino';
import {
    activate,
    answerChallenge,
    codeOf,
    issueActivationCode,
    logIn,
    nextCodeOf,
    PASSWORD,
    sessionOf,
} from '../test/server/accounts';
import {newCooperative} from '../test/server/cooperative';
import {addMember} from '../test/server/members';
import {staffKeys} from './features/staff/staffKeys';
import {decrypt, deriveKey, encrypt} from './secrets';

const UNKNOWN_TAX_ID = '52998224725';

/** Takes a member through every step that handles a secret, and gives those secrets. */
async function useEverySecret(cooperative, member) {
    const staffKey = staffKeys(cooperative).add({name: 'erp', role: 'office'});
    await sessionOf(cooperative, {accessToken: staffKey}).get(`/admin/audit?registration=${member.registration}`);
    const activationCode = await issueActivationCode(cooperative, member);
    await activate(cooperative, member, activationCode).expect(204);
    const byTaxId = {identifierType: 'individual', identifier: member.taxId, password: PASSWORD};
    await logIn(cooperative, member, {...byTaxId, identifier: UNKNOWN_TAX_ID}).expect(401);
    await cooperative.anonymous.post('/auth/login', `{"password": "${PASSWORD}`).expect(400);
    const {body: challenge} = await logIn(cooperative, member, byTaxId);
    const {body: factor} = await cooperative.anonymous.post('/auth/2fa/enroll', challenge);
    const answer = await answerChallenge(cooperative, challenge, codeOf(cooperative, factor), {trustDevice: true});
    const session = sessionOf(cooperative, answer.body);
    const reset = {password: PASSWORD, code: nextCodeOf(cooperative, factor)};
    const {body: newFactor} = await session.post('/me/2fa/reset', reset).expect(200);
    const unusedCode = await issueActivationCode(cooperative, member);

    const tokens = [staffKey, challenge.challengeId, session.accessToken, session.refreshToken, session.deviceToken];
    const factorSecrets = [factor.secret, newFactor.secret, Buffer.from(Secret.fromBase32(factor.secret).bytes)];
    return [PASSWORD, UNKNOWN_TAX_ID, activationCode, unusedCode, ...tokens, ...factorSecrets];
}

test('the database holds no secret, nor an unknown identifier, in the clear', async () => {
    const cooperative = newCooperative();

    const secrets = await useEverySecret(cooperative, addMember(cooperative));

    const file = cooperative.db.serialize();
    expect(secrets.filter(secret => file.includes(secret))).toEqual([]);
});

test('no secret, tax number or registration reaches the log', async () => {
    const lines = [];
    const cooperative = newCooperative({log: pino({level: 'trace'}, {write: line => lines.push(line)})});
    const member = addMember(cooperative, {registration: '918273645'});

    const secrets = await useEverySecret(cooperative, member);
    await member.get(`/no-such-route/${member.registration}`);

    const log = lines.join('');
    expect(log).toContain('/auth/login');
    expect([...secrets, member.taxId, member.registration].filter(secret => log.includes(secret))).toEqual([]);
});

test('a secret stored under another SERVER_SECRET fails with the cause', () => {
    const encrypted = encrypt(deriveKey('the first secret', 'a purpose'), 'a factor');

    expect(() => decrypt(deriveKey('the second secret', 'a purpose'), encrypted)).toThrow('SERVER_SECRET');
});
