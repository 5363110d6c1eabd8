import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock('react-native-keychain', () => {
    const stored = new Map();
    return {
        ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'},
        STORAGE_TYPE: {},
        setGenericPassword: jest.fn(async (username, password, {service}) => stored.set(service, {username, password})),
        getGenericPassword: jest.fn(async ({service}) => stored.get(service) ?? false),
        resetGenericPassword: async ({service}) => stored.delete(service),
    };
});

test('removing the session keeps the device token', async () => {
    await keychain.write('session', 'refresh');
    await keychain.write('deviceToken', 'trust');

    await keychain.remove('session');

    expect([await keychain.read('session'), await keychain.read('deviceToken')]).toEqual([null, 'trust']);
});

test('a secret is kept for this device only', async () => {
    await keychain.write('session', 'refresh');

    expect(setGenericPassword).toHaveBeenLastCalledWith(
        'session',
        'refresh',
        expect.objectContaining({accessible: 'thisDeviceOnly'}),
    );
});

test('an entry that cannot be decrypted reads as missing', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

    expect(await keychain.read('session')).toBeNull();
});
