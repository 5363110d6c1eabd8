import {FundFormScreen} from '../../screens/Financial/FundRequest/FundFormScreen';
import {FundRequestScreen} from '../../screens/Financial/FundRequest/FundRequestScreen';
import {FundRequestsScreen} from '../../screens/Financial/FundRequest/FundRequestsScreen';
import {UpdateFormScreen} from '../../screens/MyArea/RegistrationUpdate/UpdateFormScreen';
import {UpdateRequestScreen} from '../../screens/MyArea/RegistrationUpdate/UpdateRequestScreen';
import {UpdateRequestsScreen} from '../../screens/MyArea/RegistrationUpdate/UpdateRequestsScreen';
import {FuelFormScreen} from '../../screens/Operational/FuelRequest/FuelFormScreen';
import {FuelRequestScreen} from '../../screens/Operational/FuelRequest/FuelRequestScreen';
import {FuelRequestsScreen} from '../../screens/Operational/FuelRequest/FuelRequestsScreen';
import {RequestSummaryScreen} from '../../screens/Requests/RequestSummaryScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const requestsScreens = {
    'Requests/Summary': {component: RequestSummaryScreen, title: texts => texts.requests.summaryTitle},

    'Financial/FundRequest': {component: FundRequestsScreen, title: texts => texts.fundRequests.title},
    'Financial/FundRequest/Form': {component: FundFormScreen, title: texts => texts.fundRequests.formTitle},
    'Financial/FundRequest/Detail': {component: FundRequestScreen, title: texts => texts.fundRequests.title},

    'Operational/FuelRequest': {component: FuelRequestsScreen, title: texts => texts.fuelRequests.title},
    'Operational/FuelRequest/Form': {component: FuelFormScreen, title: texts => texts.fuelRequests.formTitle},
    'Operational/FuelRequest/Detail': {component: FuelRequestScreen, title: texts => texts.fuelRequests.title},

    'MyArea/RegistrationUpdate': {component: UpdateRequestsScreen, title: texts => texts.updateRequests.title},
    'MyArea/RegistrationUpdate/Form': {component: UpdateFormScreen, title: texts => texts.updateRequests.formTitle},
    'MyArea/RegistrationUpdate/Detail': {component: UpdateRequestScreen, title: texts => texts.updateRequests.title},
} satisfies Record<string, ScreenDefinition>;
