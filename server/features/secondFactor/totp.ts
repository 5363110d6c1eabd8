import {Secret, TOTP} from 'otpauth';
import {MINUTE} from '../../../domain/dates';
import type {Enrolment} from '../../../domain/signIn';
import type {Context} from '../../context';
import {decrypt, deriveKey, encrypt} from '../../secrets';

/** Long enough to install an authenticator app. */
export const ENROLMENT_LIFETIME = 15 * MINUTE;

const STEPS_EITHER_SIDE = 1;

interface SecretCipher {
    encrypt(secret: string): string;
    decrypt(encrypted: string): string;
}

export function secretCipher({settings}: Context): SecretCipher {
    const key = deriveKey(settings.SERVER_SECRET, 'second factors');
    return {encrypt: secret => encrypt(key, secret), decrypt: encrypted => decrypt(key, encrypted)};
}

/** 160 bits, in base32. */
export function randomSecret(): string {
    return new Secret().base32;
}

// The library's defaults are the ones that every authenticator supports: SHA-1, 6 digits and 30 seconds.
export function enrolmentOf(secret: string, registration: string): Enrolment {
    return {secret, otpauthUri: new TOTP({issuer: 'Tulha', label: registration, secret}).toString()};
}

/** The 30-second step that the code belongs to, or null when it is not good at this moment. */
export function stepOfCode(secret: string, code: string, now: number): number | null {
    const totp = new TOTP({secret});
    const stepsAway = totp.validate({token: code, timestamp: now, window: STEPS_EITHER_SIDE});
    return stepsAway === null ? null : totp.counter({timestamp: now}) + stepsAway;
}
