import type {Context} from '../context';
import {fuelRequestRoutes} from '../features/fuelRequests/routes';
import {fuelRequestStaffRoutes} from '../features/fuelRequests/staffRoutes';
import {fundPurposeRoutes} from '../features/fundPurposes/routes';
import {fundPurposeStaffRoutes} from '../features/fundPurposes/staffRoutes';
import {fundRequestRoutes} from '../features/fundRequests/routes';
import {fundRequestStaffRoutes} from '../features/fundRequests/staffRoutes';
import {updateRequestRoutes} from '../features/updateRequests/routes';
import {updateRequestStaffRoutes} from '../features/updateRequests/staffRoutes';
import type {Route} from '../http/route';

export const requestsFeatures: Array<(context: Context) => Route[]> = [
    fundPurposeRoutes,
    fundRequestRoutes,
    fuelRequestRoutes,
    updateRequestRoutes,
    fundPurposeStaffRoutes,
    fundRequestStaffRoutes,
    fuelRequestStaffRoutes,
    updateRequestStaffRoutes,
];
