import {IANAZone} from 'luxon';
import {z} from 'zod';

const MIN_SECRET_LENGTH = 32;

const settingsSchema = z.object({
    DATABASE_PATH: z.string('is required').min(1, 'is required'),
    SERVER_SECRET: z.string('is required').min(MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`),
    HOST: z.string().min(1, 'must be an address to listen on').default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
    TIME_ZONE: z
        .string()
        .refine(zone => IANAZone.isValidZone(zone), 'must be a time zone such as America/Sao_Paulo')
        .default('America/Sao_Paulo'),
    TRUST_PROXY: z.coerce.number('must be the number of proxies in front of the server').int().min(0).default(0),
    LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
    SIGN_IN_RATE_LIMIT: z.coerce.number('must be a whole number above 0').int().min(1).default(60),
});
export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(environment: Record<string, string | undefined>): Settings {
    const result = settingsSchema.safeParse(environment);
    if (!result.success) {
        throw new Error(result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
    }
    return result.data;
}
