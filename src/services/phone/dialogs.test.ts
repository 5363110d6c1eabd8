import {Alert} from 'react-native';
import {dialogs} from './dialogs';

function ask() {
    const alert = jest.spyOn(Alert, 'alert');
    const answer = dialogs.confirm({title: 'Sign out?', message: '', confirmLabel: 'Sign out', cancelLabel: 'Stay'});
    const [, , buttons, options] = alert.mock.lastCall;
    return {answer, buttons, options};
}

test.each([
    ['Sign out', true],
    ['Stay', false],
])('pressing %s answers %s', async (label, expected) => {
    const {answer, buttons} = ask();

    buttons.find(button => button.text === label).onPress();

    expect(await answer).toBe(expected);
});

test('dismissing the dialog answers false', async () => {
    const {answer, options} = ask();

    options.onDismiss();

    expect(await answer).toBe(false);
});
