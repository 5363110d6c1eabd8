import express from 'express';
import {pino} from 'pino';
import {z} from 'zod';
import {clientOf} from '../../../test/server/client';
import {newCooperative} from '../../../test/server/cooperative';
import {importFile} from '../../../test/server/imports';
import {answerErrors, Refusal} from '../../http/errors';
import {mountRoutes} from '../../http/mountRoutes';
import {staffKeys} from '../staff/staffKeys';
import {importQuerySchema, importRoute} from './importRoute';
import {RowProblem} from './problems';

/** A server with one kind of file: crops, which refuses at write time any name that starts with "weed". */
function cropsImport(overrides = {}) {
    const context = newCooperative();
    context.db.exec('CREATE TABLE imported_crops (name TEXT PRIMARY KEY)');
    const route = importRoute(context, {
        kind: 'crops',
        summary: 'Import crops',
        query: importQuerySchema,
        row: cell => z.object({name: cell.text(10)}),
        key: ['name'],
        write(row) {
            if (row.name.startsWith('weed')) {
                throw new RowProblem('name', 'This is no crop.');
            }
            return context.db.prepare('INSERT OR IGNORE INTO imported_crops VALUES (:name)').run(row).changes > 0;
        },
        ...overrides,
    });
    const app = express();
    mountRoutes(app, context, [route]);
    app.use(answerErrors(pino({level: 'silent'})));
    const key = staffKeys(context).add({name: 'erp', role: 'office'});
    const office = clientOf(app, () => key);

    return {
        send: (names, query?) => importFile({office}, 'crops', ['name', ...names].join('\n'), query),
        audited: () => context.db.prepare('SELECT path FROM audit_entries').pluck().all(),
        stored: () => context.db.prepare('SELECT name FROM imported_crops ORDER BY name').pluck().all(),
    };
}

test('the reply counts the rows, and those that changed something', async () => {
    const crops = cropsImport();
    await crops.send(['soy']);

    const reply = await crops.send(['soy', 'corn']);

    expect(reply.body).toEqual({rows: 2, changed: 1});
});

test('one unreadable row keeps the whole file out', async () => {
    const crops = cropsImport();

    const reply = await crops.send(['soy', 'a name that is too long']);

    expect(reply.status).toBe(422);
    expect(crops.stored()).toEqual([]);
});

test('a row refused while writing is a problem with its line and column', async () => {
    const reply = await cropsImport().send(['soy', '', 'weed']);

    expect(reply.body.problems).toEqual([{line: 4, column: 'name', message: 'This is no crop.'}]);
});

test('a row refused while writing undoes the others', async () => {
    const crops = cropsImport();

    await crops.send(['soy', 'weed', 'corn']);

    expect(crops.stored()).toEqual([]);
});

test('only the first 100 rows refused while writing come back', async () => {
    const reply = await cropsImport().send(Array.from({length: 150}, (_, index) => `weed ${index}`));

    expect(reply.body.problems).toHaveLength(100);
});

test('a dry run changes nothing', async () => {
    const crops = cropsImport();

    await crops.send(['soy'], {dryRun: true}).expect(200);

    expect(crops.stored()).toEqual([]);
});

test('only a real import leaves an audit entry', async () => {
    const crops = cropsImport();

    await crops.send(['soy'], {dryRun: true}).expect(200);
    await crops.send(['soy'], {dryRun: false}).expect(200);

    expect(crops.audited()).toEqual(['/admin/imports/crops?dryRun=false']);
});

test.each([
    ['good', ['soy', 'corn']],
    ['refused', ['corn', 'weed']],
])('a dry run of a %s file answers as the real import does', async (_, names) => {
    const crops = cropsImport();
    await crops.send(['soy']);

    const dryRun = await crops.send(names, {dryRun: true});
    const real = await crops.send(names);

    expect([dryRun.status, dryRun.body]).toEqual([real.status, real.body]);
});

test.each([{dry_run: true}, {dryrun: true}, {dryRun: ''}])(
    '%j is refused, not taken for a real import',
    async query => {
        const crops = cropsImport();

        const reply = await crops.send(['soy'], query);

        expect(reply.status).toBe(422);
        expect(crops.stored()).toEqual([]);
    },
);

test('the decimal mark of the request reaches the cells', async () => {
    const write = jest.fn(() => true);
    const crops = cropsImport({row: cell => z.object({name: cell.whole()}), write});

    await crops.send(['1.000'], {decimal: 'comma'});

    expect(write).toHaveBeenCalledWith({name: 1000}, expect.anything());
});

test("the step before the rows gets the kind's own parameters", async () => {
    const before = jest.fn();
    const crops = cropsImport({query: importQuerySchema.extend({season: z.string()}), before});

    await crops.send(['soy'], {season: 'summer'});

    expect(before).toHaveBeenCalledWith({dryRun: false, exactCodes: false, season: 'summer'}, [{name: 'soy'}]);
});

test('the step after the rows gets only those that changed something', async () => {
    const after = jest.fn();
    const crops = cropsImport({after});
    await crops.send(['soy']);

    await crops.send(['soy', 'corn']);

    expect(after).toHaveBeenLastCalledWith([{name: 'corn'}], expect.anything());
});

test('a refusal after the rows undoes them', async () => {
    const crops = cropsImport({
        after() {
            throw new Refusal('staleFile');
        },
    });

    await crops.send(['soy']).expect(409);

    expect(crops.stored()).toEqual([]);
});

test('a counter key cannot send files', async () => {
    const reply = await newCooperative().counter.post('/admin/imports/members');

    expect(reply.body.error).toBe('noAccess');
});
