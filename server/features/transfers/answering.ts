import type {Language} from '../../../domain/languages';
import type {TransferStatus} from '../../../domain/transfers';
import {type Context, today} from '../../context';
import {invalid, Refusal} from '../../http/errors';
import {ledgerPosting} from '../ledger/posting';
import {memberLanguage} from '../members/memberLanguage';
import {notifier} from '../notifications/notifier';
import {checkMove, type Moves} from '../queues/queues';
import {doneNotice, rejectedNotice} from './notices';
import {transferQueries} from './queries';
import {receiptCodeOf, toTransfer, type TransferRow} from './rows';
import type {Answer} from './schemas';

const MOVES: Moves<TransferStatus> = {pending: ['done', 'rejected'], done: [], rejected: []};

const ENTRY_DESCRIPTION: Record<Language, string> = {en: 'Transfer', pt: 'Transferência'};

/** Completes or rejects a transfer, and tells the member. It makes several writes, so call it in a transaction. */
export function transferAnswering(context: Context): (id: string, answer: Answer) => TransferRow {
    const transfers = transferQueries(context);
    const ledger = ledgerPosting(context);
    const languageOfMember = memberLanguage(context);
    const notify = notifier(context);

    /** The hold on the amount ends here, so the ledger has to have a debit that belongs to this transfer alone. */
    function ensureDebit(transfer: TransferRow, reference: string): void {
        const {memberId} = transfer;
        const paidAlready = transfers.paidBy({memberId, reference});
        if (paidAlready) {
            const message = `This entry already paid transfer ${receiptCodeOf(paidAlready)}.`;
            throw new Refusal('invalid', {fields: {reference: 'referenceUsed'}, message});
        }

        const amount = -transfer.amountCents;
        const entry = ledger.find({memberId, reference});
        if (entry && entry.amount !== amount) {
            const message = "The member's entry with this reference is not a debit of the transfer's amount.";
            throw new Refusal('invalid', {fields: {reference: 'amountDiffers'}, message});
        }
        if (!entry) {
            const date = today(context);
            const description = `${ENTRY_DESCRIPTION[languageOfMember(memberId)]} ${receiptCodeOf(transfer)}`;
            ledger.save({memberId, reference, date, description, amount});
            ledger.addUpFrom(memberId, date);
        }
    }

    function complete(transfer: TransferRow, {reference, staffNote}: Answer): TransferRow {
        if (!reference) {
            throw invalid({reference: 'required'});
        }
        ensureDebit(transfer, reference);
        const done = transfers.recordOutcome({id: transfer.id, status: 'done', staffNote, reference});
        notify(done.memberId, doneNotice(toTransfer(done)));
        return done;
    }

    function reject({id}: TransferRow, {staffNote}: Answer): TransferRow {
        const rejected = transfers.recordOutcome({id, status: 'rejected', staffNote, reference: null});
        notify(rejected.memberId, rejectedNotice(toTransfer(rejected)));
        return rejected;
    }

    return (id, answer) => {
        const transfer = transfers.byId(id);
        checkMove(MOVES, transfer.status, answer.status);
        return answer.status === 'done' ? complete(transfer, answer) : reject(transfer, answer);
    };
}
