import {pino} from 'pino';
import {newSession} from '../../../test/server/accounts';
import {newCooperative} from '../../../test/server/cooperative';
import {addMember} from '../../../test/server/members';
import {addUnit} from '../../../test/server/seeds';
import {kilometresBetween} from './distance';

const FARM = {latitude: -25.4521, longitude: -51.4937};

test('Curitiba is 339 km from São Paulo', () => {
    const distance = kilometresBetween({latitude: -25.43, longitude: -49.27}, {latitude: -23.55, longitude: -46.63});

    expect(Math.round(distance)).toBe(339);
});

test('reception units come nearest first, with their distance', async () => {
    const cooperative = newCooperative();
    addUnit(cooperative, {...FARM, code: 'FAR', latitude: FARM.latitude - 1});
    addUnit(cooperative, {...FARM, code: 'NEAR', latitude: FARM.latitude + 0.1});

    const reply = await addMember(cooperative).post('/units/nearest', FARM);

    expect(reply.body.items).toMatchObject([
        {code: 'NEAR', distanceKm: 11},
        {code: 'FAR', distanceKm: 111},
    ]);
});

test('a unit that takes no grain is not suggested, however near', async () => {
    const cooperative = newCooperative();
    addUnit(cooperative, {...FARM, receivesGrain: false});

    const reply = await addMember(cooperative).post('/units/nearest', FARM);

    expect(reply.body.items).toEqual([]);
});

test('a position that is not on Earth is refused', async () => {
    const reply = await addMember(newCooperative()).post('/units/nearest', {...FARM, latitude: 91});

    expect(reply.body.fields).toHaveProperty('latitude');
});

test('asking for the nearest unit stores nothing', async () => {
    const {cooperative, session} = await newSession();
    const before = cooperative.db.serialize();

    await session.post('/units/nearest', FARM).expect(200);

    expect(cooperative.db.serialize().equals(before)).toBe(true);
});

test('the position does not reach the log', async () => {
    const lines = [];
    const cooperative = newCooperative({log: pino({level: 'trace'}, {write: line => lines.push(line)})});

    await addMember(cooperative).post('/units/nearest', FARM);

    expect(lines.join()).toContain('/units/nearest');
    expect(lines.join()).not.toMatch(/25\.4521|51\.4937/);
});
