import {profileActions} from '../lists/profile';
import {accessActions} from '../lists/access';
import {moneyActions} from '../lists/money';
import {requestsActions} from '../lists/requests';
import {marketActions} from '../lists/market';
import {harvestActions} from '../lists/harvest';
import {cooperativeActions} from '../lists/cooperative';
import type {Cooperative} from '../sample/cooperative';
import {handOutPickups} from './seedPickups';
import type {StaffAction, StaffTask} from './staffTask';

const STAFF_ACTIONS: StaffAction[] = [
    handOutPickups,
    ...profileActions,
    ...accessActions,
    ...moneyActions,
    ...requestsActions,
    ...marketActions,
    ...harvestActions,
    ...cooperativeActions,
];

export async function staffTasks(cooperative: Cooperative): Promise<StaffTask[]> {
    const lists = await Promise.all(STAFF_ACTIONS.map(listTasks => listTasks(cooperative)));
    return lists.flat();
}
