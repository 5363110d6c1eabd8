export const availableBalance = {
    title: 'Available balance',
    held: (amount: string, transfers: number): string =>
        transfers === 1 ? `${amount} held for a pending transfer` : `${amount} held for ${transfers} pending transfers`,
    nothingHeld: 'Nothing held for transfers',
};

export const statement = {
    title: 'Statement',
    hint: 'Debits, credits and balance',
    keywords: 'account money entries history transactions movements payments deposits available',
    days: (days: number): string => `${days} days`,
    chooseDates: 'Choose dates',
    from: 'From',
    to: 'To',
    account: 'Account',
    credits: 'Credits',
    debits: 'Debits',
    credit: 'Credit',
    debit: 'Debit',
    balance: (amount: string): string => `Balance ${amount}`,
    none: {title: 'No entries in this period', hint: 'Choose other dates to see earlier entries.'},
};
