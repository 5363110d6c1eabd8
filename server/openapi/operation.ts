import {z} from 'zod';
import type {ZodOpenApiOperationObject, ZodOpenApiRequestBodyObject, ZodOpenApiResponsesObject} from 'zod-openapi';
import {capitalized} from '../../domain/formats';
import type {FileColumn, Route} from '../http/route';

export const TAGS = {
    Public: 'What needs no token.',
    'Sign-in': 'How a member gets, renews and gives up tokens.',
    Members: "What the app asks for. The member is always the token's own.",
    Staff: "The cooperative's office and counter. Every change is recorded with the key's name.",
    Imports: 'Files from the ERP. Each is all or nothing, has a dry run, and is safe to repeat.',
};

const SECURITY: Record<Route['kind'], ZodOpenApiOperationObject['security']> = {
    public: [],
    member: [{accessToken: []}],
    idempotent: [{accessToken: []}],
    staff: [{officeKey: []}],
};

export function operationOf(route: Route): ZodOpenApiOperationObject {
    return {
        operationId: route.method + route.path.replaceAll(':', 'by-').split(/\W/).map(capitalized).join(''),
        summary: route.summary,
        tags: [tagOf(route)],
        security: 'openToCounter' in route ? [{officeKey: []}, {counterKey: []}] : SECURITY[route.kind],
        parameters: route.kind === 'idempotent' ? [{$ref: '#/components/parameters/IdempotencyKey'}] : undefined,
        requestParams: {path: parametersOf(route.params), query: parametersOf(route.query)},
        requestBody: requestBodyOf(route),
        responses: {...successOf(route), default: {$ref: '#/components/responses/Failure'}},
    };
}

function tagOf({path, kind, columns}: Route): keyof typeof TAGS {
    if (path.startsWith('/auth/')) {
        return 'Sign-in';
    }
    if (kind === 'staff') {
        return columns ? 'Imports' : 'Staff';
    }
    return kind === 'public' ? 'Public' : 'Members';
}

function parametersOf(schema: z.ZodType = z.object()): z.ZodObject {
    if (schema instanceof z.ZodObject) {
        return schema;
    }
    throw new Error("A route's params and query must each be a z.object, so that their fields can be listed.");
}

function requestBodyOf({body, columns}: Route): ZodOpenApiRequestBodyObject | undefined {
    if (columns) {
        return csvBody(columns());
    }
    // A request without a body is read as `{}`.
    return body && {required: !body.safeParse({}).success, content: {'application/json': {schema: body}}};
}

function csvBody(columns: FileColumn[]): ZodOpenApiRequestBodyObject {
    const described = columns.map(({name, cell, identifiesRow}) => {
        const notes = [identifiesRow && 'key', cell.safeParse(undefined).success && 'optional'].filter(Boolean);
        return notes.length > 0 ? `\`${name}\` (${notes.join(', ')})` : `\`${name}\``;
    });
    return {
        required: true,
        description: `Columns: ${described.join(', ')}. The keys together identify a row.`,
        content: {'text/csv': {schema: {type: 'string'}, example: `${columns.map(({name}) => name).join(';')}\n`}},
    };
}

function successOf({reply, creates}: Route): ZodOpenApiResponsesObject {
    if (!reply) {
        return {204: {description: 'Done'}};
    }
    // `z.instanceof(FileReply)` is the only custom schema among the replies.
    if (reply instanceof z.ZodCustom) {
        return {200: {description: 'A file to download', content: {'application/pdf': {}}}};
    }
    const content = {'application/json': {schema: reply}};
    return creates ? {201: {description: 'Created', content}} : {200: {description: 'OK', content}};
}
