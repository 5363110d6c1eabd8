import type {Language} from '../../../domain/languages';
import type {Notice} from '../notifications/notifier';

interface MoveWording {
    link: string;
    title: Record<Language, string>;
    /** A sentence that tells this request from the member's others. */
    subject: Record<Language, string>;
    staffNote: string | null;
}

export function moveNotice({link, title, subject, staffNote}: MoveWording): Notice {
    const note = staffNote ? ` “${staffNote}”` : '';
    return {link, en: {title: title.en, body: subject.en + note}, pt: {title: title.pt, body: subject.pt + note}};
}
