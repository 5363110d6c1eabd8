import {dictionary} from '@zxcvbn-ts/language-common';

const APP_NAME = 'tulha';
const COMMON_PASSWORDS = new Set(dictionary.passwords);

// The list leaves out most short repeats and runs, such as 00000000, 12341234 and 87654321.
const SHORT_REPEAT = /^(?=.{8,12}$)([a-z]|\d{1,4})\1+$/;
const RUNS = ['01234567890', '09876543210', 'abcdefghijklmnopqrstuvwxyz'];

/** Why a password of the right length is still too easy to guess, as a field code. */
export function passwordWeakness(password: string, taxId: string): 'passwordCommon' | 'passwordPersonal' | null {
    const lowerCase = password.toLowerCase();
    if (COMMON_PASSWORDS.has(lowerCase) || SHORT_REPEAT.test(lowerCase) || RUNS.some(run => run.includes(lowerCase))) {
        return 'passwordCommon';
    }
    const unpunctuated = lowerCase.replace(/[^\p{L}\p{N}]/gu, '');
    return lowerCase.includes(APP_NAME) || unpunctuated.includes(taxId.toLowerCase()) ? 'passwordPersonal' : null;
}
