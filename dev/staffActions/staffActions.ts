import type {Cooperative} from '../sample/cooperative';
import {moveLoadsOn} from './loads';
import {applyUpdates, approveFundRequests, deliverFuel, scheduleFuel} from './requests';
import {handOutPickups} from './seedPickups';
import type {StaffAction, StaffTask} from './staffTask';
import {completeTransfers} from './transfers';

const STAFF_ACTIONS: StaffAction[] = [
    handOutPickups,
    completeTransfers,
    approveFundRequests,
    scheduleFuel,
    deliverFuel,
    applyUpdates,
    moveLoadsOn,
];

export async function staffTasks(cooperative: Cooperative): Promise<StaffTask[]> {
    const lists = await Promise.all(STAFF_ACTIONS.map(listTasks => listTasks(cooperative)));
    return lists.flat();
}
