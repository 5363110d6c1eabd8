import {randomUUID} from 'node:crypto';
import type {Language} from '../../../domain/languages';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface Wording {
    title: string;
    body: string;
}

/** A notification in both languages. The member gets the one of their last sign-in. */
export interface Notice extends Record<Language, Wording> {
    link: string | null;
}

export type Notify = (memberId: string, notice: Notice) => void;

export function notifier({db, clock}: Context): Notify {
    const selectLanguage = db.prepare<{memberId: string}, {language: Language}>(`
        SELECT language FROM members WHERE id = :memberId
    `);
    const insertNotification = db.prepare(`
        INSERT INTO notifications (id, member_id, title, body, link, created_at)
        VALUES (:id, :memberId, :title, :body, :link, :now)
    `);

    return (memberId, notice) => {
        const {language} = found(selectLanguage.get({memberId}));
        insertNotification.run({id: randomUUID(), memberId, ...notice[language], link: notice.link, now: clock()});
    };
}
