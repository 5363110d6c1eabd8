import {act} from '@testing-library/react-native';
import {ON_FILE, readyToAsk} from '../server/requests';
import {newPhone} from './phone';
import {choose, openFunction, tap, type, visible} from './user';

/** A phone whose member has contacts on file, one farm, and a purpose to ask funds for. */
export async function phoneReadyToAsk(options = {}) {
    const phone = await newPhone({member: ON_FILE, ...options});
    return {...phone, member: readyToAsk(phone.cooperative, phone.member)};
}

export async function openFundForm() {
    await openFunction('Financial', 'Fund request');
    await tap('Request funds');
}

/** Fills in the open form, and asks for its summary. */
export async function reviewFundRequest({amount = '250000', desiredDate = '2027-01-20'} = {}) {
    await type('Amount', amount);
    await tap(/^Purpose/);
    await choose('Crop costs');
    await tap(/^Desired date/);
    await act(async () => visible().getByTestId('date-picker').props.onPick(desiredDate));
    await tap('Review');
}

export async function openUpdateForm() {
    await openFunction('My Area', 'Registration update');
    await tap('Edit my details');
}
