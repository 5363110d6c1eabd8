type RunInTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs at most `limit` tasks at a time. The others wait in order of arrival. */
export function limitConcurrency(limit: number): RunInTurn {
    const waiting: Array<() => void> = [];
    let unfinished = 0;

    return async task => {
        unfinished += 1;
        if (unfinished > limit) {
            await new Promise<void>(resolve => waiting.push(resolve));
        }
        try {
            return await task();
        } finally {
            unfinished -= 1;
            waiting.shift()?.();
        }
    };
}
