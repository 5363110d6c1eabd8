import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {Button, RefreshControl} from 'react-native';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {nextCodeOf} from '../server/accounts';
import {settle} from './settle';

/** Queries within the screen on top. Covered screens stay mounted, so `screen` would find theirs too. */
export function visible() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Taps the control with that name or text, and by default waits for whatever it asked of the server. */
export async function tap(name, {role = 'button', index = 0, times = 1, settled = true} = {}) {
    const controls = await waitFor(() => visible().getAllByRole(role, {name, disabled: false}));
    await act(async () => {
        for (let press = 0; press < times; press++) {
            fireEvent.press(controls[index]);
        }
    });
    if (settled) {
        await settle();
    }
}

export function choose(name) {
    return tap(name, {role: 'radio'});
}

export async function type(label, text) {
    await act(async () => fireEvent.changeText(visible().getByLabelText(label), text));
}

/** The tab bar comes last on the screen. */
export async function openTab(name) {
    await act(async () => fireEvent.press(visible().getAllByText(name).at(-1)));
    await settle();
}

/** Opens a function from its tab's menu. */
export async function openFunction(tab, title) {
    await openTab(tab);
    await tap(title);
}

/** The navigation library's mock draws its back button with no title. */
export async function goBack() {
    const back = visible()
        .UNSAFE_getAllByType(Button)
        .find(button => button.props.title === '');
    await act(async () => back.props.onPress());
    await settle();
}

export async function pullToRefresh() {
    await act(async () => {
        visible().UNSAFE_getByType(RefreshControl).props.onRefresh();
    });
    await settle();
}

export async function enterCode(code) {
    await type('6-digit code', code);
    await tap('Verify');
}

export async function enterPassword({registration, password}) {
    await choose('Registration');
    await type('Registration number', registration);
    await type('Password', password);
    await tap('Continue');
}

export async function signInAs(cooperative, account) {
    await enterPassword(account);
    await enterCode(nextCodeOf(cooperative, account));
}
