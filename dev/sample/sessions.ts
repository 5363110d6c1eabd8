import type {Language} from '../../domain/languages';
import type {Tokens} from '../../domain/signIn';
import type {Context} from '../../server/context';
import {sessions} from '../../server/features/sessions/sessions';
import {sessionTokens} from '../../server/features/sessions/sessionTokens';
import {found} from '../../server/http/errors';
import type {Person} from './people';

export function memberIdOf({db}: Context, {registration}: Person): string {
    return found(db.prepare<string, {id: string}>('SELECT id FROM members WHERE registration = ?').get(registration))
        .id;
}

/** Skips the password, which is slow to check, and the 2FA code, which works only once. */
export function openSession(context: Context, person: Person, language: Language): Tokens {
    const caller = sessions(context).start({memberId: memberIdOf(context, person), deviceId: null, language});
    return sessionTokens(context).issue(caller);
}
