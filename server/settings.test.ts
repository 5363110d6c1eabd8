import {readSettings} from './settings';

const REQUIRED = {DATABASE_PATH: 'tulha.sqlite', SERVER_SECRET: 's'.repeat(32)};

test('only the database and the secret have no default', () => {
    expect(readSettings(REQUIRED)).toEqual({
        ...REQUIRED,
        HOST: '127.0.0.1',
        PORT: 3000,
        TIME_ZONE: 'America/Sao_Paulo',
        TRUST_PROXY: 0,
        LOG_LEVEL: 'info',
        SIGN_IN_RATE_LIMIT: 60,
    });
});

test('an empty setting takes its default', () => {
    expect(readSettings({...REQUIRED, PORT: ''}).PORT).toBe(3000);
});

test.each([
    ['DATABASE_PATH', undefined],
    ['DATABASE_PATH', ' '],
    ['SERVER_SECRET', undefined],
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['TIME_ZONE', 'Brasilia'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '-1'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TRUST_PROXY', 'loopback, 10.0.0.0/33'],
    ['LOG_LEVEL', 'loud'],
    ['SIGN_IN_RATE_LIMIT', '0'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings({...REQUIRED, [name]: value})).toThrow(name);
});

test('a short secret is refused without being printed', () => {
    expect(() => readSettings({...REQUIRED, SERVER_SECRET: 's'.repeat(31)})).toThrow(
        new Error('SERVER_SECRET needs at least 32 characters.'),
    );
});

test.each([
    ['2', 2],
    ['loopback', ['loopback']],
    ['10.0.0.0/8, ::1,fd00::/8', ['10.0.0.0/8', '::1', 'fd00::/8']],
])('TRUST_PROXY=%s is read as %j', (TRUST_PROXY, trusted) => {
    expect(readSettings({...REQUIRED, TRUST_PROXY}).TRUST_PROXY).toEqual(trusted);
});
