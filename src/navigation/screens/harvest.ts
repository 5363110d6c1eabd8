import {GrainStockScreen} from '../../screens/Operational/GrainStock/GrainStockScreen';
import {ReceptionScreen} from '../../screens/Operational/Reception/ReceptionScreen';
import {ReceptionUnitsScreen} from '../../screens/Operational/Reception/Units/ReceptionUnitsScreen';
import {TicketScreen} from '../../screens/Operational/Tickets/TicketScreen';
import {TicketsScreen} from '../../screens/Operational/Tickets/TicketsScreen';
import type {ScreenDefinition} from '../screenDefinition';

export const harvestScreens = {
    'Operational/Reception': {component: ReceptionScreen, title: texts => texts.reception.title},
    'Operational/Reception/Units': {component: ReceptionUnitsScreen, title: texts => texts.receptionUnits.title},
    'Operational/Tickets': {component: TicketsScreen, title: texts => texts.tickets.title},
    'Operational/Tickets/Ticket': {component: TicketScreen, title: texts => texts.ticket.title('')},
    'Operational/GrainStock': {component: GrainStockScreen, title: texts => texts.grainStock.title},
} satisfies Record<string, ScreenDefinition>;
