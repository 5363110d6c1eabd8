import type {Page} from '../../../domain/lists';
import {type Pickup, pickupSchema} from '../../../domain/seedPickups';
import type {Context} from '../../context';
import {found} from '../../http/errors';
import {PAGE_LIMIT, type SortedCursor, TOP_OF_LIST, toSortedPage} from '../../http/paging';
import type {UnitPeriod} from '../slots/queries';
import {type ItemRow, type PickupRow, SELECT_PICKUPS, toPickup} from './rows';
import type {StaffPickup, PickupFilter} from './schemas';

/** Names a pickup as its member does. With anyone else's `memberId` there is no such pickup. */
export interface OwnPickup {
    memberId: string;
    id: string;
}

interface MemberFilter {
    memberId: string;
    productCode: string | null;
}

interface PickupQueries {
    own(pickup: OwnPickup): Pickup;
    pageOf(memberId: string, filter: PickupFilter): Page<Pickup>;
    byCode(code: string): StaffPickup;
    openOf(memberId: string): StaffPickup[];
    openThatEndedBy(moment: number): StaffPickup[];
    within(period: UnitPeriod): StaffPickup[];
    codesOverBalance(): string[];
}

const HAS_PRODUCT = `(
    :productCode IS NULL
    OR EXISTS (SELECT 1 FROM seed_pickup_items WHERE pickup_id = pickups.id AND product_code = :productCode)
)`;

export function pickupQueries({db}: Context): PickupQueries {
    const selectOwn = db.prepare<OwnPickup, PickupRow>(`
        ${SELECT_PICKUPS} WHERE pickups.id = :id AND member_id = :memberId
    `);
    const selectByCode = db.prepare<{code: string}, PickupRow>(`${SELECT_PICKUPS} WHERE pickups.code = :code`);
    const selectOpen = db.prepare<MemberFilter, PickupRow>(`
        ${SELECT_PICKUPS}
        WHERE member_id = :memberId AND status = 'booked' AND ${HAS_PRODUCT}
        ORDER BY starts_at, pickups.sequence
    `);
    const selectPast = db.prepare<MemberFilter & SortedCursor, PickupRow>(`
        ${SELECT_PICKUPS}
        WHERE member_id = :memberId AND status <> 'booked' AND ${HAS_PRODUCT}
            AND (starts_at, pickups.sequence) < (:sortKey, :sequence)
        ORDER BY starts_at DESC, pickups.sequence DESC
        LIMIT ${PAGE_LIMIT}
    `);
    const selectOpenThatEnded = db.prepare<{moment: number}, PickupRow>(`
        ${SELECT_PICKUPS} WHERE status = 'booked' AND ends_at <= :moment
    `);
    const selectWithin = db.prepare<UnitPeriod, PickupRow>(`
        ${SELECT_PICKUPS}
        WHERE unit_code = :unitCode AND starts_at >= :from AND starts_at < :to
        ORDER BY starts_at, pickups.sequence
    `);
    const selectItems = db.prepare<{id: string}, ItemRow>(`
        SELECT
            product_code AS productCode, product, unit, quantity, handed_out AS handedOut,
            available, over_balance AS overBalance
        FROM seed_pickup_item_figures
        WHERE pickup_id = :id
        ORDER BY position
    `);
    // In the members' order the balances are read as they are stored, which takes less than half the time.
    const selectOverBalance = db.prepare<[], {code: string}>(`
        SELECT code FROM seed_pickup_item_figures WHERE status = 'booked' AND over_balance ORDER BY member_id
    `);

    function forStaff(row: PickupRow): StaffPickup {
        return toPickup(row, selectItems.all({id: row.id}));
    }

    /** Parsing leaves out the fields that are for staff. */
    function forMember(row: PickupRow): Pickup {
        return pickupSchema.parse(forStaff(row));
    }

    return {
        own: pickup => forMember(found(selectOwn.get(pickup))),
        pageOf(memberId, {productCode, cursor}) {
            const filter = {memberId, productCode: productCode ?? null};
            // A member's open pickups are too few to fill a page, so a cursor always points among the past ones.
            const open = cursor ? [] : selectOpen.all(filter);
            const past = selectPast.all({...filter, ...(cursor ?? TOP_OF_LIST)});
            return toSortedPage([...open, ...past], row => row.startsAt, forMember);
        },
        byCode: code => forStaff(found(selectByCode.get({code}))),
        openOf: memberId => selectOpen.all({memberId, productCode: null}).map(forStaff),
        openThatEndedBy: moment => selectOpenThatEnded.all({moment}).map(forStaff),
        within: period => selectWithin.all(period).map(forStaff),
        codesOverBalance: () => [...new Set(selectOverBalance.all().map(row => row.code))],
    };
}
