import {CommitmentsScreen} from '../screens/Financial/Commitments/CommitmentsScreen';
import {FinancialScreen} from '../screens/Financial/FinancialScreen';
import {FundFormScreen} from '../screens/Financial/FundRequest/FundFormScreen';
import {FundRequestScreen} from '../screens/Financial/FundRequest/FundRequestScreen';
import {FundRequestsScreen} from '../screens/Financial/FundRequest/FundRequestsScreen';
import {ArticleScreen} from '../screens/Financial/Market/ArticleScreen';
import {MarketScreen} from '../screens/Financial/Market/MarketScreen';
import {ReservationsScreen} from '../screens/Financial/Reservations/ReservationsScreen';
import {StatementScreen} from '../screens/Financial/Statement/StatementScreen';
import {SurplusScreen} from '../screens/Financial/Surplus/SurplusScreen';
import {NewTransferScreen} from '../screens/Financial/Transfers/NewTransferScreen';
import {ReceiptScreen} from '../screens/Financial/Transfers/ReceiptScreen';
import {TransfersScreen} from '../screens/Financial/Transfers/TransfersScreen';
import {TransferSummaryScreen} from '../screens/Financial/Transfers/TransferSummaryScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {AccessScreen} from '../screens/MyArea/Access/AccessScreen';
import {ChooseAccessScreen} from '../screens/MyArea/Access/ChooseAccessScreen';
import {FindPersonScreen} from '../screens/MyArea/Access/FindPersonScreen';
import {CalendarScreen} from '../screens/MyArea/Calendar/CalendarScreen';
import {MyAreaScreen} from '../screens/MyArea/MyAreaScreen';
import {NotificationsScreen} from '../screens/MyArea/Notifications/NotificationsScreen';
import {ProfileScreen} from '../screens/MyArea/Profile/ProfileScreen';
import {ProgramScreen} from '../screens/MyArea/Program/ProgramScreen';
import {UpdateFormScreen} from '../screens/MyArea/RegistrationUpdate/UpdateFormScreen';
import {UpdateRequestScreen} from '../screens/MyArea/RegistrationUpdate/UpdateRequestScreen';
import {UpdateRequestsScreen} from '../screens/MyArea/RegistrationUpdate/UpdateRequestsScreen';
import {ChangedScreen} from '../screens/MyArea/Security/ChangedScreen';
import {ChangePasswordScreen} from '../screens/MyArea/Security/ChangePasswordScreen';
import {NewFactorScreen} from '../screens/MyArea/Security/NewFactorScreen';
import {ResetFactorScreen} from '../screens/MyArea/Security/ResetFactorScreen';
import {SecurityScreen} from '../screens/MyArea/Security/SecurityScreen';
import {SupportScreen} from '../screens/MyArea/Support/SupportScreen';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {BalanceScreen} from '../screens/Operational/Balance/BalanceScreen';
import {ProductScreen} from '../screens/Operational/Balance/ProductScreen';
import {BrowserScreen} from '../screens/Operational/ExternalContent/BrowserScreen';
import {ExternalContentScreen} from '../screens/Operational/ExternalContent/ExternalContentScreen';
import {FuelFormScreen} from '../screens/Operational/FuelRequest/FuelFormScreen';
import {FuelRequestScreen} from '../screens/Operational/FuelRequest/FuelRequestScreen';
import {FuelRequestsScreen} from '../screens/Operational/FuelRequest/FuelRequestsScreen';
import {GrainStockScreen} from '../screens/Operational/GrainStock/GrainStockScreen';
import {OperationalScreen} from '../screens/Operational/OperationalScreen';
import {ReceptionScreen} from '../screens/Operational/Reception/ReceptionScreen';
import {ReceptionUnitsScreen} from '../screens/Operational/Reception/Units/ReceptionUnitsScreen';
import {ChooseSeedsScreen} from '../screens/Operational/SeedPickup/Booking/ChooseSeedsScreen';
import {ChooseTimeScreen} from '../screens/Operational/SeedPickup/Booking/ChooseTimeScreen';
import {ReviewScreen} from '../screens/Operational/SeedPickup/Booking/ReviewScreen';
import {ChangeDriverScreen} from '../screens/Operational/SeedPickup/Pass/ChangeDriverScreen';
import {ChangeTimeScreen} from '../screens/Operational/SeedPickup/Pass/ChangeTimeScreen';
import {PassScreen} from '../screens/Operational/SeedPickup/Pass/PassScreen';
import {PickupsScreen} from '../screens/Operational/SeedPickup/PickupsScreen';
import {TicketScreen} from '../screens/Operational/Tickets/TicketScreen';
import {TicketsScreen} from '../screens/Operational/Tickets/TicketsScreen';
import {RequestSummaryScreen} from '../screens/Requests/RequestSummaryScreen';
import {ActivationScreen} from '../screens/SignIn/ActivationScreen';
import {CodePromptScreen} from '../screens/SignIn/SecondFactor/CodePromptScreen';
import {SecondFactorScreen} from '../screens/SignIn/SecondFactor/SecondFactorScreen';
import {UnlockScreen} from '../screens/SignIn/SecondFactor/UnlockScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import type {ScreenDefinition} from './screenDefinition';

/** For a screen that has a top bar, and its heading in the page. */
const blank = (): string => '';

