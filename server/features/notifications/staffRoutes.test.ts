import {newCooperative} from '../../../test/server/cooperative';
import {importMember} from '../../../test/server/imports';
import {addMember} from '../../../test/server/members';

const ASSEMBLY = {title: 'General assembly', body: 'On 20 February, in the main hall.', link: 'calendar'};

function withTwoMembers() {
    const cooperative = newCooperative();
    const announce = changes => cooperative.office.post('/admin/notifications', {...ASSEMBLY, ...changes});
    return {cooperative, announce, helena: addMember(cooperative), otto: addMember(cooperative)};
}

async function inboxOf(member) {
    return (await member.get('/notifications').expect(200)).body.items;
}

test('an announcement to everyone reaches each member, unread', async () => {
    const {announce, helena, otto} = withTwoMembers();

    await announce({everyone: true}).expect(201, {sent: 2});

    expect(await inboxOf(helena)).toMatchObject([{...ASSEMBLY, readAt: null}]);
    expect(await inboxOf(otto)).toMatchObject([{...ASSEMBLY, readAt: null}]);
});

test('everyone leaves out a deactivated member', async () => {
    const {cooperative, announce, otto} = withTwoMembers();
    await importMember(cooperative, otto, {active: 'no'}).expect(200);

    const reply = await announce({everyone: true});

    expect(reply.body).toEqual({sent: 1});
});

test("reading an announcement leaves the other members' copies unread", async () => {
    const {announce, helena, otto} = withTwoMembers();
    await announce({everyone: true});
    const [hers] = await inboxOf(helena);

    await helena.post(`/notifications/${hers.id}/read`).expect(204);

    expect(await inboxOf(otto)).toMatchObject([{readAt: null}]);
});

test('an announcement to some members reaches nobody else', async () => {
    const {announce, helena, otto} = withTwoMembers();

    await announce({registrations: [helena.registration], link: undefined});

    expect(await inboxOf(helena)).toMatchObject([{title: ASSEMBLY.title, link: null}]);
    expect(await inboxOf(otto)).toEqual([]);
});

test('a member who is named twice gets it once', async () => {
    const {announce, helena} = withTwoMembers();

    const reply = await announce({registrations: [helena.registration, `00${helena.registration}`]});

    expect(reply.body).toEqual({sent: 1});
});

test('with one unknown registration, nobody gets it', async () => {
    const {announce, helena} = withTwoMembers();

    const reply = await announce({registrations: [helena.registration, '999']});

    expect(reply.body.fields).toEqual({'registrations.1': 'unknownMember'});
    expect(await inboxOf(helena)).toEqual([]);
});

test.each([
    [{}, {registrations: 'required'}],
    [{registrations: []}, {registrations: 'tooSmall'}],
    [{everyone: true, registrations: ['1001']}, {everyone: 'invalid'}],
    [{everyone: true, link: 'https://cooperative.example'}, {link: 'invalidLink'}],
])('an announcement with %j is refused', async (changes, fields) => {
    const reply = await withTwoMembers().announce(changes);

    expect(reply.body.fields).toEqual(fields);
});
