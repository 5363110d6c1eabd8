import {setImmediate} from 'node:timers/promises';
import {limitConcurrency} from './limitConcurrency';
import {repeated} from '../../../test/server/accounts';

test('no more tasks run at a time than the limit', async () => {
    const inTurn = limitConcurrency(2);
    let running = 0;
    async function countRunning() {
        running += 1;
        const runningAtStart = running;
        await setImmediate();
        running -= 1;
        return runningAtStart;
    }

    const counts = await repeated(7, () => inTurn(countRunning));

    expect(Math.max(...counts)).toBe(2);
});

test('a task that fails passes its turn on', async () => {
    const inTurn = limitConcurrency(1);

    const results = await Promise.allSettled([inTurn(() => Promise.reject(new Error())), inTurn(async () => 'done')]);

    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
});
