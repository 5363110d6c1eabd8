import {type Control, type FieldPath, type FieldPathValue, type FieldValues, useController} from 'react-hook-form';
import {type ProblemTexts, useProblemText} from './useProblemText';

interface FieldProps<Value> {
    value: Value;
    problem: string | undefined;
    onChange(value: Value): void;
}

/** Ties an amount, a date or a choice to a `useSchemaForm`, as `FormField` does for text. */
export function useField<Typed extends FieldValues, Checked, Name extends FieldPath<Typed>>(
    control: Control<Typed, unknown, Checked>,
    name: Name,
    problemTexts?: ProblemTexts,
): FieldProps<FieldPathValue<Typed, Name>> {
    const {field, fieldState} = useController({control, name});
    return {value: field.value, onChange: field.onChange, problem: useProblemText(fieldState.error, problemTexts)};
}
