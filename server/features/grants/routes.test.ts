import {addAccount, codeOf, WRONG_CODE} from '../../../test/server/accounts';
import {addGrant, grantsOf, newFamily} from '../../../test/server/grants';
import {importMember} from '../../../test/server/imports';

describe('looking up a registration', () => {
    test('tells the short name and nothing else', async () => {
        const {otto, lookUp} = newFamily();

        expect((await lookUp(otto)).body).toEqual({name: 'Otto K.'});
    });

    test('ignores leading zeros', async () => {
        const {otto, lookUp} = newFamily();

        expect((await lookUp({registration: `00${otto.registration}`})).body).toEqual({name: 'Otto K.'});
    });

    test('does not find an inactive member', async () => {
        const {cooperative, otto, lookUp} = newFamily();
        await importMember(cooperative, otto, {active: 'no'});

        expect((await lookUp(otto)).status).toBe(404);
    });
});

describe('the list of grants', () => {
    test('shows the holder only the short name of the person given access', async () => {
        const {helena, otto, grant} = newFamily();

        await grant(otto, ['statement', 'harvest_loads']).expect(204);

        expect((await grantsOf(helena)).given).toEqual([
            {
                memberId: otto.id,
                registration: otto.registration,
                name: 'Otto K.',
                relation: 'family',
                functions: ['harvest_loads', 'statement'],
            },
        ]);
    });

    test('shows that person who shares with them', async () => {
        const {helena, otto, grant} = newFamily();

        await grant(otto, ['statement']);

        expect(await grantsOf(otto)).toMatchObject({
            given: [],
            received: [{memberId: helena.id, name: 'Helena Kruger', functions: ['statement']}],
        });
    });

    test('has family before delegates', async () => {
        const {cooperative, helena, otto} = newFamily();
        addGrant(cooperative, helena, addAccount(cooperative, {name: 'Ana Lima'}), ['statement'], 'delegate');
        addGrant(cooperative, helena, otto, ['statement'], 'family');

        expect((await grantsOf(helena)).given).toMatchObject([{name: 'Otto K.'}, {name: 'Ana L.'}]);
    });
});

describe('changing a grant', () => {
    test('replaces the person’s functions and relation', async () => {
        const {cooperative, helena, otto, grant} = newFamily();
        addGrant(cooperative, helena, otto, ['harvest_loads']);

        await grant(otto, ['fund_request'], {relation: 'delegate'});

        expect((await grantsOf(helena)).given).toMatchObject([{relation: 'delegate', functions: ['fund_request']}]);
    });

    test('to no functions revokes it', async () => {
        const {cooperative, helena, otto, grant} = newFamily();
        addGrant(cooperative, helena, otto, ['harvest_loads']);

        await grant(otto, []).expect(204);

        expect((await grantsOf(otto)).received).toEqual([]);
    });

    test('leaves alone what that person shares in return', async () => {
        const {cooperative, helena, otto, grant} = newFamily();
        addGrant(cooperative, helena, otto, ['harvest_loads']);
        addGrant(cooperative, otto, helena, ['harvest_loads']);

        await grant(otto, []).expect(204);

        expect((await grantsOf(helena)).received).toHaveLength(1);
    });

    test('takes a function named twice as one', async () => {
        const {helena, otto, grant} = newFamily();

        await grant(otto, ['statement', 'statement']);

        expect((await grantsOf(helena)).given).toMatchObject([{functions: ['statement']}]);
    });

    test('with a wrong code gives no access', async () => {
        const {helena, otto, grant} = newFamily();

        const reply = await grant(otto, ['statement'], {code: WRONG_CODE});

        expect(reply.body.fields).toEqual({code: 'wrongCode'});
        expect((await grantsOf(helena)).given).toEqual([]);
    });

    test('spends its code', async () => {
        const {cooperative, helena, otto, grant} = newFamily();
        await grant(otto, ['statement']);

        const reply = await grant(otto, [], {code: codeOf(cooperative, helena)});

        expect(reply.body.fields).toEqual({code: 'codeUsed'});
    });

    test('is refused for the member’s own registration', async () => {
        const {helena, grant} = newFamily();

        expect((await grant(helena, ['statement'])).body.fields).toEqual({registration: 'ownRegistration'});
    });

    test('is refused for someone who is not a member', async () => {
        const {grant} = newFamily();

        expect((await grant({registration: '9999'}, ['statement'])).status).toBe(404);
    });

    test('is refused for a function that cannot be shared', async () => {
        const {otto, grant} = newFamily();

        expect((await grant(otto, ['transfer'])).body.fields).toEqual({'functions.0': 'invalid'});
    });
});
