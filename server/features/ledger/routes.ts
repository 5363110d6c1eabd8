import {z} from 'zod';
import {dateSchema} from '../../../domain/dates';
import {DEFAULT_STATEMENT_DAYS, type Period, periodEndingOn, statementSchema} from '../../../domain/statement';
import {type Context, today} from '../../context';
import {invalid} from '../../http/errors';
import {toPage} from '../../http/paging';
import {memberRoute, type Route} from '../../http/route';
import {grantChecks} from '../grants/grantChecks';
import {ledgerQueries} from './queries';

const cursorSchema = z
    .string()
    .regex(/^\d{4}-\d\d-\d\d_\d{1,15}$/)
    .transform(cursor => {
        const [date = '', sequence] = cursor.split('_');
        return {date, sequence: Number(sequence)};
    });

export function statementRoutes(context: Context): Route[] {
    const ledger = ledgerQueries(context);
    const grants = grantChecks(context);

    function periodOf({from, to = today(context)}: Partial<Period>): Period {
        const period = from ? {from, to} : periodEndingOn(to, DEFAULT_STATEMENT_DAYS);
        if (period.to < period.from) {
            throw invalid({to: 'beforeFrom'});
        }
        return period;
    }

    return [
        memberRoute({
            method: 'get',
            path: '/statement',
            summary: "The entries of the member's account, or of one shared with them. The last 30 days by default",
            query: z.object({from: dateSchema, to: dateSchema, holderId: z.uuid(), cursor: cursorSchema}).partial(),
            reply: statementSchema,
            handle({memberId, query}) {
                const holderId = grants.accountFor(memberId, query.holderId, 'statement');
                const period = periodOf(query);
                const page = toPage(
                    ledger.entriesOf(holderId, period, query.cursor),
                    ({date, sequence}) => `${date}_${sequence}`,
                    ({sequence: _sequence, ...entry}) => entry,
                );
                return {...period, ...ledger.balanceOf(holderId), ...ledger.totalsOf(holderId, period), ...page};
            },
        }),
    ];
}
