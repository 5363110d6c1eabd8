// Every route that a member can call, for server/ownership.test.ts. A row's functions take `withEveryRecord`'s records.

import {PASSWORD} from './accounts';
import {SOY} from './seeds';

/** A caller reaches the owner's record when the reply `shows` it. */
export const LISTS = [
    {route: 'GET /me', shows: ({owner}) => owner.taxId},
    {route: 'GET /balances', shows: () => SOY},
    {route: 'GET /seed-pickups', shows: ({pickup}) => pickup.id},
    {route: 'GET /statement', shows: () => 'Opening balance', sharedBy: 'statement'},
    {route: 'GET /commitments', shows: () => 'Fertiliser'},
    {route: 'GET /commitments/next', shows: () => 'Fertiliser'},
    {route: 'GET /reservations', shows: () => 'Urea'},
    {route: 'GET /bank-accounts', shows: ({bankAccount}) => bankAccount.id},
    {route: 'GET /transfers', shows: ({transfer}) => transfer.id},
    {route: 'GET /fund-requests', shows: ({fundRequest}) => fundRequest.id},
    {route: 'GET /fuel-requests', shows: ({fuelRequest}) => fuelRequest.id},
    {route: 'GET /update-requests', shows: ({updateRequest}) => updateRequest.id},
    {route: 'GET /surplus', shows: () => 'Grain'},
    {route: 'GET /grain-stock', shows: () => 'Barley'},
    {route: 'GET /grain-for-sale', shows: () => 'Barley'},
    {route: 'GET /tickets', shows: ({ticket}) => ticket.id},
    {route: 'GET /loads', shows: ({ticket}) => ticket.id, sharedBy: 'harvest_loads'},
    {route: 'GET /notifications', shows: ({notification}) => notification.id},
    {route: 'GET /trusted-devices', shows: ({device}) => device.id},
    {route: 'GET /grants', shows: ({relative}) => relative.id},
];

/** A caller reaches the owner's record when asking for its `key` succeeds. */
export const SINGLE_RECORDS = [
    {route: 'GET /balances/:productCode/withdrawals', key: () => SOY},
    {route: 'GET /seed-pickups/:id', key: ({pickup}) => pickup.id},
    {route: 'GET /transfers/:id', key: ({transfer}) => transfer.id},
    {route: 'GET /fund-requests/:id', key: ({fundRequest}) => fundRequest.id},
    {route: 'GET /fuel-requests/:id', key: ({fuelRequest}) => fuelRequest.id},
    {route: 'GET /update-requests/:id', key: ({updateRequest}) => updateRequest.id},
    {route: 'GET /surplus/:year', key: () => '2026'},
    {route: 'GET /surplus/:year.pdf', key: () => '2026'},
    {route: 'GET /tickets/:id', key: ({ticket}) => ticket.id, sharedBy: 'harvest_loads'},
];

/** Each names one of the owner's records, so it has to be refused to anyone who is not entitled. */
export const CHANGES_TO_A_RECORD = [
    {route: 'POST /seed-pickups', body: ({drafts}) => drafts.pickup},
    {route: 'PATCH /seed-pickups/:id', key: ({pickup}) => pickup.id, body: () => ({plate: 'ABC1D23'})},
    {route: 'POST /seed-pickups/:id/cancel', key: ({pickup}) => pickup.id},
    {route: 'POST /transfers', body: ({bankAccount}) => ({bankAccountId: bankAccount.id, amountCents: 100})},
    {route: 'POST /fund-requests', body: ({drafts}) => drafts.fundRequest, sharedBy: 'fund_request'},
    {route: 'POST /fuel-requests', body: ({drafts}) => drafts.fuelRequest},
    {route: 'POST /notifications/:id/read', key: ({notification}) => notification.id},
    {route: 'DELETE /trusted-devices/:id', key: ({device}) => device.id},
];

/** Each works for any caller, on their own account. */
const CHANGES_TO_AN_ACCOUNT = [
    {route: 'POST /update-requests', body: () => ({changes: {email: 'helena@example.com'}})},
    {route: 'POST /notifications/read-all'},
    {route: 'POST /auth/logout-all'},
    {route: 'PUT /me/password', body: () => ({currentPassword: PASSWORD, newPassword: 'milho no alto da serra'})},
    {
        route: 'PUT /grants/:registration',
        key: ({relative}) => relative.registration,
        body: () => ({relation: 'family', functions: ['statement']}),
    },
];

export const CHANGES = [...CHANGES_TO_A_RECORD, ...CHANGES_TO_AN_ACCOUNT];

export const FACTOR_RESET = ['POST /me/2fa/reset', 'POST /me/2fa/confirm'];

export const THE_SAME_FOR_EVERYONE = [
    'GET /units',
    'POST /units/nearest',
    'GET /slots',
    'GET /fund-purposes',
    'GET /quotes',
    'GET /exchange-rates',
    'GET /news',
    'GET /news/:id',
    'GET /links',
    'GET /calendar',
    'GET /program',
    'POST /member-lookups',
];
