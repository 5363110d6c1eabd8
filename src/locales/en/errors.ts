import {MAX_OPEN_PICKUPS} from '../../../domain/seedPickups';
import {MIN_PASSWORD_LENGTH} from '../../../domain/signIn';

const minutesText = (minutes: number): string => (minutes === 1 ? '1 minute' : `${minutes} minutes`);

/** By the server's error code. */
export const failures = {
    unreachable: 'The cooperative’s server did not answer.',
    wrongCredentials: 'The number or the password is wrong.',
    signedOut: 'This sign-in has expired. Sign in again.',
    noAccess: 'You no longer have access to this.',
    notFound: 'We could not find this.',
    invalid: 'Something here was not accepted. Check what you filled in.',
    slotFull: 'That time has just filled up.',
    slotClosed: 'That time is no longer open.',
    pastDeadline: 'It is too late to change or cancel this pickup in the app.',
    wrongStatus: 'This has changed in the meantime, so it can no longer be done.',
    tooManyPickups: `You already have ${MAX_OPEN_PICKUPS} open pickups. Collect or cancel one first.`,
    keyReused: 'This was already sent with other details. Close the form and check your list.',
    alreadyEnrolled: 'An authenticator is already set up. Sign in again.',
};

export const waiting = {
    locked: (minutes: number): string => `Too many wrong attempts. Locked for ${minutesText(minutes)}.`,
    tooManyRequests: (minutes: number): string => `Too many attempts. Try again in ${minutesText(minutes)}.`,
};

/** By the field code, from a schema or from the server. */
export const fieldProblems = {
    required: 'Fill this in',
    invalid: 'This is not valid',
    tooLong: 'This is too long',
    tooShort: 'This is too short',
    tooLarge: 'This is too much',
    tooSmall: 'This is too little',
    outOfRange: 'Check the year',
    invalidNumber: 'Invalid number',
    wrongCode: 'Wrong code. Check your authenticator and try again.',
    codeUsed: 'This code was already used. Wait for the next one.',
    wrongPassword: 'Wrong password',
    passwordTooShort: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
    passwordCommon: 'This password is too common. Choose another.',
    passwordPersonal: 'Leave out the app’s name and your tax number',
    notPositive: 'Enter more than zero',
    notWhole: 'Enter a whole number',
    tooManyDecimals: 'Use at most 3 decimals',
    invalidPlate: 'Type the plate as ABC1234 or ABC1D23',
};
