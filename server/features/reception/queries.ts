import {DAY} from '../../../domain/dates';
import type {Page} from '../../../domain/lists';
import type {DaySummary, Load, StatusFilter} from '../../../domain/reception';
import {type Context, localNow} from '../../context';
import {found} from '../../http/errors';
import {type SortedCursor, TOP_OF_LIST, toSortedPage} from '../../http/paging';
import {LOAD_COLUMNS, type LoadRow, PAGE_AFTER_CURSOR, toLoad} from '../tickets/rows';

const CLOSED_LOADS_STAY = 7 * DAY;

const OF_MEMBERS = 'member_id IN (SELECT value FROM json_each(:memberIds))';
const HAS_STATUS = `(:status IS NULL OR :status = load_status OR (:status = 'under_way' AND load_status <> 'closed'))`;

interface PageKey extends SortedCursor {
    memberIds: string;
    status: StatusFilter | null;
    since: number;
}

interface LoadQueries {
    pageOf(memberIds: string[], status: StatusFilter | undefined, cursor?: SortedCursor): Page<Load>;
    summaryOf(memberIds: string[]): DaySummary;
}

export function loadQueries(context: Context): LoadQueries {
    const {db, clock} = context;
    // Two statements, because one with OR would read every closed ticket that the members ever had.
    const selectRecent = db.prepare<PageKey, LoadRow>(`
        SELECT ${LOAD_COLUMNS} FROM tickets
        WHERE ${OF_MEMBERS} AND ${HAS_STATUS} AND arrived_at >= :since AND ${PAGE_AFTER_CURSOR}
    `);
    const selectOlderUnderWay = db.prepare<PageKey, LoadRow>(`
        SELECT ${LOAD_COLUMNS} FROM tickets
        WHERE ${OF_MEMBERS} AND ${HAS_STATUS} AND arrived_at < :since AND load_status <> 'closed' AND ${PAGE_AFTER_CURSOR}
    `);
    const selectSummary = db.prepare<{memberIds: string; from: number; to: number}, DaySummary>(`
        SELECT
            count(*) AS loadsToday,
            (SELECT count(*) FROM tickets WHERE ${OF_MEMBERS} AND load_status <> 'closed') AS underWay,
            coalesce(sum(adjusted_net_kg) FILTER (WHERE load_status = 'closed'), 0) AS deliveredKg
        FROM tickets
        WHERE ${OF_MEMBERS} AND arrived_at BETWEEN :from AND :to
    `);

    return {
        pageOf(memberIds, status, cursor = TOP_OF_LIST) {
            const since = clock() - CLOSED_LOADS_STAY;
            const key = {memberIds: JSON.stringify(memberIds), status: status ?? null, since, ...cursor};
            const rows = [...selectRecent.all(key), ...selectOlderUnderWay.all(key)];
            return toSortedPage(rows, row => row.arrivedAt, toLoad);
        },
        summaryOf(memberIds) {
            const now = localNow(context);
            const today = {from: now.startOf('day').toMillis(), to: now.endOf('day').toMillis()};
            return found(selectSummary.get({memberIds: JSON.stringify(memberIds), ...today}));
        },
    };
}
