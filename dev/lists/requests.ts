import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const requestsSubjects: Subject[] = [];
export const requestsActions: StaffAction[] = [];
