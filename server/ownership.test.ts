import {nextCodeOf, PASSWORD, signIn} from '../test/server/accounts';
import {newCooperative} from '../test/server/cooperative';
import {rowsOf, withEveryRecord} from '../test/server/everyRecord';
import {
    CHANGES,
    CHANGES_TO_A_RECORD,
    FACTOR_RESET,
    LISTS,
    SINGLE_RECORDS,
    THE_SAME_FOR_EVERYONE,
} from '../test/server/memberRoutes';
import {allRoutes} from './routes';

/** The owner goes last, so that the others still find something to cancel or remove. */
async function whoReaches({others, owner}, reaches) {
    const roles = [];
    for (const [role, caller] of Object.entries({...others, owner})) {
        if (await reaches(caller)) {
            roles.push(role);
        }
    }
    return roles;
}

function whoChanges(records, act) {
    const ownersRows = () => JSON.stringify(rowsOf(records.cooperative, records.owner));
    return whoReaches(records, async caller => {
        const before = ownersRows();
        const reply = await act(caller);
        const hasChanged = ownersRows() !== before;
        // A refusal can spend the owner's own code, which would hide a request that works for nobody.
        return caller === records.owner ? hasChanged && reply.ok : hasChanged;
    });
}

function entitledBy(grantFunction) {
    return grantFunction ? [`grantee of ${grantFunction}`, 'owner'] : ['owner'];
}

function request(caller, route, key = '') {
    const [method, path] = route.split(' ');
    return caller[method.toLowerCase()](path.replace(/:\w+/, key)).expect(reply =>
        expect(reply.serverError).toBe(false),
    );
}

/** Every body names the owner as its holder, and has a good code of the caller's. */
function send({route, key, body}, caller, records) {
    const code = nextCodeOf(records.cooperative, caller);
    return request(caller, route, key?.(records)).send({...body?.(records), holderId: records.owner.id, code});
}

test.each(LISTS)('$route shows a member’s records only to those entitled', async ({route, shows, sharedBy}) => {
    const records = await withEveryRecord();
    const queries = [{}, {holderId: records.owner.id}, {family: true}];

    const roles = await whoReaches(records, async caller => {
        const replies = await Promise.all(queries.map(query => request(caller, route).query(query)));
        return replies.some(reply => reply.text.includes(shows(records)));
    });

    expect(roles).toEqual(entitledBy(sharedBy));
});

test.each(SINGLE_RECORDS)('$route opens only for those entitled', async ({route, key, sharedBy}) => {
    const records = await withEveryRecord();

    const roles = await whoReaches(records, async caller => {
        const reply = await request(caller, route, key(records)).query({holderId: records.owner.id});
        return reply.ok;
    });

    expect(roles).toEqual(entitledBy(sharedBy));
});

test.each(CHANGES_TO_A_RECORD)('$route is accepted only from those entitled', async change => {
    const records = await withEveryRecord();

    const roles = await whoReaches(records, async caller => (await send(change, caller, records)).ok);

    expect(roles).toEqual(entitledBy(change.sharedBy));
});

test.each(CHANGES)('$route changes a member’s records only for those entitled', async change => {
    const records = await withEveryRecord();

    const roles = await whoChanges(records, caller => send(change, caller, records));

    expect(roles).toEqual(entitledBy(change.sharedBy));
});

test('the two steps of a 2FA reset change nobody’s factor but the caller’s', async () => {
    const records = await withEveryRecord();
    const {cooperative} = records;
    const [start, confirm] = FACTOR_RESET;

    const roles = await whoChanges(records, async caller => {
        const session = await signIn(cooperative, caller);
        const started = await request(session, start).send({password: PASSWORD, code: nextCodeOf(cooperative, caller)});
        return request(session, confirm).send({code: nextCodeOf(cooperative, started.body)});
    });

    expect(roles).toEqual(['owner']);
});

test('no member route is missing from the tables', () => {
    const tried = [...LISTS, ...SINGLE_RECORDS, ...CHANGES].map(row => row.route);

    const memberRoutes = allRoutes(newCooperative())
        .filter(({kind}) => kind !== 'public' && kind !== 'staff')
        .map(({method, path}) => `${method.toUpperCase()} ${path}`);

    expect(memberRoutes.sort()).toEqual([...tried, ...FACTOR_RESET, ...THE_SAME_FOR_EVERYONE].sort());
});
