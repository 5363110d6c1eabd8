import {commitments} from '../sample/commitments';
import {ledger} from '../sample/ledger';
import {reservations} from '../sample/reservations';
import type {Subject} from '../sample/subjects';
import {transfers} from '../sample/transfers';
import type {StaffAction} from '../staffActions/staffTask';
import {completeTransfers} from '../staffActions/transfers';

export const moneySubjects: Subject[] = [ledger, commitments, reservations, transfers];
export const moneyActions: StaffAction[] = [completeTransfers];
