import {fieldCodesOf} from '../../../domain/errors';
import {pageOf} from '../../../domain/lists';
import {draftWithin, newTransferSchema, type TransferDraft, transferSchema} from '../../../domain/transfers';
import type {Context} from '../../context';
import {invalid} from '../../http/errors';
import {idParamsSchema} from '../../http/idParams';
import {sequenceQuerySchema} from '../../http/paging';
import {idempotentRoute, memberRoute, type Route} from '../../http/route';
import {bankAccountQueries, type BankAccountRow} from '../bankAccounts/queries';
import {ledgerQueries} from '../ledger/queries';
import {codeChecker} from '../secondFactor/codeChecker';
import {transferQueries} from './queries';

export function transferRoutes(context: Context): Route[] {
    const transfers = transferQueries(context);
    const accounts = bankAccountQueries(context);
    const ledger = ledgerQueries(context);
    const checkCode = codeChecker(context);

    /** Gives the destination of a transfer that can be made, and refuses any other. */
    function checkDraft(memberId: string, draft: TransferDraft): BankAccountRow {
        const account = accounts.activeOf(memberId).find(({id}) => id === draft.bankAccountId);
        if (!account) {
            throw invalid({bankAccountId: 'unknownAccount'});
        }
        const {error} = draftWithin(ledger.balanceOf(memberId).availableCents).safeParse(draft);
        if (error) {
            throw invalid(fieldCodesOf(error));
        }
        return account;
    }

    return [
        idempotentRoute({
            path: '/transfers',
            summary: "Ask for a transfer to one of the member's bank accounts",
            body: newTransferSchema,
            reply: transferSchema,
            confirm({memberId, body}) {
                // A code works once, so none is spent on a transfer that is going to be refused.
                checkDraft(memberId, body);
                checkCode(memberId, body.code);
            },
            handle({memberId, body}) {
                const account = checkDraft(memberId, body);
                return transfers.add(memberId, body, account);
            },
        }),
        memberRoute({
            method: 'get',
            path: '/transfers',
            summary: "The member's transfers, newest first",
            query: sequenceQuerySchema,
            reply: pageOf(transferSchema),
            handle: ({memberId, query}) => transfers.pageOf(memberId, query.cursor),
        }),
        memberRoute({
            method: 'get',
            path: '/transfers/:id',
            summary: "One of the member's transfers",
            params: idParamsSchema,
            reply: transferSchema,
            handle: ({memberId, params}) => transfers.own(memberId, params.id),
        }),
    ];
}
