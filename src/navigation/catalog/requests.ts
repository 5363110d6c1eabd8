import type {AppFunction} from '.';

export const requestsFunctions: AppFunction[] = [
    {
        link: 'fund-requests',
        section: 'financial',
        icon: 'hand-coin-outline',
        screen: 'Financial/FundRequest',
        recordScreen: 'Financial/FundRequest/Detail',
        wording: texts => texts.fundRequests,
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
        link: 'update-requests',
        section: 'account',
        icon: 'account-edit-outline',
        screen: 'MyArea/RegistrationUpdate',
        recordScreen: 'MyArea/RegistrationUpdate/Detail',
        wording: texts => texts.updateRequests,
    },
];
