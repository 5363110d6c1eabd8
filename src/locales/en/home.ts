export const home = {
    greetings: {morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,'},
    notifications: (unread: number): string => `Notifications, ${unread} unread`,
    search: 'Search services',
    noMatch: (typed: string): string => `Nothing matches “${typed}”`,
    noMatchHint: 'Try another word, such as seed, statement or diesel.',
    nextPickup: 'Next seed pickup',
    yourSeed: 'Your seed',
    yourSeedHint: 'See what is left and book a time to collect it',
    myBalance: 'My balance',
    today: 'Today',
};
