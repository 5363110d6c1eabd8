export const support = {
    title: 'Support channels',
    hint: 'Call or write to the cooperative',
    keywords: 'help contact phone call email e-mail talk question',
    contact: 'Contact support',
    intro: {
        title: 'How can we help?',
        text: 'Have your registration number at hand. Never give anyone your password or your 6-digit code.',
    },
    none: {title: 'No support channels yet', hint: 'Until the cooperative lists them here, ask at your unit.'},
    cannotOpen: {
        phone: (number: string): string => `This device cannot make the call. Dial ${number}.`,
        email: (address: string): string => `No mail app opened. Write to ${address}.`,
    },
    copy: 'Copy',
};
