import {DateTime} from 'luxon';
import {type ReactElement, useState} from 'react';
import {toDate} from '../../../domain/dates';
import {useFormats} from '../../hooks/useFormats';
import {useServices} from '../../hooks/useServices';
import {useTexts} from '../../hooks/useTexts';
import type {FieldWording} from './FieldFrame';
import {PickerField} from './PickerField';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps extends FieldWording {
    value: string | undefined;
    earliest?: string;
    latest?: string;
    onChange(date: string): void;
}

export function DateField({value, earliest, latest, onChange, ...wording}: DateFieldProps): ReactElement {
    const {DatePicker, clock} = useServices();
    const texts = useTexts().common;
    const formats = useFormats();
    const [isOpen, setOpen] = useState(false);

    function pick(date: string): void {
        setOpen(false);
        onChange(date);
    }

    return (
        <>
            <PickerField
                {...wording}
                valueText={value && formats.date(DateTime.fromISO(value))}
                icon="calendar-outline"
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <DatePicker
                    title={wording.label}
                    value={value ?? toDate(DateTime.fromMillis(clock()))}
                    earliest={earliest}
                    latest={latest}
                    confirmLabel={texts.done}
                    cancelLabel={texts.cancel}
                    onPick={pick}
                    onCancel={() => setOpen(false)}
                />
            )}
        </>
    );
}
