import {z} from 'zod';
import {instantSchema} from '../../domain/dates';

/** The path of a record that staff keep under a code of their own choosing. */
export const codeParamsSchema = z.object({code: z.string().regex(/^[\w.-]{1,64}$/)});

/** A year outside this century is a slip of the keyboard. */
export const plausibleInstantSchema = instantSchema.refine(instant => instant.startsWith('20'), 'outOfRange');

export function filledText(maxLength: number): z.ZodString {
    return z.string().trim().min(1).max(maxLength);
}

/** Null when it is left out or blank. */
export function optionalText(maxLength: number): z.ZodType<string | null> {
    return z
        .string()
        .trim()
        .max(maxLength)
        .nullish()
        .transform(text => text || null);
}
