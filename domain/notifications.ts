import {z} from 'zod';
import {instantSchema} from './dates';
import {pageOf} from './lists';

const notificationSchema = z.object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    /** A function of the app, such as `security`, or one of its records, such as `seed-pickups/<id>`. */
    link: z.string().nullable(),
    createdAt: instantSchema,
    readAt: instantSchema.nullable(),
});
export type Notification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = pageOf(notificationSchema).extend({unreadCount: z.int()});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
