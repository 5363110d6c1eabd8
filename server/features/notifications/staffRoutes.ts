import {z} from 'zod';
import {readLink} from '../../../domain/links';
import type {Context} from '../../context';
import {type Route, staffRoute} from '../../http/route';
import {filledText, optionalText} from '../../http/staffRecords';
import {audienceSchema, namedMembers} from '../members/audience';
import {announcer} from './announcer';

const announcementSchema = audienceSchema.safeExtend({
    title: filledText(120),
    body: filledText(500),
    link: optionalText(100).refine(link => link === null || readLink(link) !== undefined, 'invalidLink'),
});

export function notificationStaffRoutes(context: Context): Route[] {
    const announce = announcer(context);
    const memberIdsByRegistration = namedMembers(context);

    return [
        staffRoute({
            method: 'post',
            path: '/admin/notifications',
            summary: 'Send a notification to some members, or to every active member',
            body: announcementSchema,
            reply: z.object({sent: z.int()}),
            creates: true,
            handle: ({body: {registrations, title, body, link}}) => ({
                sent: registrations
                    ? announce.toMembers([...memberIdsByRegistration(registrations).values()], {title, body, link})
                    : announce.toEveryone({title, body, link}),
            }),
        }),
    ];
}
