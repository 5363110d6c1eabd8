import type {z} from 'zod';

/** An optional field of a request. Many JSON libraries write null for a field that was not set, so null is left out too. */
export function mayBeLeftOut<Value>(
    schema: z.ZodType<Value, Value>,
): z.ZodOptional<z.ZodType<Value | undefined, Value | null>> {
    return schema
        .nullable()
        .transform(value => value ?? undefined)
        .optional();
}
