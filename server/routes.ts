import {z} from 'zod';
import type {Context} from './context';
import {publicRoute, type Route} from './http/route';
import {accessFeatures} from './lists/access';
import {accountsFeatures} from './lists/accounts';
import {cooperativeFeatures} from './lists/cooperative';
import {harvestFeatures} from './lists/harvest';
import {importsFeatures} from './lists/imports';
import {marketFeatures} from './lists/market';
import {moneyFeatures} from './lists/money';
import {profileFeatures} from './lists/profile';
import {requestsFeatures} from './lists/requests';
import {seedsFeatures} from './lists/seeds';

const FEATURES = [
    ...seedsFeatures,
    ...accountsFeatures,
    ...moneyFeatures,
    ...requestsFeatures,
    ...marketFeatures,
    ...harvestFeatures,
    ...accessFeatures,
    ...profileFeatures,
    ...cooperativeFeatures,
    ...importsFeatures,
];

const healthRoute = publicRoute({
    method: 'get',
    path: '/health',
    summary: 'Whether the server is up',
    reply: z.object({status: z.string()}),
    handle: () => ({status: 'ok'}),
});

export function allRoutes(context: Context): Route[] {
    return [...FEATURES.flatMap(routesOf => routesOf(context)), healthRoute];
}
