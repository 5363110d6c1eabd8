import type {NotificationPage} from '../../../domain/notifications';
import {api} from '../api';
import type {RootState} from '../createStore';
import {BY_CURSOR, type Cursor, pagesAt} from '../paging';

export const notificationsApi = api.injectEndpoints({
    endpoints: build => ({
        /** Polled. It is apart from the list so that a poll never cuts short a list that the member has scrolled. */
        latestNotifications: build.query<NotificationPage, void>({
            query: () => '/notifications',
            providesTags: ['Notifications'],
        }),
        notifications: build.infiniteQuery<NotificationPage, void, Cursor>({
            infiniteQueryOptions: BY_CURSOR,
            query: pagesAt('/notifications'),
            providesTags: [{type: 'Notifications', id: 'list'}],
        }),
        markRead: build.mutation<null, string>({
            query: id => ({url: `/notifications/${id}/read`, method: 'POST'}),
            invalidatesTags: ['Notifications'],
        }),
        markAllRead: build.mutation<null, void>({
            query: () => ({url: '/notifications/read-all', method: 'POST'}),
            invalidatesTags: ['Notifications'],
        }),
    }),
});

export const {useNotificationsInfiniteQuery, useMarkReadMutation, useMarkAllReadMutation} = notificationsApi;

const selectPoll = notificationsApi.endpoints.latestNotifications.select();

export function selectLatestNotifications(state: RootState): NotificationPage | undefined {
    return selectPoll(state).data;
}

export function selectUnreadCount(state: RootState): number {
    return selectLatestNotifications(state)?.unreadCount ?? 0;
}
