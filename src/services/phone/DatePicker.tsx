import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import {toDate} from '../../../domain/dates';
import type {DatePickerProps} from '../services';

/** The hour furthest from both neighbouring days, so that a change of the clocks cannot reach either. */
const NOON = {hour: 12};

/** The native pickers work in the phone's time zone, so dates go in and come out in that zone, never in UTC. */
export function DatePicker({
    title,
    value,
    earliest,
    latest,
    confirmLabel,
    cancelLabel,
    onPick,
    onCancel,
}: DatePickerProps): ReactElement {
    return (
        <DateTimePickerModal
            isVisible
            mode="date"
            display={Platform.OS === 'ios' ? 'inline' : 'default'}
            accessibilityLabel={title}
            date={DateTime.fromISO(value).set(NOON).toJSDate()}
            minimumDate={earliest ? DateTime.fromISO(earliest).toJSDate() : undefined}
            maximumDate={latest ? DateTime.fromISO(latest).endOf('day').toJSDate() : undefined}
            confirmTextIOS={confirmLabel}
            cancelTextIOS={cancelLabel}
            positiveButton={{label: confirmLabel}}
            negativeButton={{label: cancelLabel}}
            onConfirm={picked => onPick(toDate(DateTime.fromJSDate(picked)))}
            onCancel={onCancel}
        />
    );
}
