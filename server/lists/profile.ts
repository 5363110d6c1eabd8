import type {Context} from '../context';
import {farmsImport} from '../features/farms/farmsImport';
import {profileRoutes} from '../features/members/routes';
import type {Route} from '../http/route';

export const profileFeatures: Array<(context: Context) => Route[]> = [profileRoutes, farmsImport];
