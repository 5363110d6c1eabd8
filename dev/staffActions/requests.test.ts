import {START} from '../../test/server/cooperative';
import {sampleCooperative} from '../sample/sampleCooperative';
import {applyUpdates, approveFundRequests, deliverFuel, scheduleFuel} from './requests';

test.each([
    ['approved', approveFundRequests],
    ['scheduled', scheduleFuel],
    ['delivered', deliverFuel],
    ['applied', applyUpdates],
])('the sample has a request that the panel can mark %s', async (status, listTasks) => {
    const [task] = await listTasks(await sampleCooperative(() => Date.parse(START), 'en'));

    expect(await task.run()).toMatchObject({status});
});
