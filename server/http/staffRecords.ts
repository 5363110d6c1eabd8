import {z} from 'zod';

/** The path of a record that staff keep under a code of their own choosing. */
export const codeParamsSchema = z.object({code: z.string().regex(/^[\w.-]{1,64}$/)});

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
