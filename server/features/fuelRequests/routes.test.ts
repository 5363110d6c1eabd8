import {addFarm} from '../../../test/server/farms';
import {addMember} from '../../../test/server/members';
import {cooperativeWithAsker, moveThrough} from '../../../test/server/requests';

test('a new request is submitted, with what was asked and the name of the farm', async () => {
    const {member} = cooperativeWithAsker();
    const terms = {fuelType: 'gasoline', litres: 200, mode: 'pickup', farmId: member.farm.id};

    const reply = await member.askForFuel(terms).expect(201);

    expect(reply.body).toMatchObject({...terms, status: 'submitted', farmName: member.farm.name});
});

test("fuel cannot be asked for another member's farm", async () => {
    const {cooperative, member} = cooperativeWithAsker();
    const neighboursFarm = addFarm(cooperative, addMember(cooperative));

    const reply = await member.askForFuel({farmId: neighboursFarm.id});

    expect(reply.body.fields).toEqual({farmId: 'unknownFarm'});
});

test.each([
    ['litres', 0, 'notPositive'],
    ['litres', 20.5, 'notWhole'],
    ['litres', 100_001, 'tooLarge'],
    ['fuelType', 'ethanol', 'invalid'],
    ['mode', undefined, 'required'],
])('%s %s is refused as %s', async (field, value, problem) => {
    const reply = await cooperativeWithAsker().member.askForFuel({[field]: value});

    expect(reply.body.fields).toEqual({[field]: problem});
});

test.each([
    [[], 'cancelled', 200],
    [['scheduled'], 'cancelled', 200],
    [[], 'delivered', 409],
    [['scheduled', 'delivered'], 'cancelled', 409],
    [['cancelled'], 'scheduled', 409],
])('after the moves %j, one to %s answers %d', async (earlier, status, answer) => {
    const {cooperative, member} = cooperativeWithAsker();
    const {id} = (await member.askForFuel()).body;
    await moveThrough(cooperative, `/fuel-requests/${id}`, earlier);

    const reply = await cooperative.office.patch(`/admin/fuel-requests/${id}`, {status});

    expect(reply.status).toBe(answer);
});

test.each([
    ['delivery', 'Fuel delivered'],
    ['pickup', 'Fuel collected'],
])('the end of a %s is announced as "%s"', async (mode, title) => {
    const {cooperative, member} = cooperativeWithAsker();
    const {id} = (await member.askForFuel({mode})).body;

    await moveThrough(cooperative, `/fuel-requests/${id}`, ['scheduled', 'delivered']);

    const [latest] = await member.list('/notifications');
    expect(latest).toMatchObject({title, body: 'Diesel S10, 2,000 L, for Fazenda Pinheiral.'});
});
