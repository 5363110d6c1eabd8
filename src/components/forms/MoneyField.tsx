import type {ReactElement} from 'react';
import {centsAfterEdit} from '../../../domain/money';
import {useFormats} from '../../hooks/useFormats';
import {TextField, type TextFieldProps} from './TextField';

interface MoneyFieldProps extends Pick<TextFieldProps, 'ref' | 'label' | 'hint' | 'problem' | 'onBlur'> {
    /** In cents. The field is empty at 0. */
    value: number;
    onChange(cents: number): void;
}

export function MoneyField({value, onChange, ...field}: MoneyFieldProps): ReactElement {
    const formats = useFormats();
    const shown = value === 0 ? '' : formats.money(value);
    return (
        <TextField
            {...field}
            value={shown}
            onChangeText={edited => onChange(centsAfterEdit(shown, edited))}
            placeholder={formats.money(0)}
            inputMode="numeric"
            autoComplete="off"
        />
    );
}
