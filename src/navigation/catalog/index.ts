import type {IconName} from '../../components/Icon';
import type {Texts} from '../../locales/texts';
import type {Tone} from '../../styles/theme';
import type {ScreenId, ScreenTaking} from '../screens';
import {requestsFunctions} from './requests';
import {moneyFunctions} from './money';
import {marketFunctions} from './market';
import {harvestFunctions} from './harvest';
import {accessFunctions} from './access';
import {profileFunctions} from './profile';
import {cooperativeFunctions} from './cooperative';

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
    /** What notifications call it. */
    link: string;
    section: Section;
    icon: IconName;
    screen: ScreenTaking<object>;
    /** Opens for a link that goes on with a record's id. */
    recordScreen?: ScreenTaking<{id: string}>;
    /** The keywords are other words that a member might search for. */
    wording(texts: Texts): {title: string; hint: string; keywords: string};
}

const SEED_FUNCTIONS: AppFunction[] = [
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
];

/** Everything that a member can do, in menu order. The menus, the search and notification links all read it. */
export const CATALOG: AppFunction[] = [
    ...moneyFunctions,
    ...requestsFunctions.filter(({section}) => section === 'financial'),
    ...marketFunctions,
    ...SEED_FUNCTIONS,
    ...harvestFunctions,
    {
        link: 'notifications',
        section: 'account',
        icon: 'bell-outline',
        screen: 'MyArea/Notifications',
        wording: texts => texts.notifications,
    },
    ...requestsFunctions.filter(({section}) => section !== 'financial'),
    ...profileFunctions,
    ...accessFunctions,
    ...cooperativeFunctions,
    {
        link: 'support',
        section: 'cooperative',
        icon: 'headset',
        screen: 'MyArea/Support',
        wording: texts => texts.support,
    },
];

const LINK = /^([a-z-]+)(?:\/([\w-]+))?$/;

export function targetOfLink(link: string): {screen: ScreenId; props: object; icon: IconName} | undefined {
    const [, name, id] = LINK.exec(link) ?? [];
    const appFunction = CATALOG.find(candidate => candidate.link === name);
    const screen = id ? appFunction?.recordScreen : appFunction?.screen;
    return appFunction && screen && {screen, props: id ? {id} : {}, icon: appFunction.icon};
}
