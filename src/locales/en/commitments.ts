export const commitments = {
    title: 'Commitments',
    hint: 'What is due, to pay and to receive',
    keywords: 'bills debts owe instalments installments payables receivables overdue late invoices',
    all: 'All',
    kinds: {payable: 'To pay', receivable: 'To receive'},
    settledKinds: {payable: 'Payment', receivable: 'Income'},
    headings: {overdue: 'Overdue', open: 'Upcoming', paid: 'Settled'},
    statuses: {overdue: 'Overdue', open: 'Open', paid: 'Paid'},
    dueOn: (amount: string, day: string): string => `${amount} due on ${day}`,
    overdueSince: (amount: string, day: string): string => `${amount} overdue since ${day}`,
    none: {all: 'No commitments', payable: 'Nothing to pay', receivable: 'Nothing to receive'},
    noneHint: 'Instalments and sales show here once the cooperative records them.',
};
