import {farms} from '../sample/farms';
import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const profileSubjects: Subject[] = [farms];
export const profileActions: StaffAction[] = [];
