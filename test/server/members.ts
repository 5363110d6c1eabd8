import {randomUUID} from 'node:crypto';
import {DAY} from '../../domain/dates';
import {isValidIdentifier} from '../../domain/identifiers';
import {accessTokens} from '../../server/features/sessions/accessTokens';
import {clientOf} from './client';

const FIRST_REGISTRATION = 1001;

/** Valid, and not one that `addMember` gives by itself. */
export const ANOTHER_TAX_ID = '52998224725';

/** A valid individual tax number that is the same for a registration on every run. */
function taxIdFor(registration) {
    const stem = String(registration).padStart(9, '3');
    const candidates = Array.from({length: 100}, (_, digits) => stem + String(digits).padStart(2, '0'));
    return candidates.find(candidate => isValidIdentifier('individual', candidate));
}

/** A member with `get`, `post` and the rest. Each request has a new session, so the clock may move any distance. */
export function addMember(cooperative, details = {}) {
    const count = cooperative.db.prepare('SELECT count(*) FROM members').pluck().get();
    const registration = details.registration ?? String(FIRST_REGISTRATION + count);
    const member = {
        id: randomUUID(),
        registration,
        taxIdType: 'individual',
        taxId: taxIdFor(registration),
        name: 'Helena Kruger',
        email: null,
        phone: null,
        address: null,
        language: 'en',
        ...details,
    };
    cooperative.db
        .prepare(
            `INSERT INTO members (id, registration, tax_id_type, tax_id, name, email, phone, address, language, created_at)
             VALUES (:id, :registration, :taxIdType, :taxId, :name, :email, :phone, :address, :language, :now)`,
        )
        .run({...member, now: cooperative.clock()});

    return {...member, ...clientOf(cooperative.app, () => newAccessToken(cooperative, member.id))};
}

function newAccessToken(cooperative, memberId) {
    const sessionId = randomUUID();
    cooperative.db
        .prepare('INSERT INTO sessions (id, member_id, last_active_at, expires_at) VALUES (?, ?, ?, ?)')
        .run(sessionId, memberId, cooperative.clock(), cooperative.clock() + DAY);
    return accessTokens(cooperative).issue({memberId, sessionId});
}
