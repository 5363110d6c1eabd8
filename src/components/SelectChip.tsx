import {type ReactElement, useState} from 'react';
import {Chip} from './Chip';
import {OptionSheet, type Selection} from './OptionSheet';

/** A list's filter: it shows the present choice, and opens the others. */
export function SelectChip<Value>(selection: Selection<Value>): ReactElement {
    const [isOpen, setOpen] = useState(false);
    const chosen = selection.options.find(option => option.value === selection.value);
    return (
        <>
            <Chip label={chosen?.label ?? selection.label} onPress={() => setOpen(true)} />
            {isOpen && <OptionSheet {...selection} onClose={() => setOpen(false)} />}
        </>
    );
}
