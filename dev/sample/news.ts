import type {Cooperative} from './cooperative';
import {on, type Timeline} from './timeline';

const ARTICLES = [
    {
        code: 'soybean-dollar',
        workdaysAgo: 0,
        time: '08:15',
        title: 'Soybean firms as the dollar passes R$ 5.40',
        paragraphs: [
            'A stronger dollar and steady demand at the port lifted soybean by one real a bag this morning, to R$ 128.50.',
            'Buyers are covering their next shipments before the bulk of the crop arrives. Freight usually rises at the peak of the harvest, which takes back part of any gain at the farm gate.',
            'The trading desk suggests selling in parts. Members with grain in storage can fix a price on weekdays, from 09:00 to 16:00.',
        ],
    },
    {
        code: 'corn-supply',
        workdaysAgo: 0,
        time: '07:30',
        title: 'Corn eases with feed mills well stocked',
        paragraphs: [
            'Feed mills in the region have bought for the coming weeks, and bids slipped to R$ 61.20 a bag.',
            'Attention now turns to the planting of the second crop. A late start would shorten supply and support prices.',
        ],
    },
    {
        code: 'wheat-premium',
        workdaysAgo: 1,
        time: '16:40',
        title: 'Mills pay a premium for bread wheat',
        paragraphs: [
            'Lots with a test weight of 78 or more are earning up to R$ 4.00 a bag above the day’s quote.',
            'Ask your unit for the grading of the wheat that you have in storage.',
        ],
    },
    {
        code: 'fertiliser-barter',
        workdaysAgo: 3,
        time: '10:00',
        title: 'Fertiliser costs fewer bags than a year ago',
        paragraphs: [
            'A tonne of 08-20-20 now takes 24 bags of soybean, against 27 at this time last year.',
            'Barter contracts for the next season are open at every unit.',
        ],
    },
];

export function news({office}: Cooperative, {at, workday}: Timeline): void {
    for (const {code, workdaysAgo, time, title, paragraphs} of ARTICLES) {
        const article = {title, body: paragraphs.join('\n\n')};
        at(on(workday(-workdaysAgo), time), () => office.put(`/admin/news/${code}`, article));
    }
}
