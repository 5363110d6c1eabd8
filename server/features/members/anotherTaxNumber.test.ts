import {activate, issueActivationCode, logIn, newAccount, newSession, repeated} from '../../../test/server/accounts';
import {newFamily} from '../../../test/server/grants';
import {importMember} from '../../../test/server/imports';
import {addMember, ANOTHER_TAX_ID} from '../../../test/server/members';
import {cooperativeWithAsker, cooperativeWithDelegate, moveThrough, ON_FILE} from '../../../test/server/requests';

function passToAnotherPerson(cooperative, member, cells = {}) {
    return importMember(cooperative, member, {tax_id: ANOTHER_TAX_ID, ...cells}).expect(200);
}

/** A member with an update request, and the notification that it was applied. */
async function memberWithHistory() {
    const {cooperative, member} = cooperativeWithAsker();
    const {id} = (await member.askForUpdate()).body;
    await moveThrough(cooperative, `/update-requests/${id}`, ['applied']);
    return {cooperative, member};
}

describe('a registration that arrives with another tax number', () => {
    test('loses its sessions', async () => {
        const {cooperative, account, session} = await newSession();

        await passToAnotherPerson(cooperative, account);

        expect((await session.get('/balances')).status).toBe(401);
    });

    test('loses its password', async () => {
        const {cooperative, account} = newAccount();

        await passToAnotherPerson(cooperative, account);

        expect((await logIn(cooperative, account)).body.error).toBe('wrongCredentials');
    });

    test('loses its second factor', async () => {
        const {cooperative, account} = newAccount();

        await passToAnotherPerson(cooperative, account);
        await activate(cooperative, account, await issueActivationCode(cooperative, account));

        expect((await logIn(cooperative, account)).body.enrolled).toBe(false);
    });

    test('has only the contacts that came with the new number', async () => {
        const {cooperative, member} = cooperativeWithAsker();

        await passToAnotherPerson(cooperative, member, {email: 'otto@example.com'});

        expect((await member.get('/me')).body).toMatchObject({email: 'otto@example.com', phone: null, address: null});
    });

    test('keeps its contacts in a dry run', async () => {
        const {cooperative, member} = cooperativeWithAsker();

        await passToAnotherPerson(cooperative, member).query({dryRun: true});

        expect((await member.get('/me')).body).toMatchObject(ON_FILE);
    });

    test("cannot be given the contacts of the former person's pending request", async () => {
        const {cooperative, member} = cooperativeWithAsker();
        const {id} = (await member.askForUpdate().expect(201)).body;
        await passToAnotherPerson(cooperative, member);

        const reply = await cooperative.office.patch(`/admin/update-requests/${id}`, {status: 'applied'});

        expect(reply.status).toBe(404);
    });

    test("does not get the former person's answer under the same Idempotency-Key", async () => {
        const {cooperative, member} = cooperativeWithAsker();
        const former = await member.askForFuel().set('Idempotency-Key', 'one-tap');
        await passToAnotherPerson(cooperative, member);

        const reply = await member.askForFuel().set('Idempotency-Key', 'one-tap').expect(201);

        expect(reply.body.id).not.toBe(former.body.id);
    });

    test("is not limited by the former person's look-ups", async () => {
        const {cooperative, helena, otto, lookUp} = newFamily();
        await repeated(10, () => lookUp(otto));

        await passToAnotherPerson(cooperative, helena);

        expect((await lookUp(otto)).status).toBe(200);
    });
});

describe.each(['/notifications', '/update-requests'])('%s', path => {
    test('has nothing of the former person after another tax number', async () => {
        const {cooperative, member} = await memberWithHistory();

        await passToAnotherPerson(cooperative, member);

        expect(await member.list(path)).toEqual([]);
    });

    test("stays when another member's tax number changes", async () => {
        const {cooperative, member} = await memberWithHistory();

        await passToAnotherPerson(cooperative, addMember(cooperative));

        expect(await member.list(path)).toHaveLength(1);
    });

    test('stays after a change of name', async () => {
        const {cooperative, member} = await memberWithHistory();

        await importMember(cooperative, member, {name: 'Helena Lima'}).expect(200);

        expect(await member.list(path)).toHaveLength(1);
    });
});

test("a holder's old fund request still names the delegate who made it", async () => {
    const {cooperative, holder, delegate} = cooperativeWithDelegate();
    await delegate.askForFunds({holderId: holder.id});

    await importMember(cooperative, delegate, {tax_id: ANOTHER_TAX_ID, name: 'Ademir Zanella'}).expect(200);

    expect(await holder.list('/fund-requests')).toMatchObject([{delegateName: 'Marta S.'}]);
});
