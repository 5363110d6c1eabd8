import {toInstant, toInstantOrNull} from '../../../domain/dates';
import type {Page} from '../../../domain/lists';
import type {Notification} from '../../../domain/notifications';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, toSequencePage} from '../../http/paging';

interface NotificationRow extends Omit<Notification, 'createdAt' | 'readAt'> {
    sequence: number;
    createdAt: number;
    readAt: number | null;
}

interface NotificationQueries {
    pageOf(memberId: string, cursor: number): Page<Notification>;
    unreadCountOf(memberId: string): number;
    markRead(memberId: string, id: string): void;
    markAllRead(memberId: string): void;
}

export function notificationQueries({db, clock}: Context): NotificationQueries {
    const selectPage = db.prepare<{memberId: string; cursor: number}, NotificationRow>(`
        SELECT sequence, id, title, body, link, created_at AS createdAt, read_at AS readAt
        FROM notifications
        WHERE member_id = :memberId AND sequence < :cursor
        ORDER BY sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);
    const countUnread = db.prepare<{memberId: string}, {count: number}>(`
        SELECT count(*) AS count FROM notifications WHERE member_id = :memberId AND read_at IS NULL
    `);
    const updateOne = db.prepare(`
        UPDATE notifications SET read_at = coalesce(read_at, :now) WHERE id = :id AND member_id = :memberId RETURNING id
    `);
    const updateUnread = db.prepare(`
        UPDATE notifications SET read_at = :now WHERE member_id = :memberId AND read_at IS NULL
    `);

    return {
        pageOf: (memberId, cursor) => toSequencePage(selectPage.all({memberId, cursor}), toNotification),
        unreadCountOf: memberId => found(countUnread.get({memberId})).count,
        markRead(memberId, id) {
            found(updateOne.get({memberId, id, now: clock()}));
        },
        markAllRead(memberId) {
            updateUnread.run({memberId, now: clock()});
        },
    };
}

function toNotification({id, title, body, link, createdAt, readAt}: NotificationRow): Notification {
    return {id, title, body, link, createdAt: toInstant(createdAt), readAt: toInstantOrNull(readAt)};
}
