import type {Context} from '../context';
import {grantRoutes} from '../features/grants/routes';
import type {Route} from '../http/route';

export const accessFeatures: Array<(context: Context) => Route[]> = [grantRoutes];
