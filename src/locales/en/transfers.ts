export const transfers = {
    title: 'Transfers',
    hint: 'Send money to your saved accounts',
    keywords: 'bank withdraw wire pix ted pay receipt',
    statuses: {pending: 'Pending', done: 'Done', rejected: 'Rejected'},
    none: {title: 'No transfers yet', hint: 'Send money from your account at the cooperative to your bank.'},
    to: 'To',
    bank: 'Bank',
    note: 'Note',
};

export const newTransfer = {
    title: 'New transfer',
    destination: 'Destination account',
    accountProblems: {required: 'Choose an account', unknownAccount: 'That account has changed. Choose again.'},
    noAccounts: {
        title: 'No saved accounts',
        hint: 'For your safety, only the cooperative can add a bank account. Ask them to add yours.',
    },
    amount: 'Amount',
    available: (amount: string): string => `${amount} available`,
    exceedsBalance: 'This is more than you have available',
    onlyAvailable: (amount: string): string => `Your available balance is ${amount}`,
    note: 'Note (optional)',
    review: 'Review',
    check: 'You are about to send',
    askForCode: 'Next, we ask for the code from your authenticator.',
    mayBeSent: 'This transfer may have gone through. Confirm it again to find out: it will not be sent twice.',
    confirm: 'Confirm transfer',
    purpose: (amount: string, account: string): string => `You are sending ${amount} to ${account}.`,
};

export const receipt = {
    title: 'Receipt',
    captions: {pending: 'Transfer requested', done: 'Transfer completed', rejected: 'Transfer not made'},
    requested: 'Requested',
    completed: 'Completed',
    answered: 'Answered',
    reference: 'Reference',
    from: 'From',
    status: 'Status',
    outlooks: {
        pending: 'We will let you know when the cooperative completes it.',
        done: 'The money was sent, and the debit is on your statement.',
        rejected: 'The amount is available in your account again.',
    },
    share: 'Share receipt',
};
