import {z} from 'zod';
import {instantSchema} from '../../../domain/dates';
import type {FieldCodes} from '../../../domain/errors';
import {registrationSchema} from '../../../domain/identifiers';
import {listOf} from '../../../domain/lists';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {type Route, staffRoute} from '../../http/route';
import {accountClosing} from './accountClosing';
import {activationCodes} from './activationCodes';
import {accountQueries} from './queries';

const MAX_REGISTRATIONS = 500;

const registrationsSchema = z.array(registrationSchema).min(1).max(MAX_REGISTRATIONS);

const codeRequestSchema = z.object({
    registrations: registrationsSchema,
    resetSecondFactor: z.boolean().default(false),
});

const issuedCodeSchema = z.object({registration: z.string(), activationCode: z.string(), expiresAt: instantSchema});

const signOutRequestSchema = z
    .object({registrations: registrationsSchema.optional(), everyone: z.boolean().default(false)})
    .refine(({registrations, everyone}) => registrations || everyone, {path: ['registrations'], error: 'required'})
    .refine(({registrations, everyone}) => !(registrations && everyone), {path: ['everyone'], error: 'invalid'});

export function signInStaffRoutes(context: Context): Route[] {
    const accounts = accountQueries(context);
    const codes = activationCodes(context);
    const closing = accountClosing(context);

    /** A registration that is named twice appears once, since a second code would replace the first. */
    function memberIdsByRegistration(registrations: string[]): Map<string, string> {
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
    }

    return [
        staffRoute({
            method: 'post',
            path: '/admin/activation-codes',
            summary: 'Issue activation codes, for a first access or a forgotten password or authenticator',
            body: codeRequestSchema,
            reply: listOf(issuedCodeSchema),
            creates: true,
            handle: ({body: {registrations, resetSecondFactor}}) => ({
                items: [...memberIdsByRegistration(registrations)].map(([registration, memberId]) => ({
                    registration,
                    ...codes.issue(memberId, {resetSecondFactor}),
                })),
            }),
        }),
        staffRoute({
            method: 'post',
            path: '/admin/sign-outs',
            summary: 'End the sessions and device trust of some members, or of everyone',
            body: signOutRequestSchema,
            handle({body: {registrations}}) {
                const memberIds = registrations
                    ? memberIdsByRegistration(registrations).values()
                    : accounts.signedInIds();
                for (const memberId of memberIds) {
                    closing.signOutEverywhere(memberId);
                }
            },
        }),
    ];
}
