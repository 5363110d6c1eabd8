import {act} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {HARDWARE_BACK_BUTTON} from '../../src/navigation/options';
import {ScreenHost} from '../../src/navigation/ScreenHost';
import {settle} from './settle';
import {visible} from './user';

// The navigation library's mock has no such button, so its listeners are called from here.
const registrations = jest.spyOn(Navigation.events(), 'registerNavigationButtonPressedListener');
afterEach(() => registrations.mockClear());

/** Android's back button, on the first screen of a modal. */
export async function pressBackButton() {
    const event = {
        componentId: visible().UNSAFE_getByType(ScreenHost).props.componentId,
        buttonId: HARDWARE_BACK_BUTTON,
    };
    await act(async () => registrations.mock.calls.forEach(([listener]) => listener(event)));
    await settle();
}
