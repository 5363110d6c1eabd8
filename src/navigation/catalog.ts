import type {FunctionLink} from '../../domain/links';
import type {IconName} from '../components/Icon';
import type {Texts} from '../locales/texts';
import type {Tone} from '../styles/theme';
import type {ScreenTaking} from './screens';

export const SECTION_TONES = {
    financial: 'info',
    inputs: 'primary',
    harvest: 'warning',
    knowledge: 'info',
    profile: 'primary',
    account: 'primary',
    cooperative: 'warning',
} satisfies Record<string, Tone>;

export type Section = keyof typeof SECTION_TONES;

export interface AppFunction {
    link: FunctionLink;
    section: Section;
    icon: IconName;
    screen: ScreenTaking<object>;
    /** Opens for a link that goes on with a record's id. */
    recordScreen?: ScreenTaking<{id: string}>;
    /** The keywords are other words that a member might search for. */
    wording(texts: Texts): {title: string; hint: string; keywords: string};
}

/** Everything that a member can do, in menu order. The menus, the search and notification links all read it. */
export const CATALOG: AppFunction[] = [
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
    {
        link: 'fund-requests',
        section: 'financial',
        icon: 'hand-coin-outline',
        screen: 'Financial/FundRequest',
        recordScreen: 'Financial/FundRequest/Detail',
        wording: texts => texts.fundRequests,
    },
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
    {
        link: 'balances',
        section: 'inputs',
        icon: 'seed-outline',
        screen: 'Operational/Balance',
        wording: texts => texts.balance,
    },
    {
        link: 'seed-pickups',
        section: 'inputs',
        icon: 'calendar-check-outline',
        screen: 'Operational/SeedPickup',
        recordScreen: 'Operational/SeedPickup/Pass',
        wording: texts => texts.pickups,
    },
    {
        link: 'fuel-requests',
        section: 'inputs',
        icon: 'gas-station-outline',
        screen: 'Operational/FuelRequest',
        recordScreen: 'Operational/FuelRequest/Detail',
        wording: texts => texts.fuelRequests,
    },
    {
        link: 'loads',
        section: 'harvest',
        icon: 'truck-outline',
        screen: 'Operational/Reception',
        wording: texts => texts.reception,
    },
    {
        link: 'tickets',
        section: 'harvest',
        icon: 'receipt-text-outline',
        screen: 'Operational/Tickets',
        wording: texts => texts.tickets,
    },
    {
        link: 'grain-stock',
        section: 'harvest',
        icon: 'silo-outline',
        screen: 'Operational/GrainStock',
        wording: texts => texts.grainStock,
    },
    {
        link: 'links',
        section: 'knowledge',
        icon: 'book-open-variant-outline',
        screen: 'Operational/ExternalContent',
        wording: texts => texts.externalContent,
    },
    {
        link: 'profile',
        section: 'profile',
        icon: 'account-outline',
        screen: 'MyArea/Profile',
        wording: texts => texts.profile,
    },
    {
        link: 'notifications',
        section: 'account',
        icon: 'bell-outline',
        screen: 'MyArea/Notifications',
        wording: texts => texts.notifications,
    },
    {
        link: 'update-requests',
        section: 'account',
        icon: 'account-edit-outline',
        screen: 'MyArea/RegistrationUpdate',
        recordScreen: 'MyArea/RegistrationUpdate/Detail',
        wording: texts => texts.updateRequests,
    },
    {
        link: 'security',
        section: 'account',
        icon: 'shield-check-outline',
        screen: 'MyArea/Security',
        wording: texts => texts.security,
    },
    {
        link: 'access',
        section: 'account',
        icon: 'account-multiple-outline',
        screen: 'MyArea/Access',
        wording: texts => texts.grants,
    },
    {
        link: 'calendar',
        section: 'cooperative',
        icon: 'calendar-month-outline',
        screen: 'MyArea/Calendar',
        wording: texts => texts.calendar,
    },
    {
        link: 'program',
        section: 'cooperative',
        icon: 'hand-heart-outline',
        screen: 'MyArea/Program',
        wording: texts => texts.program,
    },
    {
        link: 'support',
        section: 'cooperative',
        icon: 'headset',
        screen: 'MyArea/Support',
        wording: texts => texts.support,
    },
];
