import {createHash, createSecretKey, hkdfSync, type KeyObject, randomBytes, randomInt} from 'node:crypto';

const KEY_BYTES = 32;

/** Without I, L, O, U, 0 and 1, which people misread or mishear. */
const READABLE_CHARACTERS = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function randomToken(): string {
    return randomBytes(KEY_BYTES).toString('base64url');
}

export function randomReadableCode(length: number): string {
    return Array.from({length}, () => READABLE_CHARACTERS[randomInt(READABLE_CHARACTERS.length)]).join('');
}

/** Fit for random tokens, which are too long to guess. Passwords need a slow hash. */
export function sha256(text: string): string {
    return createHash('sha256').update(text).digest('base64url');
}

/** Gives each use of the server's secret a key of its own. */
export function deriveKey(serverSecret: string, purpose: string): KeyObject {
    return createSecretKey(Buffer.from(hkdfSync('sha256', serverSecret, '', purpose, KEY_BYTES)));
}
