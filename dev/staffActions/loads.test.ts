import {OTTO} from '../sample/people';
import {sampleCooperative} from '../sample/sampleCooperative';
import {moveLoadsOn} from './loads';

test('four presses take a load from the queue to a closed ticket with its weights', async () => {
    const cooperative = await sampleCooperative(() => Date.parse('2027-01-07T09:41:00-03:00'), 'en');

    for (const button of ['Sample', 'Weigh', 'Unload', 'Close']) {
        const tasks = await moveLoadsOn(cooperative);
        await tasks.find(task => task.detail.includes(OTTO.name) && task.button === button).run();
    }

    const {items} = await cooperative.member(OTTO).get('/loads');
    expect(items[0]).toMatchObject({number: '48213', loadStatus: 'closed', adjustedNetKg: 17110});
});
