import {createLayers} from './layers';

const SLIDE = 400;
const FORM = {id: 'Form', name: 'Form'};
const PROMPT = {name: 'Prompt'};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Like iOS, it takes a while over each move, and refuses one that comes during another. */
function slidingLayers() {
    const moves = [];
    let isSliding = false;

    async function slide(move) {
        if (!isSliding) {
            isSliding = true;
            await new Promise(resolve => setTimeout(resolve, SLIDE));
            moves.push(move);
            isSliding = false;
        }
    }

    const navigation = {
        showModal: jest.fn(layout => slide(`show ${layout.stack.children[0].component.id}`)),
        dismissModal: id => slide(`dismiss ${id}`),
        dismissAllModals: () => slide('dismiss all'),
        setRoot: () => slide('set root'),
    };
    return {layers: createLayers(navigation), navigation, moves};
}

test('the lock waits for a form that is still sliding in', async () => {
    const {layers, moves} = slidingLayers();
    layers.showModal(FORM);
    await jest.advanceTimersByTimeAsync(SLIDE / 2);

    layers.lock(PROMPT);
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['show Form', 'show Lock']);
});

test('a lock that is lifted while it slides in goes away', async () => {
    const {layers, moves} = slidingLayers();
    layers.lock(PROMPT);

    layers.unlock();
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['show Lock', 'dismiss Lock']);
});

test('no modal opens over the lock', async () => {
    const {layers, moves} = slidingLayers();
    layers.lock(PROMPT);

    layers.showModal(FORM);
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['show Lock']);
});

test('a modal under the lock closes after it', async () => {
    const {layers, moves} = slidingLayers();
    layers.lock(PROMPT);
    layers.dismissModal(FORM.id);
    await jest.runAllTimersAsync();

    layers.unlock();
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['show Lock', 'dismiss Lock', 'dismiss Form']);
});

test('a new root ends the lock', async () => {
    const {layers, moves} = slidingLayers();
    layers.lock(PROMPT);

    layers.setRoot({});
    layers.showModal(FORM);
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['show Lock', 'dismiss all', 'set root', 'show Form']);
});

test('a command that the phone never answers does not hold up a new root', async () => {
    const {layers, navigation, moves} = slidingLayers();
    navigation.showModal.mockReturnValue(new Promise(() => {}));
    layers.lock(PROMPT);

    layers.setRoot({});
    await jest.runAllTimersAsync();

    expect(moves).toEqual(['dismiss all', 'set root']);
});
