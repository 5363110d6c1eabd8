import {grants} from '../sample/grants';
import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const accessSubjects: Subject[] = [grants];
export const accessActions: StaffAction[] = [];
