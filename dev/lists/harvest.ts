import {grainStock} from '../sample/grainStock';
import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const harvestSubjects: Subject[] = [grainStock];
export const harvestActions: StaffAction[] = [];
