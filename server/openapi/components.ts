import {z} from 'zod';
import type {ZodOpenApiComponentsObject} from 'zod-openapi';
import {errorReplySchema} from '../../domain/errors';
import {REFUSALS} from '../http/errors';
import {MAX_KEY_LENGTH} from '../http/idempotency';
import {RECORDS} from './records';

const failureSchema = errorReplySchema.extend({
    problems: z.array(z.object({line: z.int(), column: z.string().nullable(), message: z.string()})).optional(),
});

const FAILURE_LINES = [
    "`error` is a stable code. A 422 has `fields`, a code for each wrong field's path, or `problems` for a file.",
    'A 429 has a `Retry-After` header. A 500 is `serverError`.',
    '',
    '| Status | `error` | Meaning |',
    '| --- | --- | --- |',
    ...Object.entries(REFUSALS).map(([code, {status, message}]) => `| ${status} | \`${code}\` | ${message} |`),
];

const BEARER = {type: 'http', scheme: 'bearer'} as const;

export const COMPONENTS: ZodOpenApiComponentsObject = {
    securitySchemes: {
        accessToken: {...BEARER, bearerFormat: 'JWT', description: "A member's, from sign-in or `POST /auth/refresh`."},
        officeKey: {...BEARER, description: 'From `npm run staff-key -- add NAME`.'},
        counterKey: {...BEARER, description: 'From `npm run staff-key -- add NAME --role counter`.'},
    },
    parameters: {
        IdempotencyKey: {
            name: 'Idempotency-Key',
            in: 'header',
            required: true,
            description: 'For 24 hours, the same key and content get the first successful answer again.',
            schema: {type: 'string', minLength: 1, maxLength: MAX_KEY_LENGTH},
        },
    },
    responses: {
        Failure: {description: FAILURE_LINES.join('\n'), content: {'application/json': {schema: failureSchema}}},
    },
    schemas: RECORDS,
};
