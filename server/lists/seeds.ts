import type {Context} from '../context';
import {balancesImport} from '../features/balances/balancesImport';
import {balanceRoutes} from '../features/balances/routes';
import {counterStaffRoutes} from '../features/counter/staffRoutes';
import {handOutStaffRoutes} from '../features/handOuts/staffRoutes';
import {notificationRoutes} from '../features/notifications/routes';
import {seedPickupRoutes} from '../features/seedPickups/routes';
import {slotRoutes} from '../features/slots/routes';
import {slotStaffRoutes} from '../features/slots/staffRoutes';
import {unitRoutes} from '../features/units/routes';
import {unitStaffRoutes} from '../features/units/staffRoutes';
import type {Route} from '../http/route';

export const seedsFeatures: Array<(context: Context) => Route[]> = [
    balanceRoutes,
    notificationRoutes,
    seedPickupRoutes,
    slotRoutes,
    unitRoutes,
    counterStaffRoutes,
    handOutStaffRoutes,
    slotStaffRoutes,
    unitStaffRoutes,
    balancesImport,
];
