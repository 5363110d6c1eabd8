import {type ReactElement, useState} from 'react';
import {OptionSheet, type Selection} from '../OptionSheet';
import type {FieldWording} from './FieldFrame';
import {PickerField} from './PickerField';

export function SelectField<Value>({hint, problem, ...selection}: Selection<Value> & FieldWording): ReactElement {
    const [isOpen, setOpen] = useState(false);
    const chosen = selection.options.find(option => option.value === selection.value);
    return (
        <>
            <PickerField
                label={selection.label}
                hint={hint}
                problem={problem}
                valueText={chosen?.label}
                icon="chevron-down"
                onPress={() => setOpen(true)}
            />
            {isOpen && <OptionSheet {...selection} onClose={() => setOpen(false)} />}
        </>
    );
}
