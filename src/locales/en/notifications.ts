export const notifications = {
    title: 'Notifications',
    hint: 'Answers and notices',
    keywords: 'messages alerts notices inbox unread',
    none: {
        title: 'No notifications yet',
        hint: 'You will hear here when the cooperative answers a request or changes a pickup.',
    },
    unread: 'New',
    newCount: (count: number): string => `${count} new`,
    readAll: 'Read all',
    alertsOff: 'Alerts are off on this phone, so you will get no pickup reminders.',
    openSettings: 'Open settings',
};
