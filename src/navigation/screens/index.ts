import {FinancialScreen} from '../../screens/Financial/FinancialScreen';
import {HomeScreen} from '../../screens/Home/HomeScreen';
import {MyAreaScreen} from '../../screens/MyArea/MyAreaScreen';
import {NotificationsScreen} from '../../screens/MyArea/Notifications/NotificationsScreen';
import {SupportScreen} from '../../screens/MyArea/Support/SupportScreen';
import {OnboardingScreen} from '../../screens/Onboarding/OnboardingScreen';
import {BalanceScreen} from '../../screens/Operational/Balance/BalanceScreen';
import {ProductScreen} from '../../screens/Operational/Balance/ProductScreen';
import {OperationalScreen} from '../../screens/Operational/OperationalScreen';
import {ChooseSeedsScreen} from '../../screens/Operational/SeedPickup/Booking/ChooseSeedsScreen';
import {ChooseTimeScreen} from '../../screens/Operational/SeedPickup/Booking/ChooseTimeScreen';
import {ReviewScreen} from '../../screens/Operational/SeedPickup/Booking/ReviewScreen';
import {ChangeDriverScreen} from '../../screens/Operational/SeedPickup/Pass/ChangeDriverScreen';
import {ChangeTimeScreen} from '../../screens/Operational/SeedPickup/Pass/ChangeTimeScreen';
import {PassScreen} from '../../screens/Operational/SeedPickup/Pass/PassScreen';
import {PickupsScreen} from '../../screens/Operational/SeedPickup/PickupsScreen';
import {ActivationScreen} from '../../screens/SignIn/ActivationScreen';
import {CodePromptScreen} from '../../screens/SignIn/SecondFactor/CodePromptScreen';
import {SecondFactorScreen} from '../../screens/SignIn/SecondFactor/SecondFactorScreen';
import {UnlockScreen} from '../../screens/SignIn/SecondFactor/UnlockScreen';
import {SignInScreen} from '../../screens/SignIn/SignInScreen';
import type {ScreenDefinition} from '../screenDefinition';
import {requestsScreens} from './requests';
import {moneyScreens} from './money';
import {marketScreens} from './market';
import {harvestScreens} from './harvest';
import {accessScreens} from './access';
import {profileScreens} from './profile';
import {cooperativeScreens} from './cooperative';

/** For a screen that has a top bar, and its heading in the page. */
const blank = (): string => '';

export const SCREENS = {
    Onboarding: {component: OnboardingScreen},
    SignIn: {component: SignInScreen},
    'SignIn/Activation': {component: ActivationScreen, title: blank},
    'SignIn/SecondFactor': {component: SecondFactorScreen, title: blank},
    'SignIn/Unlock': {component: UnlockScreen, title: blank},
    'SignIn/CodePrompt': {component: CodePromptScreen, title: blank},

    Home: {component: HomeScreen, hasBand: true},

    Financial: {component: FinancialScreen, title: texts => texts.tabs.Financial},

    Operational: {component: OperationalScreen, title: texts => texts.tabs.Operational},
    'Operational/Balance': {component: BalanceScreen, title: texts => texts.balance.title},
    'Operational/Balance/Product': {component: ProductScreen, title: blank},
    'Operational/SeedPickup': {component: PickupsScreen, title: texts => texts.pickups.title},
    'Operational/SeedPickup/ChooseSeeds': {component: ChooseSeedsScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/ChooseTime': {component: ChooseTimeScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/Review': {component: ReviewScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/Pass': {component: PassScreen, title: texts => texts.pass.title},
    'Operational/SeedPickup/ChangeTime': {component: ChangeTimeScreen, title: texts => texts.pass.changeTime},
    'Operational/SeedPickup/ChangeDriver': {component: ChangeDriverScreen, title: texts => texts.driver.title},

    MyArea: {component: MyAreaScreen, title: texts => texts.tabs.MyArea},
    'MyArea/Notifications': {component: NotificationsScreen, title: texts => texts.notifications.title},
    'MyArea/Support': {component: SupportScreen, title: texts => texts.support.title},
    ...moneyScreens,
    ...requestsScreens,
    ...marketScreens,
    ...harvestScreens,
    ...accessScreens,
    ...profileScreens,
    ...cooperativeScreens,
} satisfies Record<string, ScreenDefinition>;

export type ScreenId = keyof typeof SCREENS;

/** What a screen's component takes: its props, or nothing. */
export type PropsArgument<Id extends ScreenId> = Parameters<(typeof SCREENS)[Id]['component']>;

/** The screens that can be opened with these props. */
export type ScreenTaking<Props> = {
    [Id in ScreenId]: (typeof SCREENS)[Id]['component'] extends (props: Props) => unknown ? Id : never;
}[ScreenId];
