import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const marketSubjects: Subject[] = [];
export const marketActions: StaffAction[] = [];
