import {normalizeIdentifier} from '../../../domain/identifiers';
import type {Language} from '../../../domain/languages';
import type {Identity} from '../../../domain/signIn';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface Account {
    id: string;
    registration: string;
    taxId: string;
    name: string;
    active: 0 | 1;
}

interface AccountQueries {
    get(memberId: string): Account;
    find(identity: Identity): Account | undefined;
    /** The members with a session, a sign-in under way or a trusted device. */
    signedInIds(): string[];
    setLanguage(memberId: string, language: Language): void;
}

const SELECT_ACCOUNT = 'SELECT id, registration, tax_id AS taxId, name, active FROM members';

export function accountQueries({db}: Context): AccountQueries {
    const selectById = db.prepare<{memberId: string}, Account>(`${SELECT_ACCOUNT} WHERE id = :memberId`);
    const selectByTaxId = db.prepare<{identifier: string}, Account>(`${SELECT_ACCOUNT} WHERE tax_id = :identifier`);
    const selectByRegistration = db.prepare<{identifier: string}, Account>(`
        ${SELECT_ACCOUNT} WHERE registration = :identifier
    `);
    const selectSignedIn = db.prepare<[], {memberId: string}>(`
        SELECT member_id AS memberId FROM sessions
        UNION SELECT member_id FROM challenges
        UNION SELECT member_id FROM trusted_devices
    `);
    const updateLanguage = db.prepare('UPDATE members SET language = :language WHERE id = :memberId');

    return {
        get: memberId => found(selectById.get({memberId})),
        find({identifierType, identifier}) {
            const select = identifierType === 'registration' ? selectByRegistration : selectByTaxId;
            return select.get({identifier: normalizeIdentifier(identifierType, identifier)});
        },
        signedInIds: () => selectSignedIn.all().map(row => row.memberId),
        setLanguage(memberId, language) {
            updateLanguage.run({memberId, language});
        },
    };
}
