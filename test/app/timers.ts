import {settle} from './settle';

afterEach(() => {
    jest.useRealTimers();
});

/** Timers set from now on still run by themselves, and `skipTime` can bring them forward. */
export function allowTimeToSkip() {
    jest.useFakeTimers({advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
}

export async function skipTime(milliseconds) {
    await jest.advanceTimersByTimeAsync(milliseconds);
    await settle();
}
