import {render} from '@testing-library/react-native';
import {Settings} from 'luxon';
import NativePicker from 'react-native-modal-datetime-picker';
import {DatePicker} from './DatePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn());

function pickerIn(zone, props) {
    Settings.defaultZone = zone;
    render(<DatePicker value="2027-01-05" {...props} />);
    return NativePicker.mock.lastCall[0];
}

test.each(['America/Sao_Paulo', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'a phone in %s opens on the given day',
    timeZone => {
        const {date} = pickerIn(timeZone);

        expect(date.toLocaleDateString('en-CA', {timeZone})).toBe('2027-01-05');
    },
);

test('a day picked late in the evening is still that day', () => {
    const onPick = jest.fn();

    pickerIn('America/Sao_Paulo', {onPick}).onConfirm(new Date('2027-01-20T23:30:00-03:00'));

    expect(onPick).toHaveBeenCalledWith('2027-01-20');
});

test('the earliest and latest days can be picked whole', () => {
    const picker = pickerIn('America/Sao_Paulo', {earliest: '2027-01-05', latest: '2027-01-06'});

    expect(picker).toMatchObject({
        minimumDate: new Date('2027-01-05T00:00:00-03:00'),
        maximumDate: new Date('2027-01-06T23:59:59.999-03:00'),
    });
});
