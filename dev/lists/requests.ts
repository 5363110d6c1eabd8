import {requests} from '../sample/requests';
import type {Subject} from '../sample/subjects';
import {applyUpdates, approveFundRequests, deliverFuel, scheduleFuel} from '../staffActions/requests';
import type {StaffAction} from '../staffActions/staffTask';

export const requestsSubjects: Subject[] = [requests];
export const requestsActions: StaffAction[] = [approveFundRequests, scheduleFuel, deliverFuel, applyUpdates];
