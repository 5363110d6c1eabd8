import type {Language} from '../../../domain/languages';
import type {Context} from '../../context';
import {found} from '../../http/errors';

/** Gives the language of a member's last sign-in, which is the one that the server writes to them in. */
export function memberLanguage({db}: Context): (memberId: string) => Language {
    const selectLanguage = db.prepare<{memberId: string}, {language: Language}>(`
        SELECT language FROM members WHERE id = :memberId
    `);

    return memberId => found(selectLanguage.get({memberId})).language;
}
