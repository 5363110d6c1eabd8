import type {Context} from '../context';
import {deviceRoutes} from '../features/security/deviceRoutes';
import {factorRoutes} from '../features/security/factorRoutes';
import {passwordRoutes} from '../features/security/passwordRoutes';
import {sessionRoutes} from '../features/sessions/routes';
import {signInRoutes} from '../features/signIn/routes';
import {signInStaffRoutes} from '../features/signIn/staffRoutes';
import {auditStaffRoutes} from '../features/staff/staffRoutes';
import {supportChannelRoutes} from '../features/supportChannels/routes';
import {supportChannelStaffRoutes} from '../features/supportChannels/staffRoutes';
import type {Route} from '../http/route';

export const accountsFeatures: Array<(context: Context) => Route[]> = [
    signInRoutes,
    signInStaffRoutes,
    sessionRoutes,
    passwordRoutes,
    factorRoutes,
    deviceRoutes,
    supportChannelRoutes,
    supportChannelStaffRoutes,
    auditStaffRoutes,
];
