import {readConfig} from './config';

const RELEASE_SETTINGS = {API_URL: 'https://coop.test/api', PRIVACY_POLICY_URL: 'https://coop.test/privacy'};

test('the server address loses its trailing slash', () => {
    const config = readConfig({...RELEASE_SETTINGS, API_URL: 'https://coop.test/api/'}, 'release');

    expect(config).toEqual({apiUrl: 'https://coop.test/api', privacyPolicyUrl: 'https://coop.test/privacy'});
});

test('a missing server address says where to set it', () => {
    expect(() => readConfig({}, 'debug')).toThrow('API_URL is missing. Set it in .env');
});

test('a debug build may use http', () => {
    expect(readConfig({API_URL: 'http://localhost:3000/api'}, 'debug').apiUrl).toBe('http://localhost:3000/api');
});

test.each([
    ['API_URL', 'http://coop.test/api'],
    ['API_URL', 'https://'],
    ['PRIVACY_POLICY_URL', ''],
])('a release build refuses %s=%s', (name, value) => {
    expect(() => readConfig({...RELEASE_SETTINGS, [name]: value}, 'release')).toThrow(`${name} must be an https`);
});
