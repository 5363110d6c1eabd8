import type {AppFunction} from '.';

export const marketFunctions: AppFunction[] = [
    {
        link: 'surplus',
        section: 'financial',
        icon: 'chart-pie',
        screen: 'Financial/Surplus',
        wording: texts => texts.surplus,
    },
    {
        link: 'market',
        section: 'financial',
        icon: 'chart-line',
        screen: 'Financial/Market',
        recordScreen: 'Financial/Market/Article',
        wording: texts => texts.market,
    },
];
