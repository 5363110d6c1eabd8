import type {Keychain, Storage} from '../../src/services/services';

const PREFIX = 'phone/';

/** Where things are in localStorage, which outlives a reload as a phone's memory outlives a cold start. */
export const STORED_AT = {
    cooperativeId: `${PREFIX}cooperativeId`,
    keychain: (entry: string): string => `${PREFIX}keychain/${entry}`,
    storage: (key: string): string => `${PREFIX}storage/${key}`,
};

export const keychain: Keychain = {
    read: async entry => localStorage.getItem(STORED_AT.keychain(entry)),
    write: async (entry, secret) => localStorage.setItem(STORED_AT.keychain(entry), secret),
    remove: async entry => localStorage.removeItem(STORED_AT.keychain(entry)),
};

export const storage: Storage = {
    getItem: async key => localStorage.getItem(STORED_AT.storage(key)),
    setItem: async (key, value) => localStorage.setItem(STORED_AT.storage(key), value),
    removeItem: async key => localStorage.removeItem(STORED_AT.storage(key)),
};

/** A new sample cooperative knows none of the last one's sessions, so it starts with a fresh install. */
export function wipeUnlessFrom(cooperativeId: string): void {
    if (localStorage.getItem(STORED_AT.cooperativeId) === cooperativeId) {
        return;
    }
    Object.keys(localStorage)
        .filter(key => key.startsWith(PREFIX))
        .forEach(key => localStorage.removeItem(key));
    localStorage.setItem(STORED_AT.cooperativeId, cooperativeId);
}