export const SCREENS = {
    Onboarding: {component: OnboardingScreen},

    SignIn: {component: SignInScreen},
    'SignIn/Activation': {component: ActivationScreen, title: blank},
    'SignIn/CodePrompt': {component: CodePromptScreen, title: blank},
    'SignIn/SecondFactor': {component: SecondFactorScreen, title: blank},
    'SignIn/Unlock': {component: UnlockScreen, title: blank},

    Home: {component: HomeScreen, hasBand: true},

    Financial: {component: FinancialScreen, title: texts => texts.tabs.Financial},
    'Financial/Commitments': {component: CommitmentsScreen, title: texts => texts.commitments.title},
    'Financial/FundRequest': {component: FundRequestsScreen, title: texts => texts.fundRequests.title},
    'Financial/FundRequest/Form': {component: FundFormScreen, title: texts => texts.fundRequests.formTitle},
    'Financial/FundRequest/Detail': {component: FundRequestScreen, title: texts => texts.fundRequests.title},
    'Financial/Market': {component: MarketScreen, title: texts => texts.market.title},
    'Financial/Market/Article': {component: ArticleScreen, title: texts => texts.news.title},
    'Financial/Reservations': {component: ReservationsScreen, title: texts => texts.reservations.title},
    'Financial/Statement': {component: StatementScreen, title: texts => texts.statement.title},
    'Financial/Surplus': {component: SurplusScreen, title: texts => texts.surplus.title},
    'Financial/Transfers': {component: TransfersScreen, title: texts => texts.transfers.title},
    'Financial/Transfers/Form': {component: NewTransferScreen, title: texts => texts.newTransfer.title},
    'Financial/Transfers/Summary': {component: TransferSummaryScreen, title: texts => texts.newTransfer.title},
    'Financial/Transfers/Receipt': {component: ReceiptScreen, title: texts => texts.receipt.title},

    Operational: {component: OperationalScreen, title: texts => texts.tabs.Operational},
    'Operational/Balance': {component: BalanceScreen, title: texts => texts.balance.title},
    'Operational/Balance/Product': {component: ProductScreen, title: blank},
    'Operational/ExternalContent': {component: ExternalContentScreen, title: texts => texts.externalContent.title},
    'Operational/ExternalContent/Browser': {component: BrowserScreen, title: texts => texts.externalContent.title},
    'Operational/FuelRequest': {component: FuelRequestsScreen, title: texts => texts.fuelRequests.title},
    'Operational/FuelRequest/Form': {component: FuelFormScreen, title: texts => texts.fuelRequests.formTitle},
    'Operational/FuelRequest/Detail': {component: FuelRequestScreen, title: texts => texts.fuelRequests.title},
    'Operational/GrainStock': {component: GrainStockScreen, title: texts => texts.grainStock.title},
    'Operational/Reception': {component: ReceptionScreen, title: texts => texts.reception.title},
    'Operational/Reception/Units': {component: ReceptionUnitsScreen, title: texts => texts.receptionUnits.title},
    'Operational/SeedPickup': {component: PickupsScreen, title: texts => texts.pickups.title},
    'Operational/SeedPickup/ChooseSeeds': {component: ChooseSeedsScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/ChooseTime': {component: ChooseTimeScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/Review': {component: ReviewScreen, title: texts => texts.booking.title},
    'Operational/SeedPickup/Pass': {component: PassScreen, title: texts => texts.pass.title},
    'Operational/SeedPickup/ChangeTime': {component: ChangeTimeScreen, title: texts => texts.pass.changeTime},
    'Operational/SeedPickup/ChangeDriver': {component: ChangeDriverScreen, title: texts => texts.driver.title},
    'Operational/Tickets': {component: TicketsScreen, title: texts => texts.tickets.title},
    'Operational/Tickets/Ticket': {component: TicketScreen, title: texts => texts.ticket.title('')},

    MyArea: {component: MyAreaScreen, title: texts => texts.tabs.MyArea},
    'MyArea/Access': {component: AccessScreen, title: texts => texts.grants.barTitle},
    'MyArea/Access/FindPerson': {component: FindPersonScreen, title: texts => texts.grants.addPerson},
    'MyArea/Access/ChooseAccess': {component: ChooseAccessScreen, title: texts => texts.grants.addPerson},
    'MyArea/Calendar': {component: CalendarScreen, title: texts => texts.calendar.title},
    'MyArea/Notifications': {component: NotificationsScreen, title: texts => texts.notifications.title},
    'MyArea/Profile': {component: ProfileScreen, title: texts => texts.profile.title},
    'MyArea/Program': {component: ProgramScreen, title: texts => texts.program.title},
    'MyArea/RegistrationUpdate': {component: UpdateRequestsScreen, title: texts => texts.updateRequests.title},
    'MyArea/RegistrationUpdate/Form': {component: UpdateFormScreen, title: texts => texts.updateRequests.formTitle},
    'MyArea/RegistrationUpdate/Detail': {component: UpdateRequestScreen, title: texts => texts.updateRequests.title},
    'MyArea/Security': {component: SecurityScreen, title: texts => texts.security.title},
    'MyArea/Security/Password': {component: ChangePasswordScreen, title: texts => texts.passwordChange.title},
    'MyArea/Security/ResetFactor': {component: ResetFactorScreen, title: texts => texts.factorReset.title},
    'MyArea/Security/NewFactor': {component: NewFactorScreen, title: texts => texts.factorReset.title},
    'MyArea/Security/Changed': {component: ChangedScreen, title: texts => texts.security.title},
    'MyArea/Support': {component: SupportScreen, title: texts => texts.support.title},

    'Requests/Summary': {component: RequestSummaryScreen, title: texts => texts.requests.summaryTitle},
} satisfies Record<string, ScreenDefinition>;

export type ScreenId = keyof typeof SCREENS;

/** What a screen's component takes: its props, or nothing. */
export type PropsArgument<Id extends ScreenId> = Parameters<(typeof SCREENS)[Id]['component']>;

/** The screens that can be opened with these props. */
export type ScreenTaking<Props> = {
    [Id in ScreenId]: (typeof SCREENS)[Id]['component'] extends (props: Props) => unknown ? Id : never;
}[ScreenId];
