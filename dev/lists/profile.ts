import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const profileSubjects: Subject[] = [];
export const profileActions: StaffAction[] = [];
