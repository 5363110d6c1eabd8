import {HOUR, MINUTE} from '../../../domain/dates';
import {addAccount, refresh, signIn} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {notifier} from './notifier';

const NOW = '2027-01-07T12:00:00.000Z';

function memberWithNotifications(cooperative, count) {
    const member = addMember(cooperative);
    const notify = notifier(cooperative);
    for (let number = 1; number <= count; number++) {
        const wording = {title: `Notice ${number}`, body: 'The office closes at noon.'};
        notify(member.id, {en: wording, pt: wording, link: 'calendar'});
    }
    return member;
}

const listOf = async (member, query = {}) => (await member.get('/notifications').query(query)).body;

test('a new notification is unread', async () => {
    const member = memberWithNotifications(newCooperative({now: NOW}), 1);

    expect(await listOf(member)).toEqual({
        items: [
            {
                id: expect.any(String),
                title: 'Notice 1',
                body: 'The office closes at noon.',
                link: 'calendar',
                createdAt: NOW,
                readAt: null,
            },
        ],
        nextCursor: null,
        unreadCount: 1,
    });
});

test('notifications come newest first, 50 at a time', async () => {
    const member = memberWithNotifications(newCooperative(), 51);

    const first = await listOf(member);
    const second = await listOf(member, {cursor: first.nextCursor});

    expect([first.items.length, first.items[0].title]).toEqual([50, 'Notice 51']);
    expect(second).toMatchObject({items: [{title: 'Notice 1'}], nextCursor: null});
});

test('the unread count covers every page', async () => {
    const member = memberWithNotifications(newCooperative(), 51);

    expect((await listOf(member)).unreadCount).toBe(51);
});

test('reading one marks only that one', async () => {
    const member = memberWithNotifications(newCooperative({now: NOW}), 2);
    const [newest] = (await listOf(member)).items;

    await member.post(`/notifications/${newest.id}/read`).expect(204);

    expect(await listOf(member)).toMatchObject({items: [{readAt: NOW}, {readAt: null}], unreadCount: 1});
});

test('reading again keeps the time of the first reading', async () => {
    const cooperative = newCooperative({now: NOW});
    const member = memberWithNotifications(cooperative, 1);
    const [{id}] = (await listOf(member)).items;
    await member.post(`/notifications/${id}/read`);
    cooperative.advance(HOUR);

    await member.post(`/notifications/${id}/read`).expect(204);

    expect((await listOf(member)).items).toMatchObject([{readAt: NOW}]);
});

test("reading all marks the member's own, and nobody else's", async () => {
    const cooperative = newCooperative();
    const member = memberWithNotifications(cooperative, 3);
    const neighbour = memberWithNotifications(cooperative, 2);

    await member.post('/notifications/read-all').expect(204);

    expect([(await listOf(member)).unreadCount, (await listOf(neighbour)).unreadCount]).toEqual([0, 2]);
});

test("another member's notification is not listed", async () => {
    const cooperative = newCooperative();
    memberWithNotifications(cooperative, 1);

    expect(await listOf(addMember(cooperative))).toEqual({items: [], nextCursor: null, unreadCount: 0});
});

test("another member's notification cannot be read", async () => {
    const cooperative = newCooperative();
    const [{id}] = (await listOf(memberWithNotifications(cooperative, 1))).items;

    const reply = await addMember(cooperative).post(`/notifications/${id}/read`);

    expect(reply.status).toBe(404);
});

test('polling does not keep a session from going idle', async () => {
    const cooperative = newCooperative();
    const session = await signIn(cooperative, addAccount(cooperative));
    cooperative.advance(9 * MINUTE);

    await session.get('/notifications').expect(200);

    cooperative.advance(7 * MINUTE);
    expect((await refresh(cooperative, session)).body).toHaveProperty('challengeId');
});
