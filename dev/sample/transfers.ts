import type {DateTime} from 'luxon';
import {listOf} from '../../domain/lists';
import {bankAccountSchema, transferSchema} from '../../domain/transfers';
import {nextCodeOf} from './authenticator';
import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, OTTO} from './people';
import {on, type Timeline} from './timeline';

const FARM_ACCOUNT = {en: 'Farm account', pt: 'Conta da fazenda'};
const SAVINGS = {en: 'Savings', pt: 'Poupança'};
const PLANTER_REPAIR = {en: 'Planter repair', pt: 'Conserto da plantadeira'};
const CALLED_OFF = {en: 'Cancelled as you asked by phone.', pt: 'Cancelada a seu pedido, por telefone.'};

const BANK_ACCOUNTS = [
    {person: HELENA, label: FARM_ACCOUNT, bank: 'Banco do Campo', branch: '0703', number: '80447-1'},
    {person: HELENA, label: SAVINGS, bank: 'Banco Araucária', branch: '0299', number: '31902-6'},
    {person: OTTO, label: FARM_ACCOUNT, bank: 'Banco do Campo', branch: '0703', number: '77318-0'},
    {
        person: COMPANY,
        label: {en: 'Main account', pt: 'Conta movimento'},
        bank: 'Banco Araucária',
        branch: '1184',
        number: '20560-3',
    },
];

interface Request {
    label: string;
    amountCents: number;
    note?: string;
}

/** Helena has one transfer in each status. */
export function transfers(cooperative: Cooperative, {at, beginning, now, day}: Timeline): void {
    const {language} = cooperative;
    const helena = cooperative.member(HELENA);

    function transfer(moment: DateTime, {label, ...draft}: Request, answer?: object): void {
        at(moment, async () => {
            const accounts = listOf(bankAccountSchema).parse(await helena.get('/bank-accounts'));
            const bankAccountId = accounts.items.find(account => account.label === label)?.id;
            const body = {bankAccountId, ...draft, ...nextCodeOf(cooperative.context, HELENA)};
            const {id} = transferSchema.parse(await helena.post('/transfers', body));
            if (answer) {
                at(moment.plus({hours: 2}), () => cooperative.office.patch(`/admin/transfers/${id}`, answer));
            }
        });
    }

    const rows = BANK_ACCOUNTS.map(({person, label, ...cells}) => ({
        registration: person.registration,
        reference: cells.number,
        label: label[language],
        ...cells,
    }));
    at(beginning, () => cooperative.importRows('bank-accounts', rows));

    transfer(
        on(day(-34), '10:12'),
        {label: SAVINGS[language], amountCents: 30_000_00},
        {status: 'rejected', staffNote: CALLED_OFF[language]},
    );
    transfer(
        on(day(-20), '08:47'),
        {label: FARM_ACCOUNT[language], amountCents: 10_000_00},
        {status: 'done', reference: 'TED-5521'},
    );
    transfer(now.minus({hours: 2}), {
        label: FARM_ACCOUNT[language],
        amountCents: 2_500_00,
        note: PLANTER_REPAIR[language],
    });
}
