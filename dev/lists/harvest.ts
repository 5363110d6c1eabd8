import {grainStock} from '../sample/grainStock';
import type {Subject} from '../sample/subjects';
import {tickets} from '../sample/tickets';
import {moveLoadsOn} from '../staffActions/loads';
import type {StaffAction} from '../staffActions/staffTask';

export const harvestSubjects: Subject[] = [tickets, grainStock];
export const harvestActions: StaffAction[] = [moveLoadsOn];
