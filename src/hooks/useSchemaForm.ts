import {zodResolver} from '@hookform/resolvers/zod';
import {type DefaultValues, type FieldPath, type FieldValues, useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import {defaultFieldCode, failureOf} from '../../domain/errors';

/** A form checked by the same schema that the server enforces. */
export function useSchemaForm<Typed extends FieldValues, Checked extends FieldValues>(
    schema: z.ZodType<Checked, Typed>,
    defaultValues: DefaultValues<Typed>,
): UseFormReturn<Typed, unknown, Checked> {
    return useForm({resolver: zodResolver(schema, {error: defaultFieldCode}), defaultValues, mode: 'onTouched'});
}

/** Puts what the server found wrong beside the form's fields. */
export function showFieldProblems<Typed extends FieldValues>(
    form: Pick<UseFormReturn<Typed>, 'setError'>,
    error: unknown,
    names: FieldPath<Typed>[],
): void {
    const {fields, message} = failureOf(error);
    for (const name of names) {
        const code = fields?.[name];
        if (code) {
            form.setError(name, {type: code, message}, {shouldFocus: true});
        }
    }
}
