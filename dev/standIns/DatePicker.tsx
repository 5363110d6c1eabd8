import {type ReactElement, useState} from 'react';
import {createPortal} from 'react-dom';
import type {DatePickerProps} from '../../src/services/services';
import {Sheet} from './Sheet';

export function DatePicker(props: DatePickerProps): ReactElement {
    const [date, setDate] = useState(props.value);
    const close = (answer: string): void => (answer === 'pick' ? props.onPick(date) : props.onCancel());
    const buttons = (
        <>
            <button className="tinted-button" type="button" onClick={() => props.onCancel()}>
                {props.cancelLabel}
            </button>
            <button className="tinted-button" value="pick">
                {props.confirmLabel}
            </button>
        </>
    );

    return createPortal(
        <Sheet role="dialog" title={props.title} buttons={buttons} onClose={close}>
            <input
                type="date"
                required
                aria-label={props.title}
                value={date}
                min={props.earliest}
                max={props.latest}
                onChange={event => setDate(event.target.value)}
            />
        </Sheet>,
        document.body,
    );
}
