import {isValidPhone} from '@brazilian-utils/brazilian-utils/is-valid-phone';
import {z} from 'zod';
import {listOf} from '../../../domain/lists';
import {supportChannelSchema} from '../../../domain/supportChannels';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {codeParamsSchema, filledText} from '../../http/staffRecords';
import {supportChannelQueries} from './queries';

const labelSchema = filledText(100);

/** The library skips letters, which a dialer would turn into digits. */
function isDialable(typed: string): boolean {
    return /^\+?[\d ().-]+$/.test(typed) && isValidPhone(typed, {accept: ['mobile', 'landline', 'service']});
}

const channelFieldsSchema = z.discriminatedUnion('kind', [
    z.object({
        kind: z.literal('phone'),
        label: labelSchema,
        value: z.string().trim().max(30).refine(isDialable, 'invalidPhone'),
    }),
    z.object({
        kind: z.literal('email'),
        label: labelSchema,
        value: z.string().trim().max(254).pipe(z.email('invalidEmail')),
    }),
]);

export function supportChannelStaffRoutes(context: Context): Route[] {
    const channels = supportChannelQueries(context);

    return [
        staffRoute({
            method: 'get',
            path: '/admin/support-channels',
            summary: 'The support channels, in the order in which they were added',
            reply: listOf(supportChannelSchema),
            handle: () => ({items: channels.list()}),
        }),
        staffRoute({
            method: 'put',
            path: '/admin/support-channels/:code',
            summary: 'Add or replace a support channel',
            params: codeParamsSchema,
            body: channelFieldsSchema,
            reply: supportChannelSchema,
            handle({params, body}) {
                const channel = {code: params.code, ...body};
                channels.save(channel);
                return channel;
            },
        }),
        staffRoute({
            method: 'delete',
            path: '/admin/support-channels/:code',
            summary: 'Remove a support channel',
            params: codeParamsSchema,
            handle: ({params}) => channels.remove(params.code),
        }),
    ];
}
