import {z} from 'zod';
import {
    areSameTerms,
    grantChangeSchema,
    grantsSchema,
    type GrantTerms,
    lookupSchema,
    shortName,
} from '../../../domain/grants';
import type {Context} from '../../context';
import {found, invalid} from '../../http/errors';
import {memberRoute, type Route} from '../../http/route';
import {notifier} from '../notifications/notifier';
import {codeChecker} from '../secondFactor/codeChecker';
import {lookupLimit} from './lookupLimit';
import {accessGiven, accessLost, accessReceived, accessRevoked} from './notices';
import {grantQueries, type Person} from './queries';

export function grantRoutes(context: Context): Route[] {
    const grants = grantQueries(context);
    const limit = lookupLimit(context);
    const checkCode = codeChecker(context);
    const notify = notifier(context);

    const changeTerms = context.db.transaction((holder: Person, grantee: Person, terms: GrantTerms) => {
        grants.replace({holderId: holder.id, granteeId: grantee.id}, terms);
        if (terms.functions.length > 0) {
            notify(holder.id, accessGiven(shortName(grantee.name), terms.functions));
            notify(grantee.id, accessReceived(holder.name, terms.functions));
        } else {
            notify(holder.id, accessRevoked(shortName(grantee.name)));
            notify(grantee.id, accessLost(holder.name));
        }
    });

    return [
        memberRoute({
            method: 'post',
            path: '/member-lookups',
            summary: 'The short name of the member with a registration, up to 10 times an hour',
            body: lookupSchema,
            reply: z.object({name: z.string()}),
            handle({memberId, body: {registration}}) {
                refuseOwnRegistration(found(grants.person(memberId)), registration);
                limit.count(memberId, registration);
                return {name: shortName(found(grants.activePerson(registration)).name)};
            },
        }),
        memberRoute({
            method: 'get',
            path: '/grants',
            summary: 'Who has access to the member’s account, and who shares theirs with the member',
            reply: grantsSchema,
            handle: ({memberId}) => ({given: grants.givenBy(memberId), received: grants.receivedBy(memberId)}),
        }),
        memberRoute({
            method: 'put',
            path: '/grants/:registration',
            summary: 'Set all that one person may do on the member’s account. No functions revokes their access',
            params: lookupSchema,
            body: grantChangeSchema,
            handle({memberId, params: {registration}, body: {code, ...terms}}) {
                const holder = found(grants.person(memberId));
                refuseOwnRegistration(holder, registration);
                const current = grants.givenBy(memberId).find(grant => grant.registration === registration);
                const isNewPerson = !current && terms.functions.length > 0;
                if (isNewPerson) {
                    limit.countUnlessLookedUp(memberId, registration);
                }
                checkCode(memberId, code);
                if (isNewPerson || (current && !areSameTerms(current, terms))) {
                    changeTerms(holder, found(grants.activePerson(registration)), terms);
                }
            },
        }),
    ];
}

function refuseOwnRegistration(member: Person, registration: string): void {
    if (member.registration === registration) {
        throw invalid({registration: 'ownRegistration'});
    }
}
