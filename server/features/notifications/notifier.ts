import {randomUUID} from 'node:crypto';
import type {Language} from '../../../domain/languages';
import type {Context} from '../../context';
import {memberLanguage} from '../members/memberLanguage';

interface Wording {
    title: string;
    body: string;
}

/** A notification in both languages. The member gets the one of their last sign-in. */
export interface Notice extends Record<Language, Wording> {
    link: string | null;
}

type Notify = (memberId: string, notice: Notice) => void;

export function notifier(context: Context): Notify {
    const {db, clock} = context;
    const languageOfMember = memberLanguage(context);
    const insertNotification = db.prepare(`
        INSERT INTO notifications (id, member_id, title, body, link, created_at)
        VALUES (:id, :memberId, :title, :body, :link, :now)
    `);

    return (memberId, notice) => {
        const language = languageOfMember(memberId);
        insertNotification.run({id: randomUUID(), memberId, ...notice[language], link: notice.link, now: clock()});
    };
}
