import {devices} from '../sample/devices';
import {farms} from '../sample/farms';
import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const profileSubjects: Subject[] = [farms, devices];
export const profileActions: StaffAction[] = [];
