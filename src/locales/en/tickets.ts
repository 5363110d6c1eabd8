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
    delivered: 'Delivered, after discounts',
    count: 'Tickets',
    onlyLatestSaved: 'Only your latest tickets are saved on this phone.',
    ofBagSize: (bags: string, size: string): string => `${bags} of ${size}`,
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
    rounding: 'Only the adjusted weight is rounded, so a discount may be up to 1 kg from your own sum.',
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
