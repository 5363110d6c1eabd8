import {newCooperative} from '../../../test/server/cooperative';
import {importFile} from '../../../test/server/imports';
import {addMember} from '../../../test/server/members';

function farmer(cooperative = newCooperative()) {
    const member = addMember(cooperative);
    const line = {
        registration: member.registration,
        reference: 'F-1',
        name: 'Fazenda Pinheiral',
        municipality: 'Guarapuava',
        area_ha: '312,5',
    };
    return {
        importFarm: (cells = {}) => importFile(cooperative, 'farms', [{...line, ...cells}]),
        farms: async () => (await member.get('/me')).body.farms,
    };
}

test('an imported farm shows in the profile', async () => {
    const {importFarm, farms} = farmer();

    await importFarm();

    expect(await farms()).toEqual([
        {id: expect.any(String), name: 'Fazenda Pinheiral', municipality: 'Guarapuava', areaHa: 312.5},
    ]);
});

test('an area keeps its square metres', async () => {
    const {importFarm, farms} = farmer();

    await importFarm({area_ha: '1.204,3517'});

    expect(await farms()).toMatchObject([{areaHa: 1204.3517}]);
});

test('the same file again changes nothing', async () => {
    const {importFarm} = farmer();
    await importFarm();

    expect((await importFarm()).body).toEqual({rows: 1, changed: 0});
});

test('a renamed farm keeps its id', async () => {
    const {importFarm, farms} = farmer();
    await importFarm();
    const [{id}] = await farms();

    await importFarm({name: 'Fazenda Nova'});

    expect(await farms()).toMatchObject([{id, name: 'Fazenda Nova'}]);
});

test('a farm sent with an area of 0 leaves the profile', async () => {
    const {importFarm, farms} = farmer();
    await importFarm().expect(200);

    await importFarm({area_ha: '0'});

    expect(await farms()).toEqual([]);
});

test('two members can use the same reference', async () => {
    const cooperative = newCooperative();
    const first = farmer(cooperative);
    await first.importFarm();

    await farmer(cooperative).importFarm({name: 'Sítio Boa Vista'}).expect(200);

    expect(await first.farms()).toMatchObject([{name: 'Fazenda Pinheiral'}]);
});

test.each(['-5', '1.200', '10000001'])('an area of %s is refused', async area => {
    const reply = await farmer().importFarm({area_ha: area});

    expect(reply.body.problems).toMatchObject([{line: 2, column: 'area_ha'}]);
});
