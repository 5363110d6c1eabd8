import {logIn, newSession} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {addGrant, grantsOf, newFamily} from '../../../test/server/grants';
import {importMember} from '../../../test/server/imports';
import {ANOTHER_TAX_ID} from '../../../test/server/members';
import {bookedIn, memberWithSeed} from '../../../test/server/seeds';

test('a change of name leaves the member signed in', async () => {
    const {cooperative, account, session} = await newSession();

    await importMember(cooperative, account, {name: 'Helena Lima'}).expect(200);

    expect((await session.get('/balances')).status).toBe(200);
});

describe('deactivating a member', () => {
    test('stops their access token at once', async () => {
        const {cooperative, account, session} = await newSession();

        await importMember(cooperative, account, {active: 'no'});

        expect((await session.get('/balances')).status).toBe(401);
    });

    test('cancels their open pickups and frees the places', async () => {
        const cooperative = newCooperative();
        const member = memberWithSeed(cooperative);
        const {code} = await member.addPickup();

        await importMember(cooperative, member, {active: 'no'});

        expect((await cooperative.counter.get(`/admin/seed-pickups/${code}`)).body.status).toBe('cancelled');
        expect(bookedIn(cooperative, member.slot)).toBe(0);
    });

    test('keeps their password and second factor for when they are active again', async () => {
        const {cooperative, account} = await newSession();
        await importMember(cooperative, account, {active: 'no'}).expect(200);

        await importMember(cooperative, account, {active: 'yes'});

        expect((await logIn(cooperative, account)).body.enrolled).toBe(true);
    });

    test('in a dry run signs nobody out', async () => {
        const {cooperative, account, session} = await newSession();

        await importMember(cooperative, account, {active: 'no'}).query({dryRun: true}).expect(200);

        expect((await session.get('/balances')).status).toBe(200);
    });
});

describe.each([
    ['deactivation', {active: 'no'}],
    ['another tax number', {tax_id: ANOTHER_TAX_ID}],
])('%s', (_change, cells) => {
    test('ends the grants that the member gave', async () => {
        const {cooperative, helena, otto} = newFamily();
        addGrant(cooperative, helena, otto, ['statement']);

        await importMember(cooperative, helena, cells);

        expect((await grantsOf(otto)).received).toEqual([]);
    });

    test('ends the grants that the member received', async () => {
        const {cooperative, helena, otto} = newFamily();
        addGrant(cooperative, helena, otto, ['statement']);

        await importMember(cooperative, otto, cells);

        expect((await grantsOf(helena)).given).toEqual([]);
    });
});

test('a change of name keeps the member’s grants', async () => {
    const {cooperative, helena, otto} = newFamily();
    addGrant(cooperative, helena, otto, ['statement']);

    await importMember(cooperative, helena, {name: 'Helena Lima'});

    expect((await grantsOf(otto)).received).toMatchObject([{name: 'Helena Lima'}]);
});
