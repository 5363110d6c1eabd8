import {GRANT_FUNCTIONS} from '../../domain/grants';
import {addAccount, signIn} from './accounts';
import {newCooperative} from './cooperative';
import {addFarm} from './farms';
import {addGrant, revokeGrant} from './grants';
import {importStock, importTickets, ticketsOf} from './harvest';
import {importSurplus} from './market';
import {financesOf, readyToTransfer} from './money';
import {addBalance, addSlot, SOY} from './seeds';

/** An `owner` with one record of every kind, the `drafts` that made them, and the `others` who might ask for them. */
export async function withEveryRecord() {
    const cooperative = newCooperative();
    const owner = addAccount(cooperative);
    const relative = addAccount(cooperative);
    addGrant(cooperative, owner, relative, ['harvest_loads']);

    return {
        cooperative,
        owner,
        relative,
        others: await addOthers(cooperative, owner),
        ...(await addRequests(cooperative, owner)),
        ...(await addMoney(cooperative, owner)),
        ...(await addHarvest(cooperative, owner)),
        ...(await addDeviceAndNotification(cooperative, owner)),
    };
}

/** By what they are to the owner. Each has money, so that lack of it is never why a transfer is refused. */
async function addOthers(cooperative, owner) {
    const others = {stranger: addAccount(cooperative), 'revoked grantee': addAccount(cooperative)};
    addGrant(cooperative, owner, others['revoked grantee'], GRANT_FUNCTIONS);
    revokeGrant(cooperative, owner, others['revoked grantee']);
    for (const grantFunction of GRANT_FUNCTIONS) {
        const grantee = addAccount(cooperative);
        addGrant(cooperative, owner, grantee, [grantFunction]);
        others[`grantee of ${grantFunction}`] = grantee;
    }
    for (const other of Object.values(others)) {
        await financesOf(cooperative, other).importEntries({description: 'Wheat sale'}).expect(200);
    }
    return others;
}

async function addRequests(cooperative, owner) {
    addBalance(cooperative, owner);
    await cooperative.office.put('/admin/fund-purposes/inputs', {label: 'Inputs'}).expect(200);
    const drafts = {
        pickup: {slotId: addSlot(cooperative).id, items: [{productCode: SOY, quantity: 1}]},
        fundRequest: {amountCents: 500_00, purpose: 'inputs', desiredDate: '2027-02-01'},
        fuelRequest: {fuelType: 'diesel_s10', litres: 500, mode: 'delivery', farmId: addFarm(cooperative, owner).id},
    };
    const create = async (path, draft) => (await owner.post(path, draft).expect(201)).body;

    return {
        drafts,
        pickup: await create('/seed-pickups', drafts.pickup),
        fundRequest: await create('/fund-requests', drafts.fundRequest),
        fuelRequest: await create('/fuel-requests', drafts.fuelRequest),
        updateRequest: await create('/update-requests', {changes: {address: 'Linha Pinheiral, km 12'}}),
    };
}

async function addMoney(cooperative, owner) {
    const finances = await readyToTransfer(financesOf(cooperative, owner));
    await finances.importCommitments({description: 'Fertiliser'}).expect(200);
    await finances.importReservations({item: 'Urea'}).expect(200);
    await importSurplus(cooperative, owner, 2026, {Grain: '1500'}).expect(200);
    return {bankAccount: finances.account, transfer: await finances.addTransfer()};
}

async function addHarvest(cooperative, owner) {
    const barley = {registration: owner.registration, product: 'Barley'};
    await importStock(cooperative, [barley, {...barley, for_sale: 'no'}]).expect(200);
    await importTickets(cooperative, owner).expect(200);
    const [ticket] = await ticketsOf(owner);
    return {ticket};
}

async function addDeviceAndNotification(cooperative, owner) {
    const announcement = {title: 'Your contract', body: 'It is ready to sign.', registrations: [owner.registration]};
    await cooperative.office.post('/admin/notifications', announcement).expect(201);
    await signIn(cooperative, owner, {trustDevice: true});
    const firstOf = async path => (await owner.get(path)).body.items[0];
    return {device: await firstOf('/trusted-devices'), notification: await firstOf('/notifications')};
}

/** The member's rows in every table that has any. Sessions are left out, since each request of a test opens one. */
export function rowsOf({db}, member) {
    const owningColumns = db
        .prepare(
            `SELECT tables.name AS tableName, columns.name AS columnName
             FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
             WHERE tables.type = 'table' AND tables.name <> 'sessions' AND columns.name IN ('member_id', 'holder_id')`,
        )
        .all();
    return owningColumns.flatMap(({tableName, columnName}) =>
        db.prepare(`SELECT * FROM ${tableName} WHERE ${columnName} = ?`).all(member.id),
    );
}
