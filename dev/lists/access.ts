import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const accessSubjects: Subject[] = [];
export const accessActions: StaffAction[] = [];
