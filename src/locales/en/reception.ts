export const reception = {
    title: 'Harvest reception',
    hint: 'Your loads and your family’s',
    keywords: 'loads truck lorry queue line unloading sampling weighing scale family group nearest unit silo grain',
    familyGroup: 'Family group',
    sharedByNobody: 'Nobody shares loads with you',
    sharedByOne: (name: string): string => `${name} shares loads with you`,
    sharedByMany: (count: number): string => `${count} members share loads with you`,
    member: 'Member',
    allMembers: 'All members',
    you: 'You',
    status: 'Status',
    anyStatus: 'Any status',
    loadsToday: 'Loads today',
    atTheUnit: 'At the unit',
    delivered: 'Delivered',
    none: {
        title: 'No loads in the last 7 days',
        hint: 'A load appears here when the truck arrives at a reception unit.',
    },
    noMatch: {title: 'No loads with this status', hint: 'Choose Any status to see them all.'},
    atReception: (count: number): string => `${count} ${count === 1 ? 'load' : 'loads'} at reception`,
    stages: {
        in_queue: 'in the queue',
        sampling: 'being sampled',
        weighing: 'being weighed',
        unloaded: 'unloaded',
        closed: 'closed',
    },
    atStage: (count: number, stage: string): string => (count === 1 ? `one is ${stage}` : `${count} are ${stage}`),
};

export const receptionUnits = {
    title: 'Reception units',
    shortTitle: 'Units',
    nearestUnit: 'Nearest reception unit',
    findIt: 'Find it from where you are',
    others: 'Other units',
    distance: (kilometres: string): string => `${kilometres} km`,
    locating: 'Finding where you are…',
    noPosition:
        'We could not get your location, so here are all the units. Allow it in your phone’s settings to see the nearest.',
    straightLine: 'Distances are in a straight line. Your location is not stored.',
    none: {
        title: 'No reception units yet',
        hint: 'The units that receive grain appear here once the cooperative lists them.',
    },
};
