import {act, waitFor} from '@testing-library/react-native';

/** A reply passes through this many timers at most before it is drawn, or has led to the next request. */
const TURNS_TO_DRAW = 4;

let started = 0;
let finished = 0;

const realFetch = globalThis.fetch;
globalThis.fetch = async request => {
    started++;
    try {
        const response = await realFetch(request);
        await response.clone().arrayBuffer();
        return response;
    } finally {
        finished++;
    }
};

/** Waits until the app has drawn every answer, and has asked nothing more. */
export async function settle() {
    let answered;
    do {
        answered = await waitFor(
            () => {
                expect(finished).toBe(started);
                return finished;
            },
            {interval: 5},
        );
        for (let turn = 0; turn < TURNS_TO_DRAW; turn++) {
            await act(() => new Promise(resolve => setTimeout(resolve, 2)));
        }
    } while (started > answered);
}
