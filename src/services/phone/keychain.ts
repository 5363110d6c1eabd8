import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type {Keychain, KeychainEntry} from '../services';

function serviceOf(entry: KeychainEntry): string {
    return `br.coop.tulha.${entry}`;
}

export const keychain: Keychain = {
    async read(entry) {
        try {
            const credentials = await getGenericPassword({service: serviceOf(entry)});
            return credentials ? credentials.password : null;
        } catch {
            // Android can lose an entry's key. Signing in again replaces the entry; failing here would stop every launch.
            return null;
        }
    },

    async write(entry, secret) {
        await setGenericPassword(entry, secret, {
            service: serviceOf(entry),
            // Never restored to another phone, and still writable when a new token arrives after the screen has locked.
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },

    async remove(entry) {
        await resetGenericPassword({service: serviceOf(entry)});
    },
};
