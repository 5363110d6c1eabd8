import type {AppFunction} from '.';

export const moneyFunctions: AppFunction[] = [
    {
        link: 'statement',
        section: 'financial',
        icon: 'format-list-bulleted',
        screen: 'Financial/Statement',
        wording: texts => texts.statement,
    },
    {
        link: 'commitments',
        section: 'financial',
        icon: 'calendar-clock-outline',
        screen: 'Financial/Commitments',
        wording: texts => texts.commitments,
    },
    {
        link: 'transfers',
        section: 'financial',
        icon: 'swap-horizontal',
        screen: 'Financial/Transfers',
        recordScreen: 'Financial/Transfers/Receipt',
        wording: texts => texts.transfers,
    },
    {
        link: 'reservations',
        section: 'financial',
        icon: 'bookmark-outline',
        screen: 'Financial/Reservations',
        wording: texts => texts.reservations,
    },
];
