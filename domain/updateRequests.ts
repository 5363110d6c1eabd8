import {z} from 'zod';
import type {Language} from './languages';
import {readPhone} from './phones';
import {memberRequestSchema} from './requests';

export const CONTACT_FIELDS = ['phone', 'email', 'address'] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

const contactsSchema = z.object({phone: z.string(), email: z.string(), address: z.string()});
export type Contacts = z.infer<typeof contactsSchema>;

const MAX_LENGTHS = {phone: 40, email: 254, address: 300};

const TIDIED: Record<ContactField, (typed: string) => string> = {
    phone: typed => readPhone(typed) ?? typed.trim(),
    email: typed => typed.trim(),
    address: typed => typed.trim().replace(/\s+/g, ' '),
};

function contactSchema(field: ContactField): z.ZodString {
    return z.string().max(MAX_LENGTHS[field], {abort: true}).overwrite(TIDIED[field]).min(1);
}

export const newUpdateRequestSchema = z.object({
    changes: z
        .strictObject({
            phone: contactSchema('phone').refine(phone => readPhone(phone) !== null, 'invalidPhone'),
            email: contactSchema('email').check(z.email('invalidEmail')),
            address: contactSchema('address'),
        })
        .partial()
        .refine(changes => Object.keys(changes).length > 0, 'required'),
});
export type NewUpdateRequest = z.infer<typeof newUpdateRequestSchema>;

/** The same value with other spacing or punctuation is no change. */
export function changedContacts(onFile: Contacts, typed: Contacts): Partial<Contacts> {
    const changed = CONTACT_FIELDS.filter(field => TIDIED[field](typed[field]) !== TIDIED[field](onFile[field]));
    return Object.fromEntries(changed.map(field => [field, typed[field]]));
}

/** Checks only what changed, so that a malformed value from the ERP does not hold up a change to another. */
export function typedUpdateRequestSchema(onFile: Contacts): z.ZodType<NewUpdateRequest, {changes: Contacts}> {
    return z
        .object({changes: contactsSchema.transform(typed => changedContacts(onFile, typed))})
        .pipe(newUpdateRequestSchema);
}

export const updateStatusSchema = z.enum(['pending', 'applied', 'rejected']);
export type UpdateStatus = z.infer<typeof updateStatusSchema>;

export const updateRequestSchema = memberRequestSchema.extend({
    status: updateStatusSchema,
    changes: contactsSchema.partial(),
});
export type UpdateRequest = z.infer<typeof updateRequestSchema>;

const WORDS: Record<Language, Record<ContactField | 'and', string>> = {
    en: {phone: 'phone', email: 'e-mail', address: 'address', and: 'and'},
    pt: {phone: 'telefone', email: 'e-mail', address: 'endereço', and: 'e'},
};

/** `phone, e-mail and address` */
export function namesOfChanges(changes: Partial<Contacts>, language: Language): string {
    const words = WORDS[language];
    const names = CONTACT_FIELDS.filter(field => changes[field]).map(field => words[field]);
    return names.length > 1 ? `${names.slice(0, -1).join(', ')} ${words.and} ${names.at(-1)}` : names.join();
}
