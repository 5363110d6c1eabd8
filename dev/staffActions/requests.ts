import {FORMATS} from '../../domain/formats';
import {FUEL_NAMES} from '../../domain/fuelRequests';
import {listOf} from '../../domain/lists';
import {namesOfChanges} from '../../domain/updateRequests';
import {queuedFuelRequestSchema} from '../../server/features/fuelRequests/rows';
import {queuedFundRequestSchema} from '../../server/features/fundRequests/rows';
import {queuedUpdateRequestSchema} from '../../server/features/updateRequests/rows';
import type {Cooperative} from '../sample/cooperative';
import type {StaffAction, StaffTask} from './staffTask';

export async function approveFundRequests({office}: Cooperative): Promise<StaffTask[]> {
    const {items} = listOf(queuedFundRequestSchema).parse(await office.get('/admin/fund-requests?status=submitted'));
    return items.map(({id, amountCents, member}) => ({
        id: `approve-${id}`,
        title: 'Fund request',
        detail: `${FORMATS.en.money(amountCents)} · ${member.name}`,
        button: 'Approve',
        run: () => office.patch(`/admin/fund-requests/${id}`, {status: 'approved'}),
    }));
}

function moveFuelRequests({from, to, button}: Record<'from' | 'to' | 'button', string>): StaffAction {
    return async ({office}) => {
        const {items} = listOf(queuedFuelRequestSchema).parse(await office.get(`/admin/fuel-requests?status=${from}`));
        return items.map(({id, litres, fuelType, member}) => ({
            id: `${to}-${id}`,
            title: 'Fuel request',
            detail: `${FUEL_NAMES.en[fuelType]}, ${FORMATS.en.quantity(litres, 'l')} · ${member.name}`,
            button,
            run: () => office.patch(`/admin/fuel-requests/${id}`, {status: to}),
        }));
    };
}

export const scheduleFuel = moveFuelRequests({from: 'submitted', to: 'scheduled', button: 'Schedule'});
export const deliverFuel = moveFuelRequests({from: 'scheduled', to: 'delivered', button: 'Deliver'});

export async function applyUpdates({office}: Cooperative): Promise<StaffTask[]> {
    const {items} = listOf(queuedUpdateRequestSchema).parse(await office.get('/admin/update-requests?status=pending'));
    return items.map(({id, changes, member}) => ({
        id: `apply-${id}`,
        title: 'Registration update',
        detail: `New ${namesOfChanges(changes, 'en')} · ${member.name}`,
        button: 'Apply',
        run: () => office.patch(`/admin/update-requests/${id}`, {status: 'applied'}),
    }));
}
