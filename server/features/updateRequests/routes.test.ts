import {addMember} from '../../../test/server/members';
import {cooperativeWithAsker, moveThrough, ON_FILE} from '../../../test/server/requests';

const profileOf = async member => (await member.get('/me')).body;

async function addressOfRequest(member, changes) {
    return `/update-requests/${(await member.askForUpdate(changes).expect(201)).body.id}`;
}

test('a new request is pending, with its changes tidied', async () => {
    const {member} = cooperativeWithAsker();

    const reply = await member.askForUpdate({phone: '+55 42 999123456', address: ' Rua Nova, 1\nCandói '});

    expect([reply.body.status, reply.body.changes]).toEqual([
        'pending',
        {phone: '(42) 99912-3456', address: 'Rua Nova, 1 Candói'},
    ]);
});

test.each([
    ['nothing', {}, {changes: 'required'}],
    ['the name', {name: 'Helena Prestes', address: 'Rua Nova, 1'}, {changes: 'invalid'}],
    ['the phone to one with no area code', {phone: '99912-3456'}, {'changes.phone': 'invalidPhone'}],
    ['the e-mail to one with no domain', {email: 'helena@'}, {'changes.email': 'invalidEmail'}],
    ['the address to a blank', {address: ' '}, {'changes.address': 'required'}],
    ['the address to 301 characters', {address: 'a'.repeat(301)}, {'changes.address': 'tooLong'}],
])('a request that changes %s is refused', async (_what, changes, fields) => {
    const reply = await cooperativeWithAsker().member.askForUpdate(changes);

    expect(reply.body.fields).toEqual(fields);
});

test.each([
    ['pending', []],
    ['rejected', ['rejected']],
])('a %s request leaves the profile as it was', async (_status, moves) => {
    const {cooperative, member} = cooperativeWithAsker();
    const request = await addressOfRequest(member, {phone: '(42) 99912-3456'});

    await moveThrough(cooperative, request, moves);

    expect(await profileOf(member)).toMatchObject(ON_FILE);
});

test.each([{phone: '(42) 99912-3456'}, {email: 'new@example.com'}, {address: 'Rua Nova, 1'}])(
    'applying %j changes that contact and no other',
    async changes => {
        const {cooperative, member} = cooperativeWithAsker();
        const request = await addressOfRequest(member, changes);

        await moveThrough(cooperative, request, ['applied']);

        expect(await profileOf(member)).toMatchObject({...ON_FILE, ...changes});
    },
);

test("applying a request changes no other member's profile", async () => {
    const {cooperative, member} = cooperativeWithAsker();
    const neighbour = addMember(cooperative, ON_FILE);
    const request = await addressOfRequest(member, {phone: '(42) 99912-3456'});

    await moveThrough(cooperative, request, ['applied']);

    expect(await profileOf(neighbour)).toMatchObject(ON_FILE);
});

test('a second request leaves the pending one as staff saw it', async () => {
    const {member} = cooperativeWithAsker();
    const first = await member.askForUpdate({phone: '(42) 99912-0000'});

    const second = await member.askForUpdate({phone: '(42) 99912-3456'});

    expect(await member.list('/update-requests')).toEqual([second.body, first.body]);
});

test.each([
    ['earlier', 'later'],
    ['later', 'earlier'],
])('the later of two changes to a contact wins when staff apply the %s first', async (first, second) => {
    const {cooperative, member} = cooperativeWithAsker();
    const requests = {
        earlier: await addressOfRequest(member, {phone: '(42) 99912-0000', address: 'Rua Nova, 1'}),
        later: await addressOfRequest(member, {phone: '(42) 99912-3456'}),
    };

    await moveThrough(cooperative, requests[first], ['applied']);
    await moveThrough(cooperative, requests[second], ['applied']);

    expect(await profileOf(member)).toMatchObject({phone: '(42) 99912-3456', address: 'Rua Nova, 1'});
});
