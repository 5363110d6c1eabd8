import type {Context} from '../context';
import {bankAccountsImport} from '../features/bankAccounts/bankAccountsImport';
import {bankAccountRoutes} from '../features/bankAccounts/routes';
import {commitmentsImport} from '../features/commitments/commitmentsImport';
import {commitmentRoutes} from '../features/commitments/routes';
import {ledgerImport} from '../features/ledger/ledgerImport';
import {statementRoutes} from '../features/ledger/routes';
import {reservationsImport} from '../features/reservations/reservationsImport';
import {reservationRoutes} from '../features/reservations/routes';
import {transferRoutes} from '../features/transfers/routes';
import {transferStaffRoutes} from '../features/transfers/staffRoutes';
import type {Route} from '../http/route';

export const moneyFeatures: Array<(context: Context) => Route[]> = [
    bankAccountRoutes,
    commitmentRoutes,
    reservationRoutes,
    statementRoutes,
    transferRoutes,
    transferStaffRoutes,
    bankAccountsImport,
    commitmentsImport,
    ledgerImport,
    reservationsImport,
];
