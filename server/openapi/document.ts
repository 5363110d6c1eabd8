import {z} from 'zod';
import {createDocument, type CreateDocumentOptions, type ZodOpenApiPathsObject} from 'zod-openapi';
import {openDatabase} from '../database/openDatabase';
import type {Route} from '../http/route';
import {version} from '../package.json';
import {allRoutes} from '../routes';
import {randomToken} from '../secrets';
import {readSettings} from '../settings';
import {COMPONENTS} from './components';
import {operationOf, TAGS} from './operation';

const CONVENTIONS = [
    'Dates are `YYYY-MM-DD`, instants ISO 8601 with `Z` or an offset, and money whole cents.',
    'A list is `{items}`. One that grows comes in pages: send its `nextCursor` back as `cursor`, until it is null.',
    'A later release may add fields to any reply.',
];

export function openApiDocument(): ReturnType<typeof createDocument> {
    return createDocument(
        {
            openapi: '3.1.0',
            info: {title: 'Tulha', version, description: CONVENTIONS.join(' ')},
            tags: Object.entries(TAGS).map(([name, description]) => ({name, description})),
            paths: pathsOf(routesOfEmptyServer()),
            components: COMPONENTS,
        },
        {override: tidySchema},
    );
}

/** Routes prepare their statements as they are built, so even listing them takes a database. */
function routesOfEmptyServer(): Route[] {
    const settings = readSettings({DATABASE_PATH: ':memory:', SERVER_SECRET: randomToken()});
    return allRoutes({db: openDatabase(settings.DATABASE_PATH), clock: Date.now, settings});
}

/** Sorted, so that the file stays the same when features change places. */
function pathsOf(routes: Route[]): ZodOpenApiPathsObject {
    const sortKey = ({path, method}: Route): string => `${path} ${method}`;
    const paths: ZodOpenApiPathsObject = {};
    for (const route of routes.toSorted((first, second) => sortKey(first).localeCompare(sortKey(second), 'en'))) {
        const path = route.path.replace(/:(\w+)/g, '{$1}');
        paths[path] = {...paths[path], [route.method]: operationOf(route)};
    }
    return paths;
}

/** Mends what zod writes by itself and would mislead or distract a reader. */
const tidySchema: CreateDocumentOptions['override'] = ({jsonSchema, zodSchema, io}) => {
    // `z.stringbool()` reads a query's `true` or `false`.
    if (zodSchema instanceof z.ZodPipe && zodSchema.out instanceof z.ZodBoolean) {
        jsonSchema.type = 'boolean';
    }
    if (io === 'output' && jsonSchema.additionalProperties === false) {
        delete jsonSchema.additionalProperties;
    }
    if (jsonSchema.format) {
        delete jsonSchema.pattern;
    }
    for (const keyword of ['minimum', 'maximum', 'default'] as const) {
        if (Math.abs(Number(jsonSchema[keyword])) === Number.MAX_SAFE_INTEGER) {
            delete jsonSchema[keyword];
        }
    }
};
