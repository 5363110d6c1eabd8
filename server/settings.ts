import {IANAZone} from 'luxon';
import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;
const MAX_NAME_LENGTH = 200;
const MAX_PORT = 65_535;
const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

type Environment = Record<string, string | undefined>;

/** There is no way to trust everyone (`true`, or a /0 subnet), because a client could then forge its address. */
const proxySchema = z
    .union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
    .refine(proxy => !proxy.endsWith('/0'));

const trustProxySchema = z
    .string()
    .transform(text => (/^\d+$/.test(text) ? Number(text) : text.split(',').map(proxy => proxy.trim())))
    .refine(
        trusted => typeof trusted === 'number' || trusted.every(proxy => proxySchema.safeParse(proxy).success),
        'must be the number of proxies, or their addresses or subnets, such as 1, loopback or 10.0.0.0/8,10.1.0.7',
    );

const settingsSchema = z.object({
    DATABASE_PATH: z.string('is required'),
    SERVER_SECRET: z.string('is required').min(MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number(`must be a whole number from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
    TIME_ZONE: z
        .string()
        .refine(zone => IANAZone.isValidZone(zone), 'must be a time zone such as America/Sao_Paulo')
        .default('America/Sao_Paulo'),
    COOPERATIVE_NAME: z.string().trim().max(MAX_NAME_LENGTH, `takes up to ${MAX_NAME_LENGTH} characters`).optional(),
    TRUST_PROXY: trustProxySchema.default(0),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    SIGN_IN_RATE_LIMIT: z.coerce.number('must be a whole number above 0').int().min(1).default(60),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Environment): Settings {
    return read(settingsSchema, environment);
}

/** For the commands that have no use for the server's secret. */
export function readDatabasePath(environment: Environment): string {
    return read(settingsSchema.pick({DATABASE_PATH: true}), environment).DATABASE_PATH;
}

function read<Result>(schema: z.ZodType<Result>, environment: Environment): Result {
    // A line such as `PORT=` in an environment file means that it is not set.
    const filled = Object.entries(environment).filter(([, value]) => value?.trim());
    const result = schema.safeParse(Object.fromEntries(filled));
    if (!result.success) {
        throw new Error(result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}.`).join('\n'));
    }
    return result.data;
}
