import {hashSync} from '@node-rs/argon2';
import {Secret, TOTP} from 'otpauth';
import {SECOND} from '../../domain/dates';
import {secondFactors} from '../../server/features/secondFactor/secondFactors';
import {passwords} from '../../server/features/signIn/passwords';
import {clientOf} from './client';
import {newCooperative} from './cooperative';
import {addMember} from './members';

export const PASSWORD = 'soja no campo verde';
export const CODE_STEP = 30 * SECOND;
export const WRONG_CODE = '000000';

// A hash names its own cost, so a cheap one keeps the tests quick with the server unchanged.
const PASSWORD_HASH = hashSync(PASSWORD, {memoryCost: 8, timeCost: 1});

/** A member who has chosen a password and has no second factor yet. */
export function addActivatedMember(cooperative, details = {}) {
    const member = addMember(cooperative, details);
    passwords(cooperative).save(member.id, PASSWORD_HASH);
    return {...member, password: PASSWORD};
}

/** A member with a `password` and a confirmed factor, whose `secret` is the same for a registration on every run. */
export function addAccount(cooperative, details = {}) {
    const member = addActivatedMember(cooperative, details);
    const secret = Secret.fromUTF8(`secret of member ${member.registration}`).base32;
    secondFactors(cooperative).save(member.id, secret);
    return {...member, secret};
}

/** A new cooperative with one account. */
export function newAccount(options = {}) {
    const cooperative = newCooperative(options);
    return {cooperative, account: addAccount(cooperative)};
}

/** A new cooperative with one account that has just signed in. */
export async function newSession(answerOptions = {}) {
    const {cooperative, account} = newAccount();
    return {cooperative, account, session: await signIn(cooperative, account, answerOptions)};
}

/** What the authenticator shows now. It works once: advance the clock by `CODE_STEP` for another. */
export function codeOf(cooperative, {secret}, stepsAhead = 0) {
    return new TOTP({secret}).generate({timestamp: cooperative.clock() + stepsAhead * CODE_STEP});
}

/** Moves the clock on to a code that has not been spent. */
export function nextCodeOf(cooperative, account) {
    cooperative.advance(CODE_STEP);
    return codeOf(cooperative, account);
}

export function logIn(cooperative, {registration, password}, changes = {}) {
    const login = {identifierType: 'registration', identifier: registration, password, ...changes};
    return cooperative.anonymous.post('/auth/login', login);
}

export function answerChallenge(cooperative, {challengeId}, code, options = {}) {
    return cooperative.anonymous.post('/auth/2fa', {challengeId, code, trustDevice: false, ...options});
}

/** Goes through both steps. Gives the tokens, with `get`, `post` and the rest for that one session. */
export async function signIn(cooperative, account, options = {}) {
    const challenge = await logIn(cooperative, account).expect(200);
    const code = nextCodeOf(cooperative, account);
    const answer = await answerChallenge(cooperative, challenge.body, code, options).expect(200);
    return sessionOf(cooperative, answer.body);
}

export function sessionOf(cooperative, tokens) {
    return {...tokens, ...clientOf(cooperative.app, () => tokens.accessToken)};
}

export function refresh(cooperative, {refreshToken}) {
    return cooperative.anonymous.post('/auth/refresh', {refreshToken});
}

export async function issueActivationCode(cooperative, {registration}, options = {}) {
    const request = {registrations: [registration], ...options};
    const reply = await cooperative.office.post('/admin/activation-codes', request).expect(201);
    return reply.body.items[0].activationCode;
}

export function activate(cooperative, {registration}, activationCode, password = PASSWORD) {
    const activation = {identifierType: 'registration', identifier: registration, activationCode, password};
    return cooperative.anonymous.post('/auth/activate', activation);
}

export function noticesOf(cooperative, member) {
    return cooperative.db.prepare('SELECT title, link FROM notifications WHERE member_id = ?').all(member.id);
}

/** Sends a request several times at once, and gives the replies. */
export function repeated(times, send) {
    return Promise.all(Array.from({length: times}, () => send()));
}
