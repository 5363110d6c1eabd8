import {addGrant, newFamily} from '../../../test/server/grants';
import {addMember} from '../../../test/server/members';

async function notificationsOf(member) {
    return (await member.get('/notifications')).body.items;
}

test('the holder is told what they now share', async () => {
    const {helena, otto, grant} = newFamily();

    await grant(otto, ['statement', 'harvest_loads']);

    expect(await notificationsOf(helena)).toMatchObject([
        {
            title: 'Otto K. has access to your account',
            body: 'You now share harvest loads and statement.',
            link: 'access',
        },
    ]);
});

test('the person given access is told in their own language', async () => {
    const {cooperative, grant} = newFamily();
    const marta = addMember(cooperative, {language: 'pt'});

    await grant(marta, ['statement', 'fund_request']);

    expect(await notificationsOf(marta)).toMatchObject([
        {body: 'Helena Kruger agora compartilha extrato e solicitações de recursos com você.', link: 'access'},
    ]);
});

test('both are told of a revocation', async () => {
    const {cooperative, helena, otto, grant} = newFamily();
    addGrant(cooperative, helena, otto, ['statement']);

    await grant(otto, []);

    expect(await notificationsOf(helena)).toMatchObject([{title: 'Access revoked'}]);
    expect(await notificationsOf(otto)).toMatchObject([{title: 'Access ended'}]);
});

test('sending the same terms again notifies nobody', async () => {
    const {cooperative, helena, otto, grant} = newFamily();
    addGrant(cooperative, helena, otto, ['statement']);

    await grant(otto, ['statement']).expect(204);

    expect(await notificationsOf(otto)).toEqual([]);
});

test('someone who never had access is not told that it ended', async () => {
    const {otto, grant} = newFamily();

    await grant(otto, []).expect(204);

    expect(await notificationsOf(otto)).toEqual([]);
});
