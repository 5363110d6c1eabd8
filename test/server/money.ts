import {randomUUID} from 'node:crypto';
import {addAccount, nextCodeOf} from './accounts';
import {newCooperative} from './cooperative';
import {importFile} from './imports';

const ENTRY = {date: '2027-01-06', description: 'Wheat sale', amount: '1000'};
const COMMITMENT = {description: 'Fertiliser', due_date: '2027-01-15', amount: '100', kind: 'payable', status: 'open'};
const RESERVATION = {item: 'Urea', quantity: '12', status: 'active'};
const BANK_ACCOUNT = {
    reference: 'B1',
    label: 'Farm account',
    bank: 'Banco do Campo',
    branch: '0703',
    number: '80447-1',
};

/** One member's money, as the ERP, the office and the member reach it. A row names only the cells that matter. */
export function financesOf(cooperative, member) {
    const importer =
        (kind, usualCells) =>
        (...rows) =>
            importFile(
                cooperative,
                kind,
                rows.map(row => ({registration: member.registration, reference: randomUUID(), ...usualCells, ...row})),
            );
    const reader =
        path =>
        async (query = {}) =>
            (await member.get(path).query(query).expect(200)).body;

    return {
        cooperative,
        member,
        importEntries: importer('ledger', ENTRY),
        importCommitments: importer('commitments', COMMITMENT),
        importReservations: importer('reservations', RESERVATION),
        importBankAccounts: importer('bank-accounts', BANK_ACCOUNT),
        statement: reader('/statement'),
        commitments: reader('/commitments'),
        reservations: reader('/reservations'),
        bankAccounts: reader('/bank-accounts'),
        transfers: reader('/transfers'),
    };
}

/** A new member with nothing in their account. */
export function newFinances(cooperative = newCooperative(), details = {}) {
    return financesOf(cooperative, addAccount(cooperative, details));
}

/** Gives the member R$ 1,000 and a bank account to send it to. */
export async function readyToTransfer(finances = newFinances()) {
    const {cooperative, member} = finances;
    await finances.importEntries({description: 'Opening balance'}).expect(200);
    await finances.importBankAccounts({}).expect(200);
    const [account] = (await finances.bankAccounts()).items;

    const transfer = ({code = nextCodeOf(cooperative, member), ...draft} = {}) =>
        member.post('/transfers', {bankAccountId: account.id, amountCents: 600_00, code, ...draft});

    return {
        ...finances,
        account,
        /** Asks for R$ 600 with a fresh code, unless told otherwise. */
        transfer,
        addTransfer: async (draft = {}) => (await transfer(draft).expect(201)).body,
        answer: ({id}, body) => cooperative.office.patch(`/admin/transfers/${id}`, body),
    };
}

/** Follows a list's cursors to its end. */
export async function allItems(readPage) {
    const items = [];
    let cursor;
    do {
        const page = await readPage({cursor});
        items.push(...page.items);
        cursor = page.nextCursor;
    } while (cursor);
    return items;
}
