import {FORMATS} from '../../../domain/formats';
import {FUEL_NAMES, type FuelRequest, type FuelStage, stageOf} from '../../../domain/fuelRequests';
import type {Language} from '../../../domain/languages';
import type {Notice} from '../notifications/notifier';
import {moveNotice} from '../queues/moveNotice';

const TITLES: Record<FuelStage, Record<Language, string>> = {
    submitted: {en: 'Fuel request submitted', pt: 'Pedido de combustível enviado'},
    scheduled: {en: 'Fuel request scheduled', pt: 'Pedido de combustível agendado'},
    delivered: {en: 'Fuel delivered', pt: 'Combustível entregue'},
    collected: {en: 'Fuel collected', pt: 'Combustível retirado'},
    cancelled: {en: 'Fuel request cancelled', pt: 'Pedido de combustível cancelado'},
};

export function fuelRequestNotice(request: FuelRequest): Notice {
    const {id, staffNote, litres, fuelType, farmName} = request;
    return moveNotice({
        link: `fuel-requests/${id}`,
        title: TITLES[stageOf(request)],
        subject: {
            en: `${FUEL_NAMES.en[fuelType]}, ${FORMATS.en.quantity(litres, 'l')}, for ${farmName}.`,
            pt: `${FUEL_NAMES.pt[fuelType]}, ${FORMATS.pt.quantity(litres, 'l')}, para ${farmName}.`,
        },
        staffNote,
    });
}
