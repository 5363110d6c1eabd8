import {cooperativeWithAsker} from '../../../test/server/requests';

test('members get the purposes in the order in which staff added them', async () => {
    const {cooperative, member} = cooperativeWithAsker();

    await cooperative.office.put('/admin/fund-purposes/barn', {label: 'Buildings'}).expect(200);

    expect(await member.list('/fund-purposes')).toEqual([
        {code: 'crop', label: 'Crop costs'},
        {code: 'barn', label: 'Buildings'},
    ]);
});

test('staff can reword a purpose', async () => {
    const {cooperative} = cooperativeWithAsker();

    await cooperative.office.put('/admin/fund-purposes/crop', {label: 'Planting'});

    expect((await cooperative.office.get('/admin/fund-purposes')).body.items).toEqual([
        {code: 'crop', label: 'Planting'},
    ]);
});

test('a purpose needs a label', async () => {
    const {cooperative} = cooperativeWithAsker();

    const reply = await cooperative.office.put('/admin/fund-purposes/barn', {label: ' '});

    expect(reply.body.fields).toEqual({label: 'required'});
});

test('a removed purpose can no longer be asked for', async () => {
    const {cooperative, member} = cooperativeWithAsker();
    await cooperative.office.delete('/admin/fund-purposes/crop').expect(204);

    const reply = await member.askForFunds({purpose: 'crop'});

    expect(reply.body.fields).toEqual({purpose: 'unknownPurpose'});
});

test('a request keeps a purpose that is removed afterwards', async () => {
    const {cooperative, member} = cooperativeWithAsker();
    await member.askForFunds({purpose: 'crop'});

    await cooperative.office.delete('/admin/fund-purposes/crop').expect(204);

    expect(await member.list('/fund-requests')).toMatchObject([{purpose: 'crop', purposeLabel: 'Crop costs'}]);
});
