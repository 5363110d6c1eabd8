import {grantQueries} from '../../server/features/grants/queries';

/** Replaces whatever the holder had granted that person. Notifies nobody. */
export function addGrant(cooperative, holder, grantee, functions, relation = 'family') {
    grantQueries(cooperative).replace({holderId: holder.id, granteeId: grantee.id}, {relation, functions});
}

export function revokeGrant(cooperative, holder, grantee) {
    addGrant(cooperative, holder, grantee, []);
}
