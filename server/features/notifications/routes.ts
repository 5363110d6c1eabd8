import {notificationPageSchema} from '../../../domain/notifications';
import type {Context} from '../../context';
import {idParamsSchema} from '../../http/idParams';
import {sequenceQuerySchema} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {notificationQueries} from './queries';

export function notificationRoutes(context: Context): Route[] {
    const notifications = notificationQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/notifications',
            summary: "The member's notifications, newest first, and how many are unread",
            polled: true,
            query: sequenceQuerySchema,
            reply: notificationPageSchema,
            handle: ({memberId, query}) => ({
                ...notifications.pageOf(memberId, query.cursor),
                unreadCount: notifications.unreadCountOf(memberId),
            }),
        }),
        memberRoute({
            method: 'post',
            path: '/notifications/:id/read',
            summary: 'Mark a notification as read',
            params: idParamsSchema,
            handle: ({memberId, params}) => notifications.markRead(memberId, params.id),
        }),
        memberRoute({
            method: 'post',
            path: '/notifications/read-all',
            summary: 'Mark every notification as read',
            handle: ({memberId}) => notifications.markAllRead(memberId),
        }),
    ];
}
