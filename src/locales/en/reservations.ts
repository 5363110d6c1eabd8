export const reservations = {
    title: 'Reservations',
    hint: 'Credit and products set aside',
    keywords: 'reserve reserved order limit held',
    active: 'Set aside for you',
    past: 'Past',
    statuses: {active: 'Active', consumed: 'Consumed', cancelled: 'Cancelled'},
    none: {title: 'No reservations', hint: 'Ask your unit to set credit or products aside for the season.'},
};
