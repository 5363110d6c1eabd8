import {calendar} from '../sample/calendar';
import {externalLinks} from '../sample/externalLinks';
import {program} from '../sample/program';
import type {Subject} from '../sample/subjects';
import type {StaffAction} from '../staffActions/staffTask';

export const cooperativeSubjects: Subject[] = [externalLinks, calendar, program];
export const cooperativeActions: StaffAction[] = [];
