import {z} from 'zod';
import {instantSchema} from '../../../domain/dates';
import {listOf} from '../../../domain/lists';
import {mayBeLeftOut} from '../../../domain/optional';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {audienceSchema, namedMembers, registrationsSchema} from '../members/audience';
import {accountClosing} from './accountClosing';
import {activationCodes} from './activationCodes';
import {accountQueries} from './queries';

const codeRequestSchema = z.object({
    registrations: registrationsSchema,
    resetSecondFactor: mayBeLeftOut(z.boolean()).default(false),
});

const issuedCodeSchema = z.object({registration: z.string(), activationCode: z.string(), expiresAt: instantSchema});

export function signInStaffRoutes(context: Context): Route[] {
    const accounts = accountQueries(context);
    const codes = activationCodes(context);
    const closing = accountClosing(context);
    const memberIdsByRegistration = namedMembers(context);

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
            body: audienceSchema,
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
