export const requests = {
    review: 'Review',
    summaryTitle: 'Check and send',
    checkFirst: 'Not sent yet. Check the details, since they cannot be edited afterwards.',
    send: 'Send request',
    requested: 'Requested on',
    statusSince: (status: string): string => `${status} on`,
    staffNote: 'Note from the cooperative',
};
