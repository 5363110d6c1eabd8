import {newCooperative} from '../../../test/server/cooperative';
import {addFarm} from '../../../test/server/farms';
import {addMember} from '../../../test/server/members';

test('the profile has the member’s identifiers, contacts and farms', async () => {
    const cooperative = newCooperative();
    const member = addMember(cooperative, {registration: '10482', taxId: '12341048226', phone: '(42) 95550-0482'});
    const farm = addFarm(cooperative, member);

    const reply = await member.get('/me');

    expect(reply.body).toEqual({
        id: member.id,
        registration: '10482',
        taxIdType: 'individual',
        taxId: '12341048226',
        name: 'Helena Kruger',
        email: null,
        phone: '(42) 95550-0482',
        address: null,
        farms: [farm],
    });
});

test('the largest farm comes first', async () => {
    const cooperative = newCooperative();
    const member = addMember(cooperative);
    addFarm(cooperative, member, {areaHa: 86});
    addFarm(cooperative, member, {areaHa: 312.5});

    const reply = await member.get('/me');

    expect(reply.body.farms).toMatchObject([{areaHa: 312.5}, {areaHa: 86}]);
});
