import type {ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {type ProblemTexts, useProblemText} from '../../hooks/useProblemText';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Typed extends FieldValues, Checked> extends Omit<TextFieldProps, 'problem'> {
    control: Control<Typed, unknown, Checked>;
    name: FieldPath<Typed>;
    /** Wording for the codes that are particular to this field. */
    problemTexts?: ProblemTexts;
}

/** A text field that belongs to a `useSchemaForm`. */
export function FormField<Typed extends FieldValues, Checked>({
    control,
    name,
    problemTexts,
    ...props
}: FormFieldProps<Typed, Checked>): ReactElement {
    const {field, fieldState} = useController({control, name});
    const problem = useProblemText(fieldState.error, problemTexts);
    return (
        <TextField
            ref={field.ref}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            problem={problem}
            {...props}
        />
    );
}
