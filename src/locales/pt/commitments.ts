import type * as en from '../en';

export const commitments: typeof en.commitments = {
    title: 'Compromissos',
    hint: 'Vencimentos a pagar e a receber',
    keywords: 'contas dívidas devo parcelas títulos boletos duplicatas vencidos atrasados',
    all: 'Todos',
    kinds: {payable: 'A pagar', receivable: 'A receber'},
    settledKinds: {payable: 'Pagamento', receivable: 'Recebimento'},
    headings: {overdue: 'Vencidos', open: 'A vencer', paid: 'Liquidados'},
    statuses: {overdue: 'Vencido', open: 'Em aberto', paid: 'Pago'},
    dueOn: (amount, day) => `${amount} a vencer em ${day}`,
    overdueSince: (amount, day) => `${amount} em atraso desde ${day}`,
    none: {all: 'Nenhum compromisso', payable: 'Nada a pagar', receivable: 'Nada a receber'},
    noneHint: 'Parcelas e vendas aparecem aqui quando a cooperativa as registra.',
};
