import {hash, verify} from '@node-rs/argon2';
import {limitConcurrency} from './limitConcurrency';

/** OWASP's figures for Argon2id, which is the library's default algorithm. The memory is in KiB. */
const COST = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

/** More would take the cores that other members' requests need during a rush of sign-ins. */
const HASHES_AT_A_TIME = 2;

const inTurn = limitConcurrency(HASHES_AT_A_TIME);

// Passwords are normalized because keyboards differ in whether "ç" is one character or two.
export function hashPassword(password: string): Promise<string> {
    return inTurn(() => hash(password.normalize(), COST));
}

/** Takes as long without a stored hash, so that the wait does not tell who has an account. */
export async function matchesHash(password: string, storedHash: string | undefined): Promise<boolean> {
    if (storedHash === undefined) {
        await hashPassword(password);
        return false;
    }
    return inTurn(() => verify(storedHash, password.normalize()));
}
