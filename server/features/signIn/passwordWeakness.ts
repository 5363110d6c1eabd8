import {dictionary} from '@zxcvbn-ts/language-common';

const APP_NAME = 'tulha';
const COMMON_PASSWORDS = new Set(dictionary.passwords);

/** Why a password of the right length is still too easy to guess, as a field code. */
export function passwordWeakness(password: string, taxId: string): 'passwordCommon' | 'passwordPersonal' | null {
    const lowerCase = password.toLowerCase();
    if (COMMON_PASSWORDS.has(lowerCase)) {
        return 'passwordCommon';
    }
    const unpunctuated = lowerCase.replace(/[^\p{L}\p{N}]/gu, '');
    return lowerCase.includes(APP_NAME) || unpunctuated.includes(taxId.toLowerCase()) ? 'passwordPersonal' : null;
}
