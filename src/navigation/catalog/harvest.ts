import type {AppFunction} from '.';

export const harvestFunctions: AppFunction[] = [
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
];
