import {HELENA} from '../sample/people';
import {sampleCooperative} from '../sample/sampleCooperative';
import {completeTransfers} from './transfers';

test("the panel completes Helena's pending transfer", async () => {
    const cooperative = await sampleCooperative(() => Date.parse('2027-01-07T09:41:00-03:00'), 'en');
    const [task] = await completeTransfers(cooperative);

    await task.run();

    const {items} = await cooperative.member(HELENA).get('/transfers');
    expect(items[0]).toMatchObject({note: 'Planter repair', status: 'done'});
});
