import type {Balance, Withdrawals} from '../../../domain/balances';
import {toInstant} from '../../../domain/dates';
import {fromThousandths, type Measure} from '../../../domain/quantities';
import type {Context} from '../../context';
import {found} from '../../http/errors';

interface BalanceKey {
    memberId: string;
    productCode: string;
}

type BalanceRow = [
    productCode: string,
    product: string,
    isSeed: number,
    unit: Measure,
    contracted: number,
    withdrawn: number,
    remaining: number,
    booked: number,
];

interface WithdrawalRow {
    pickupId: string;
    code: string;
    handedOutAt: number;
    quantity: number;
}

interface BalanceQueries {
    allOf(memberId: string): Balance[];
    withdrawalsOf(key: BalanceKey): Withdrawals;
}

export function balanceQueries({db}: Context): BalanceQueries {
    const selectBalances = db.prepare<{memberId: string}, BalanceRow>(`
        SELECT product_code, product, is_seed, unit, contracted, withdrawn, remaining, booked
        FROM balance_figures
        WHERE member_id = :memberId AND (contracted > 0 OR withdrawn > 0 OR booked > 0)
        ORDER BY product_code
    `);
    // The server's busiest query reads its rows as arrays, which takes about a third less time than objects.
    selectBalances.raw();

    const selectWithdrawn = db.prepare<BalanceKey, {withdrawn: number; unit: Measure}>(`
        SELECT withdrawn, unit FROM balances WHERE member_id = :memberId AND product_code = :productCode
    `);
    const selectWithdrawals = db.prepare<BalanceKey & {unit: Measure}, WithdrawalRow>(`
        SELECT pickup_id AS pickupId, code, handed_out_at AS handedOutAt, quantity
        FROM hand_outs
        WHERE member_id = :memberId AND product_code = :productCode AND unit = :unit
        ORDER BY handed_out_at DESC, sequence DESC
    `);

    return {
        allOf: memberId => selectBalances.all({memberId}).map(toBalance),
        withdrawalsOf(key) {
            const {withdrawn, unit} = found(selectWithdrawn.get(key));
            const rows = selectWithdrawals.all({...key, unit});
            const handedOut = rows.reduce((sum, row) => sum + row.quantity, 0);
            return {
                items: rows.map(row => ({
                    ...row,
                    handedOutAt: toInstant(row.handedOutAt),
                    quantity: fromThousandths(row.quantity),
                })),
                other: fromThousandths(withdrawn - handedOut),
            };
        },
    };
}

function toBalance([
    productCode,
    product,
    isSeed,
    unit,
    contracted,
    withdrawn,
    remaining,
    booked,
]: BalanceRow): Balance {
    return {
        productCode,
        product,
        isSeed: isSeed === 1,
        unit,
        contracted: fromThousandths(contracted),
        withdrawn: fromThousandths(withdrawn),
        remaining: fromThousandths(remaining),
        booked: fromThousandths(booked),
        freeToBook: fromThousandths(Math.max(remaining - booked, 0)),
    };
}
