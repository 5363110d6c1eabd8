export const tickets = {
    title: 'Delivery tickets',
    hint: 'Weights and discounts',
    keywords:
        'weigh ticket scale slip gross tare net moisture impurity deliveries harvest year crop soybean corn wheat',
    harvestYear: 'Harvest year',
    product: 'Product',
    allProducts: 'All products',
    none: {
        title: 'No tickets in this harvest year',
        hint: 'A ticket appears here when your load arrives at a reception unit.',
    },
    adjustedTotal: 'Total adjusted net',
    count: (count: string): string => `${count} ${count === '1' ? 'ticket' : 'tickets'}`,
    onlyLatestSaved: 'Only your latest tickets are saved on this phone.',
    statuses: {
        in_queue: 'In queue',
        sampling: 'Sampling',
        weighing: 'Weighing',
        unloaded: 'Unloaded',
        closed: 'Closed',
    },
};

export const ticket = {
    title: (number: string): string => `Ticket ${number}`,
    adjustedNet: 'Adjusted net weight',
    weighing: 'Weighing',
    gross: 'Gross',
    tare: 'Tare',
    net: 'Net',
    discounts: 'Discounts',
    causes: {moisture: 'Moisture', impurity: 'Impurity'},
    overLimit: (points: string, limit: string): string =>
        `${points} ${points === '1' ? 'point' : 'points'} over ${limit}%`,
    shareOfNet: (share: string): string => `${share}% of net`,
    withinLimit: (limit: string): string => `No discount up to ${limit}%`,
    rounding: 'The weight is rounded once, at the end, so a line may differ from your own sum by up to 1 kg.',
    waitingFor: {
        sample: 'Waiting for the sample',
        gross: 'Waiting for the loaded weight',
        tare: 'Waiting for the empty weight',
    },
    notRecorded: 'Not recorded',
    load: 'Load',
    member: 'Member',
    unit: 'Unit',
    plate: 'Plate',
};
