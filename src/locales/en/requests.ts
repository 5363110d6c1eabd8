export const requests = {
    review: 'Review',
    summaryTitle: 'Check and send',
    checkFirst: 'Not sent yet. Check the details, since they cannot be edited afterwards.',
    send: 'Send request',
    requested: 'Requested',
    lastUpdate: 'Last update',
    staffNote: 'Note from the cooperative',
};
