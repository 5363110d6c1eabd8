import type {Context} from '../context';
import {exchangeRatesImport} from '../features/exchangeRates/exchangeRatesImport';
import {exchangeRateRoutes} from '../features/exchangeRates/routes';
import {newsRoutes} from '../features/news/routes';
import {newsStaffRoutes} from '../features/news/staffRoutes';
import {quotesImport} from '../features/quotes/quotesImport';
import {quoteRoutes} from '../features/quotes/routes';
import {marketHolidayStaffRoutes} from '../features/quotes/staffRoutes';
import {surplusRoutes} from '../features/surplus/routes';
import {surplusImport} from '../features/surplus/surplusImport';
import type {Route} from '../http/route';

export const marketFeatures: Array<(context: Context) => Route[]> = [
    surplusRoutes,
    surplusImport,
    quoteRoutes,
    quotesImport,
    marketHolidayStaffRoutes,
    exchangeRateRoutes,
    exchangeRatesImport,
    newsRoutes,
    newsStaffRoutes,
];
