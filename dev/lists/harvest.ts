import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const harvestSubjects: Subject[] = [];
export const harvestActions: StaffAction[] = [];
