import type {Context} from '../context';
import {calendarRoutes} from '../features/calendar/routes';
import {calendarStaffRoutes} from '../features/calendar/staffRoutes';
import {externalLinkRoutes} from '../features/externalLinks/routes';
import {externalLinkStaffRoutes} from '../features/externalLinks/staffRoutes';
import {notificationStaffRoutes} from '../features/notifications/staffRoutes';
import {programRoutes} from '../features/program/routes';
import {programStaffRoutes} from '../features/program/staffRoutes';
import type {Route} from '../http/route';

export const cooperativeFeatures: Array<(context: Context) => Route[]> = [
    externalLinkRoutes,
    calendarRoutes,
    programRoutes,
    externalLinkStaffRoutes,
    calendarStaffRoutes,
    programStaffRoutes,
    notificationStaffRoutes,
];
