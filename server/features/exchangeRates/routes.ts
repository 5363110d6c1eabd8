import {addDays} from '../../../domain/dates';
import {exchangeRatesSchema, RATE_HISTORY_DAYS} from '../../../domain/exchangeRates';
import {type Context, today} from '../../context';
import {memberRoute, type Route} from '../../http/route';
import {exchangeRateQueries} from './queries';

export function exchangeRateRoutes(context: Context): Route[] {
    const rates = exchangeRateQueries(context);

    return [
        memberRoute({
            method: 'get',
            path: '/exchange-rates',
            summary: `The rates of each currency over the last ${RATE_HISTORY_DAYS} days`,
            reply: exchangeRatesSchema,
            handle() {
                const to = today(context);
                const from = addDays(to, -RATE_HISTORY_DAYS);
                return {from, to, items: rates.between(from, to)};
            },
        }),
    ];
}
