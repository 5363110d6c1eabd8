import {TOTP} from 'otpauth';
import {placesLeft} from '../../domain/units';
import {HELENA, NEWCOMER, PASSWORD, TEST_LOGINS} from './people';
import {sampleCooperative} from './sampleCooperative';

const THURSDAY = '2027-01-07T09:41:00-03:00';

const STARTS = [
    ['Monday before dawn', '2027-01-04T00:05:00-03:00'],
    ['Thursday morning', THURSDAY],
    ['Friday night', '2027-01-08T23:55:00-03:00'],
    ['Saturday', '2027-01-09T12:00:00-03:00'],
    ['Sunday', '2027-01-10T12:00:00-03:00'],
];

const sampleAt = instant => sampleCooperative(() => Date.parse(instant), 'en');

test('Helena has exactly 40 bags of one seed remaining, none of them booked', async () => {
    const cooperative = await sampleAt(THURSDAY);

    const {items} = await cooperative.member(HELENA).get('/balances');

    expect(items).toContainEqual(expect.objectContaining({product: 'Black bean Tupi', remaining: 40, booked: 0}));
});

test("Helena's next commitment is an instalment that is not due yet", async () => {
    const cooperative = await sampleAt(THURSDAY);

    const {commitment} = await cooperative.member(HELENA).get('/commitments/next');

    expect(commitment).toMatchObject({amountCents: 18_400_00, status: 'open'});
});

test.each(STARTS)('started on a %s, Helena has one pickup ahead and four behind', async (_day, instant) => {
    const cooperative = await sampleAt(instant);

    const {items} = await cooperative.member(HELENA).get('/seed-pickups');

    expect(items.map(pickup => pickup.status)).toEqual(['booked', 'done', 'done', 'cancelled', 'done']);
});

test.each(STARTS)('started on a %s, some slots are full and some have one last place', async (_day, instant) => {
    const cooperative = await sampleAt(instant);

    const {items} = await cooperative.member(HELENA).get('/slots');

    expect(items.map(placesLeft)).toEqual(expect.arrayContaining([0, 1]));
});

test.each(TEST_LOGINS)('$name signs in with what the terminal prints', async ({taxIdType, taxId, totpSecret, name}) => {
    const {anonymous} = await sampleAt(THURSDAY);
    const login = {identifierType: taxIdType, identifier: taxId, password: PASSWORD};
    const code = new TOTP({secret: totpSecret}).generate({timestamp: Date.parse(THURSDAY)});

    const {challengeId} = await anonymous.post('/auth/login', login);
    const tokens = await anonymous.post('/auth/2fa', {challengeId, code, trustDevice: false});

    expect(tokens.memberName).toBe(name);
});

test("the newcomer's activation code leads to enrolment", async () => {
    const {anonymous, activationCode} = await sampleAt(THURSDAY);
    const login = {identifierType: 'registration', identifier: NEWCOMER.registration, password: PASSWORD};

    await anonymous.post('/auth/activate', {...login, activationCode});

    expect(await anonymous.post('/auth/login', login)).toMatchObject({enrolled: false});
});
