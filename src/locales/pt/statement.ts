import type * as en from '../en';

export const availableBalance: typeof en.availableBalance = {
    title: 'Saldo disponível',
    held: (amount, transfers) =>
        transfers === 1
            ? `${amount} retidos para uma transferência`
            : `${amount} retidos para ${transfers} transferências`,
    nothingHeld: 'Nenhuma transferência pendente',
};

export const statement: typeof en.statement = {
    title: 'Extrato',
    hint: 'Débitos, créditos e saldo',
    keywords: 'conta corrente dinheiro lançamentos histórico movimentação pagamentos depósitos disponível',
    days: days => `${days} dias`,
    chooseDates: 'Período',
    from: 'De',
    to: 'Até',
    account: 'Conta',
    credits: 'Créditos',
    debits: 'Débitos',
    credit: 'Crédito',
    debit: 'Débito',
    balance: amount => `Saldo ${amount}`,
    none: {title: 'Nenhum lançamento neste período', hint: 'Escolha outras datas para ver lançamentos anteriores.'},
};
