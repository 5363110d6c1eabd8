import {
    createCipheriv,
    createDecipheriv,
    createHash,
    createHmac,
    createSecretKey,
    hkdfSync,
    type KeyObject,
    randomBytes,
    randomInt,
} from 'node:crypto';

const KEY_BYTES = 32;
const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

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

/** For values short enough to find by trying them all, which then takes the key as well as the database. */
export function keyedHash(key: KeyObject, text: string): string {
    return createHmac('sha256', key).update(text).digest('base64url');
}

export function encrypt(key: KeyObject, text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, key, nonce);
    return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
}

export function decrypt(key: KeyObject, encrypted: string): string {
    const bytes = Buffer.from(encrypted, 'base64url');
    const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    try {
        return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    } catch (cause) {
        throw new Error('A stored secret cannot be decrypted. Has SERVER_SECRET changed?', {cause});
    }
}
