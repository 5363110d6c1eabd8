import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const cooperativeSubjects: Subject[] = [];
export const cooperativeActions: StaffAction[] = [];
