import {z} from 'zod';
import {registrationSchema} from './identifiers';
import {codeSchema} from './signIn';

export const GRANT_FUNCTIONS = ['harvest_loads', 'statement', 'fund_request'] as const;
export type GrantFunction = (typeof GRANT_FUNCTIONS)[number];

export const RELATIONS = ['family', 'delegate'] as const;
export type Relation = (typeof RELATIONS)[number];

/** What a holder lets one person do. With no functions, the person has no access. */
const grantTermsSchema = z.object({
    relation: z.enum(RELATIONS),
    functions: z.array(z.enum(GRANT_FUNCTIONS)).max(GRANT_FUNCTIONS.length),
});
export type GrantTerms = z.infer<typeof grantTermsSchema>;

export const grantChangeSchema = grantTermsSchema.extend({code: codeSchema});
export type GrantChange = z.infer<typeof grantChangeSchema>;

/** The member is the other party. A person who was given access has only their short name. */
const grantSchema = grantTermsSchema.extend({memberId: z.string(), registration: z.string(), name: z.string()});
export type Grant = z.infer<typeof grantSchema>;

export const grantsSchema = z.object({given: z.array(grantSchema), received: z.array(grantSchema)});
export type Grants = z.infer<typeof grantsSchema>;

export const lookupSchema = z.object({registration: registrationSchema});
export type Lookup = z.infer<typeof lookupSchema>;

/** Each function once, in the order in which the app shows them. */
export function inUsualOrder(functions: readonly GrantFunction[]): GrantFunction[] {
    return GRANT_FUNCTIONS.filter(grantFunction => functions.includes(grantFunction));
}

export function areSameTerms(first: GrantTerms, second: GrantTerms): boolean {
    return (
        first.relation === second.relation &&
        GRANT_FUNCTIONS.every(each => first.functions.includes(each) === second.functions.includes(each))
    );
}

/** Enough to catch a mistyped registration, without telling a stranger who is behind it. */
export function shortName(fullName: string): string {
    const [firstName = '', ...otherNames] = fullName.trim().split(/\s+/);
    const [lastInitial] = otherNames.at(-1) ?? '';
    return lastInitial ? `${firstName} ${lastInitial.toUpperCase()}.` : firstName;
}
