import type {Context} from '../context';
import {grainStockImport} from '../features/grainStock/grainStockImport';
import {grainStockRoutes} from '../features/grainStock/routes';
import {receptionRoutes} from '../features/reception/routes';
import {ticketRoutes} from '../features/tickets/routes';
import {ticketsImport} from '../features/tickets/ticketsImport';
import type {Route} from '../http/route';

export const harvestFeatures: Array<(context: Context) => Route[]> = [
    receptionRoutes,
    ticketRoutes,
    ticketsImport,
    grainStockRoutes,
    grainStockImport,
];
