import {TOTP} from 'otpauth';
import {nextCodeOf} from '../../dev/sample/authenticator';
import {BLACK_BEAN} from '../../dev/sample/balances';
import {HELENA, NEWCOMER, OTTO, PASSWORD} from '../../dev/sample/people';
import {memberIdOf} from '../../dev/sample/sessions';
import {factorResets} from '../../server/features/security/factorResets';
import {accessTokens} from '../../server/features/sessions/accessTokens';
import {challenges} from '../../server/features/signIn/challenges';

/**
 * What a schema cannot tell: the sample cooperative's ids, secrets and codes, by the name of their field.
 * A route takes those of `anywhere`, then those of its resource, then its own.
 */
export function realValues({context, activationCode}, {accessToken, refreshToken}) {
    const {memberId, sessionId} = accessTokens(context).verify(accessToken);
    const rowsOf = (table, condition) => context.db.prepare(`SELECT * FROM ${table} WHERE ${condition}`).all();
    const first = (table, condition = 'true') => rowsOf(table, condition)[0];
    const hers = (table, condition = 'true') => first(table, `member_id = '${memberId}' AND ${condition}`);
    const move = (table, from, status) => ({id: first(table, `status = '${from}'`).id, status});
    const challengeOf = person => challenges(context).open({memberId: memberIdOf(context, person), sessionId: null});

    const newFactor = new TOTP({secret: factorResets(context).start(sessionId)});
    const slot = first('slots', "booked = 0 AND local_start > '2027-01-18'");
    const pickup = hers('seed_pickups', "status = 'booked'");
    const pickupItems = rowsOf('seed_pickup_items', `pickup_id = '${pickup.id}'`);

    return {
        anywhere: {
            cursor: undefined,
            holderId: undefined,
            dryRun: 'false',
            decimal: 'point',
            registration: HELENA.registration,
            registrations: [HELENA.registration],
            everyone: false,
            password: PASSWORD,
            code: nextCodeOf(context, HELENA).code,
            productCode: BLACK_BEAN.code,
            unitCode: slot.unit_code,
            plate: 'ABC1D23',
            phone: '(42) 99912-3456',
            email: 'helena@example.com',
        },

        auth: {identifierType: 'registration', identifier: HELENA.registration, refreshToken},
        'POST /auth/2fa': challengeOf(HELENA),
        'POST /auth/2fa/enroll': challengeOf(NEWCOMER),
        'POST /auth/activate': {identifier: NEWCOMER.registration, activationCode},
        'POST /me/2fa/confirm': {code: newFactor.generate({timestamp: context.clock()})},
        'PUT /me/password': {currentPassword: PASSWORD, newPassword: 'another good harvest'},
        'trusted-devices': {id: hers('trusted_devices').id},
        members: {tax_id_type: HELENA.taxIdType, tax_id: HELENA.taxId},
        'member-lookups': {registration: OTTO.registration},
        grants: {registration: OTTO.registration},

        balances: {product_code: BLACK_BEAN.code, unit: 'bag'},
        'seed-pickups': {id: pickup.id, code: pickup.code, slotId: slot.id},
        'POST /admin/seed-pickups/:code/hand-out': {
            items: pickupItems.map(item => ({productCode: item.product_code, quantity: 1})),
        },
        slots: {id: slot.id},
        units: {code: slot.unit_code, timeZone: 'America/Sao_Paulo', weekdays: [1, 2, 3, 4, 5, 6, 7], times: ['23:59']},

        tickets: {id: hers('tickets').id, unit_code: slot.unit_code, gross_kg: 30_000, load_status: 'closed'},
        commitments: {kind: 'payable', status: 'open'},
        reservations: {status: 'active'},
        transfers: {id: hers('transfers').id, bankAccountId: hers('bank_accounts', 'active').id},
        'PATCH /admin/transfers/:id': move('transfers', 'pending', 'done'),
        surplus: {year: hers('surplus_lines').year},
        'exchange-rates': {currency: 'USD'},

        'fund-purposes': {code: first('fund_purposes').code},
        'fund-requests': {id: hers('fund_requests').id, purpose: first('fund_purposes').code},
        'PATCH /admin/fund-requests/:id': move('fund_requests', 'submitted', 'approved'),
        'fuel-requests': {id: hers('fuel_requests').id, farmId: hers('farms').id},
        'PATCH /admin/fuel-requests/:id': move('fuel_requests', 'submitted', 'scheduled'),
        'update-requests': {id: hers('update_requests').id},
        'PATCH /admin/update-requests/:id': move('update_requests', 'pending', 'applied'),

        notifications: {id: hers('notifications').id, link: 'calendar'},
        'support-channels': {code: first('support_channels').code, value: '0800 643 1234'},
        news: {id: first('news').id, code: first('news').code},
        links: {code: first('external_links').code, url: 'https://research.example'},
        events: {code: first('calendar_events').code},
    };
}
