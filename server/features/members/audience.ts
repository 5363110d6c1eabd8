import {z} from 'zod';
import type {FieldCodes} from '../../../domain/errors';
import {registrationSchema} from '../../../domain/identifiers';
import {mayBeLeftOut} from '../../../domain/optional';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {accountQueries} from '../signIn/queries';

const MAX_REGISTRATIONS = 500;

export const registrationsSchema = z.array(registrationSchema).min(1).max(MAX_REGISTRATIONS);

/** Either some members or, said outright, all of them. */
export const audienceSchema = z
    .object({registrations: mayBeLeftOut(registrationsSchema), everyone: mayBeLeftOut(z.boolean()).default(false)})
    .refine(({registrations, everyone}) => registrations || everyone, {path: ['registrations'], error: 'required'})
    .refine(({registrations, everyone}) => !(registrations && everyone), {path: ['everyone'], error: 'invalid'});

/** Gives each named member's id by registration, once. Refuses the whole list if one is unknown or inactive. */
export function namedMembers(context: Context): (registrations: string[]) => Map<string, string> {
    const accounts = accountQueries(context);

    return registrations => {
        const memberIds = new Map<string, string>();
        const problems: FieldCodes = {};
        for (const [index, registration] of registrations.entries()) {
            const account = accounts.find({identifierType: 'registration', identifier: registration});
            if (account?.active) {
                memberIds.set(registration, account.id);
            } else {
                problems[`registrations.${index}`] = account ? 'inactiveMember' : 'unknownMember';
            }
        }
        if (Object.keys(problems).length > 0) {
            throw invalid(problems);
        }
        return memberIds;
    };
}
