import {randomUUID} from 'node:crypto';
import type {Notification} from '../../../domain/notifications';
import type {Context} from '../../context';

type Announcement = Pick<Notification, 'title' | 'body' | 'link'>;

/** Each answers with the number of members who got it. */
interface Announcer {
    toEveryone(announcement: Announcement): number;
    toMembers(memberIds: string[], announcement: Announcement): number;
}

/** The copies' ids are one UUID with a different last group each. Random ones would rewrite the whole index of ids. */
const INSERT_COPIES = `
    INSERT INTO notifications (id, member_id, title, body, link, created_at)
    SELECT format('%.24s%012x', :uuid, rowid), id, :title, :body, :link, :now FROM members
`;

export function announcer({db, clock}: Context): Announcer {
    // In the order of the indexes by member, so that each of their pages is visited once.
    const insertForEveryone = db.prepare(`${INSERT_COPIES} WHERE active ORDER BY id`);
    const insertForSome = db.prepare(`${INSERT_COPIES} WHERE id IN (SELECT value FROM json_each(:memberIds))`);
    const stamped = (announcement: Announcement): object => ({...announcement, uuid: randomUUID(), now: clock()});

    return {
        toEveryone: announcement => insertForEveryone.run(stamped(announcement)).changes,
        toMembers: (memberIds, announcement) =>
            insertForSome.run({...stamped(announcement), memberIds: JSON.stringify(memberIds)}).changes,
    };
}
