import committed from '../../docs/openapi.json';
import {newCooperative} from '../../test/server/cooperative';
import {openApiDocument} from './document';

const {paths} = committed;

const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({...operation, name: `${method} ${path}`})),
);

test('docs/openapi.json is what `npm run openapi` would write now', () => {
    expect(committed).toEqual(JSON.parse(JSON.stringify(openApiDocument())));
});

test('it has every route that Express serves, and no other', () => {
    const routes = newCooperative().app.router.stack.flatMap(layer => layer.route ?? []);

    const served = routes.flatMap(({methods, path}) => Object.keys(methods).map(method => `${method} ${path}`));

    expect(operations.map(({name}) => name.replace(/\{(\w+)\}/g, ':$1')).sort()).toEqual(served.sort());
});

test('every parameter in a path is described', () => {
    const undescribed = operations.filter(({name, parameters = []}) =>
        [...name.matchAll(/\{(\w+)\}/g)].some(
            ([, wanted]) => !parameters.some(parameter => parameter.in === 'path' && parameter.name === wanted),
        ),
    );

    expect(undescribed).toEqual([]);
});

test('no two operations have the same id', () => {
    expect(new Set(operations.map(({operationId}) => operationId)).size).toBe(operations.length);
});

test.each([
    ['/support-channels', []],
    ['/balances', [{accessToken: []}]],
    ['/admin/audit', [{officeKey: []}]],
    ['/admin/seed-pickups', [{officeKey: []}, {counterKey: []}]],
])('GET %s says who may call it', (path, security) => {
    expect(paths[path].get.security).toEqual(security);
});

test('a request that creates something asks for an Idempotency-Key', () => {
    expect(paths['/seed-pickups'].post.parameters).toEqual([{$ref: '#/components/parameters/IdempotencyKey'}]);
});

test('an import names its columns, its keys and what may be left out', () => {
    const {description} = paths['/admin/imports/members'].post.requestBody;

    expect(description).toContain('`registration` (key), `tax_id_type`, `tax_id`, `name`, `email` (optional)');
});

test('the surplus report is the one reply that is a PDF', () => {
    const downloads = operations.filter(({responses}) => responses[200]?.content['application/pdf']);

    expect(downloads.map(({name}) => name)).toEqual(['get /surplus/{year}.pdf']);
});
