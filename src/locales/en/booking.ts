export const booking = {
    title: 'Book seed pickup',
    shortTitle: 'Book pickup',
    what: 'What goes on the truck?',
    quantityOf: (product: string): string => `Quantity of ${product}`,
    less: (product: string): string => `Less ${product}`,
    more: (product: string): string => `More ${product}`,
    all: 'All',
    allOf: (product: string): string => `All of ${product}`,
    onlyFree: (quantity: string): string => `You have only ${quantity} free to book`,
    oneTrip: (seeds: number): string => (seeds === 1 ? '1 seed' : `${seeds} seeds, one trip`),
    chooseTime: 'Choose a time',
    review: 'Review',
    check: 'Check and confirm',
    confirm: 'Confirm pickup',
    balanceChanged: 'Your balance has changed, and no longer covers this pickup.',
    checkQuantities: 'Check quantities',
    chooseAnotherTime: 'Choose another time',
    noContract: {
        title: 'No seed contract',
        hint: 'You can book a pickup once the cooperative records your seed contract.',
    },
    allBooked: {
        title: 'All your seed is booked',
        hint: 'To collect it differently, change or cancel one of your pickups.',
    },
    allWithdrawn: {
        title: 'All your seed is collected',
        hint: 'If you need more, the cooperative can extend your contract.',
    },
};

export const slots = {
    where: 'Where?',
    when: 'When?',
    unit: (name: string): string => `${name} unit`,
    lastUnit: 'Where you collected last time',
    changeUnit: 'Change',
    partsOfDay: {morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening'},
    full: 'Full',
    roomInDay: (places: number): string => `${places} left`,
    roomInSlot: (places: number): string => (places === 1 ? 'Last place' : `${places} places left`),
    deadline: (when: string): string => `You can change or cancel until ${when}.`,
    tooNear: 'This time is less than 24 hours away. Once booked, it cannot be changed or cancelled in the app.',
    none: {title: 'No open times', hint: 'The cooperative has not opened pickup times for the next 30 days.'},
    allFull: {
        title: 'No room at this unit',
        hint: 'Every time in the next 30 days is taken. Try another unit, or look again later.',
    },
};

export const driver = {
    title: 'Driver',
    question: 'Who collects?',
    member: 'I will',
    driver: 'A driver',
    name: 'Driver’s name',
    plate: 'Vehicle plate (optional)',
};
