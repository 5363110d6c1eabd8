import type {Context} from '../context';
import {grainStockImport} from '../features/grainStock/grainStockImport';
import {grainStockRoutes} from '../features/grainStock/routes';
import type {Route} from '../http/route';

export const harvestFeatures: Array<(context: Context) => Route[]> = [grainStockRoutes, grainStockImport];
