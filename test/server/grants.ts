import {grantQueries} from '../../server/features/grants/queries';
import {addAccount, nextCodeOf} from './accounts';
import {newCooperative} from './cooperative';

/** Replaces whatever the holder had granted that person. Notifies nobody. */
export function addGrant(cooperative, holder, grantee, functions, relation = 'family') {
    grantQueries(cooperative).replace({holderId: holder.id, granteeId: grantee.id}, {relation, functions});
}

export function revokeGrant(cooperative, holder, grantee) {
    addGrant(cooperative, holder, grantee, []);
}

export async function grantsOf(member) {
    return (await member.get('/grants').expect(200)).body;
}

/** A new cooperative with two accounts that share nothing yet. */
export function newFamily() {
    const cooperative = newCooperative();
    const helena = addAccount(cooperative, {name: 'Helena Kruger'});
    const otto = addAccount(cooperative, {name: 'Otto Kruger'});

    return {
        cooperative,
        helena,
        otto,
        /** Helena asks who has a registration. */
        lookUp: ({registration}) => helena.post('/member-lookups', {registration}),
        /** Helena sets a person's functions, with a fresh code. */
        grant: ({registration}, functions, changes = {}) =>
            helena.put(`/grants/${registration}`, {
                relation: 'family',
                functions,
                code: nextCodeOf(cooperative, helena),
                ...changes,
            }),
    };
}
