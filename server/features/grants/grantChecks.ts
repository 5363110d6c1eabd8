import type {GrantFunction} from '../../../domain/grants';
import type {Context} from '../../context';
import {Refusal} from '../../http/errors';

interface GrantChecks {
    /** Whose account a request is about: the member's own, or that of a holder who granted them the function. */
    accountFor(memberId: string, holderId: string | undefined, grantFunction: GrantFunction): string;
    /** The ids of those who granted the member that function. */
    holdersOf(memberId: string, grantFunction: GrantFunction): string[];
}

export function grantChecks({db}: Context): GrantChecks {
    const selectHolders = db.prepare<{memberId: string; grantFunction: GrantFunction}, {holderId: string}>(`
        SELECT holder_id AS holderId FROM grants WHERE grantee_id = :memberId AND function = :grantFunction
    `);

    function holdersOf(memberId: string, grantFunction: GrantFunction): string[] {
        return selectHolders.all({memberId, grantFunction}).map(grant => grant.holderId);
    }

    return {
        accountFor(memberId, holderId, grantFunction) {
            const accountId = holderId ?? memberId;
            if (accountId !== memberId && !holdersOf(memberId, grantFunction).includes(accountId)) {
                throw new Refusal('noAccess');
            }
            return accountId;
        },
        holdersOf,
    };
}
