import type {Cooperative} from '../sample/cooperative';
import {handOutPickups} from './seedPickups';
import type {StaffAction, StaffTask} from './staffTask';

const STAFF_ACTIONS: StaffAction[] = [handOutPickups];

export async function staffTasks(cooperative: Cooperative): Promise<StaffTask[]> {
    const lists = await Promise.all(STAFF_ACTIONS.map(listTasks => listTasks(cooperative)));
    return lists.flat();
}
