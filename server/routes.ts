import {z} from 'zod';
import type {Context} from './context';
import {balancesImport} from './features/balances/balancesImport';
import {balanceRoutes} from './features/balances/routes';
import {bankAccountsImport} from './features/bankAccounts/bankAccountsImport';
import {bankAccountRoutes} from './features/bankAccounts/routes';
import {calendarRoutes} from './features/calendar/routes';
import {calendarStaffRoutes} from './features/calendar/staffRoutes';
import {commitmentsImport} from './features/commitments/commitmentsImport';
import {commitmentRoutes} from './features/commitments/routes';
import {counterStaffRoutes} from './features/counter/staffRoutes';
import {exchangeRatesImport} from './features/exchangeRates/exchangeRatesImport';
import {exchangeRateRoutes} from './features/exchangeRates/routes';
import {externalLinkRoutes} from './features/externalLinks/routes';
import {externalLinkStaffRoutes} from './features/externalLinks/staffRoutes';
import {farmsImport} from './features/farms/farmsImport';
import {fuelRequestRoutes} from './features/fuelRequests/routes';
import {fuelRequestStaffRoutes} from './features/fuelRequests/staffRoutes';
import {fundPurposeRoutes} from './features/fundPurposes/routes';
import {fundPurposeStaffRoutes} from './features/fundPurposes/staffRoutes';
import {fundRequestRoutes} from './features/fundRequests/routes';
import {fundRequestStaffRoutes} from './features/fundRequests/staffRoutes';
import {grainStockImport} from './features/grainStock/grainStockImport';
import {grainStockRoutes} from './features/grainStock/routes';
import {grantRoutes} from './features/grants/routes';
import {handOutStaffRoutes} from './features/handOuts/staffRoutes';
import {ledgerImport} from './features/ledger/ledgerImport';
import {statementRoutes} from './features/ledger/routes';
import {membersImport} from './features/members/membersImport';
import {profileRoutes} from './features/members/routes';
import {newsRoutes} from './features/news/routes';
import {newsStaffRoutes} from './features/news/staffRoutes';
import {notificationRoutes} from './features/notifications/routes';
import {notificationStaffRoutes} from './features/notifications/staffRoutes';
import {programRoutes} from './features/program/routes';
import {programStaffRoutes} from './features/program/staffRoutes';
import {quotesImport} from './features/quotes/quotesImport';
import {quoteRoutes} from './features/quotes/routes';
import {marketHolidayStaffRoutes} from './features/quotes/staffRoutes';
import {receptionRoutes} from './features/reception/routes';
import {reservationsImport} from './features/reservations/reservationsImport';
import {reservationRoutes} from './features/reservations/routes';
import {deviceRoutes} from './features/security/deviceRoutes';
import {factorRoutes} from './features/security/factorRoutes';
import {passwordRoutes} from './features/security/passwordRoutes';
import {seedPickupRoutes} from './features/seedPickups/routes';
import {sessionRoutes} from './features/sessions/routes';
import {signInRoutes} from './features/signIn/routes';
import {signInStaffRoutes} from './features/signIn/staffRoutes';
import {slotRoutes} from './features/slots/routes';
import {slotStaffRoutes} from './features/slots/staffRoutes';
import {auditStaffRoutes} from './features/staff/staffRoutes';
import {supportChannelRoutes} from './features/supportChannels/routes';
import {supportChannelStaffRoutes} from './features/supportChannels/staffRoutes';
import {surplusRoutes} from './features/surplus/routes';
import {surplusImport} from './features/surplus/surplusImport';
import {ticketRoutes} from './features/tickets/routes';
import {ticketsImport} from './features/tickets/ticketsImport';
import {transferRoutes} from './features/transfers/routes';
import {transferStaffRoutes} from './features/transfers/staffRoutes';
import {unitRoutes} from './features/units/routes';
import {unitStaffRoutes} from './features/units/staffRoutes';
import {updateRequestRoutes} from './features/updateRequests/routes';
import {updateRequestStaffRoutes} from './features/updateRequests/staffRoutes';
import {publicRoute, type Route} from './http/route';

const FEATURES: Array<(context: Context) => Route[]> = [
    // Accounts and staff
    signInRoutes,
    signInStaffRoutes,
    sessionRoutes,
    passwordRoutes,
    factorRoutes,
    deviceRoutes,
    supportChannelRoutes,
    supportChannelStaffRoutes,
    auditStaffRoutes,

    // Seeds
    balanceRoutes,
    notificationRoutes,
    seedPickupRoutes,
    slotRoutes,
    unitRoutes,
    counterStaffRoutes,
    handOutStaffRoutes,
    slotStaffRoutes,
    unitStaffRoutes,
    balancesImport,

    // Money
    bankAccountRoutes,
    commitmentRoutes,
    reservationRoutes,
    statementRoutes,
    transferRoutes,
    transferStaffRoutes,
    bankAccountsImport,
    commitmentsImport,
    ledgerImport,
    reservationsImport,

    // Requests
    fundPurposeRoutes,
    fundRequestRoutes,
    fuelRequestRoutes,
    updateRequestRoutes,
    fundPurposeStaffRoutes,
    fundRequestStaffRoutes,
    fuelRequestStaffRoutes,
    updateRequestStaffRoutes,

    // Surplus and market
    surplusRoutes,
    surplusImport,
    quoteRoutes,
    quotesImport,
    marketHolidayStaffRoutes,
    exchangeRateRoutes,
    exchangeRatesImport,
    newsRoutes,
    newsStaffRoutes,

    // Harvest
    receptionRoutes,
    ticketRoutes,
    ticketsImport,
    grainStockRoutes,
    grainStockImport,

    // Members
    grantRoutes,
    profileRoutes,
    farmsImport,
    membersImport,

    // What the cooperative publishes
    externalLinkRoutes,
    calendarRoutes,
    programRoutes,
    externalLinkStaffRoutes,
    calendarStaffRoutes,
    programStaffRoutes,
    notificationStaffRoutes,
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
