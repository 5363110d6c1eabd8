import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const moneySubjects: Subject[] = [];
export const moneyActions: StaffAction[] = [];
