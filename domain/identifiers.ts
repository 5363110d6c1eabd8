import {isValidCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import {z} from 'zod';

export const IDENTIFIER_TYPES = ['individual', 'company', 'registration'] as const;
export type IdentifierType = (typeof IDENTIFIER_TYPES)[number];

/** Room for the longest identifier with any punctuation and spaces that people add. */
export const MAX_TYPED_IDENTIFIER_LENGTH = 40;

/** The stored form: no punctuation or spaces, letters in upper case, and a registration without leading zeros. */
export function normalizeIdentifier(type: IdentifierType, typed: string): string {
    const bare = typed.replace(/[\s./-]/g, '').toUpperCase();
    return type === 'registration' ? bare.replace(/^0+(?=\d)/, '') : bare;
}

export function isValidIdentifier(type: IdentifierType, typed: string): boolean {
    const identifier = normalizeIdentifier(type, typed);
    switch (type) {
        case 'individual':
            return isValidCpf(identifier);
        case 'company':
            // Version 2 admits the letters of company numbers issued since July 2026.
            return isValidCnpj(identifier, {version: 2});
        case 'registration':
            return /^\d{1,10}$/.test(identifier);
    }
}

export const registrationSchema = z
    .string()
    .max(MAX_TYPED_IDENTIFIER_LENGTH)
    .overwrite(typed => normalizeIdentifier('registration', typed))
    .refine(registration => isValidIdentifier('registration', registration), 'invalidNumber');

const MASKS: Record<IdentifierType, string> = {
    individual: '###.###.###-##',
    company: '##.###.###/####-##',
    registration: '##########',
};

/** Punctuates as much as has been typed. It adds no trailing punctuation, so that backspace works. */
export function maskIdentifier(type: IdentifierType, typed: string): string {
    const unwanted = type === 'company' ? /[^0-9A-Z]/g : /\D/g;
    const characters = [...typed.toUpperCase().replace(unwanted, '')];
    let masked = '';
    for (const place of MASKS[type]) {
        if (characters.length > 0) {
            masked += place === '#' ? characters.shift() : place;
        }
    }
    return masked;
}

export function isFullyTyped(type: IdentifierType, masked: string): boolean {
    return masked.length === MASKS[type].length;
}
