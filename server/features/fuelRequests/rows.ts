import {z} from 'zod';
import {type FuelRequest, fuelRequestSchema, type FuelStatus, type NewFuelRequest} from '../../../domain/fuelRequests';
import {queuedMemberSchema} from '../queues/queues';
import {memberOf, type RequestRow, toMemberRequest} from '../queues/requestRows';

export interface FuelRequestRow extends RequestRow<FuelStatus>, NewFuelRequest {
    farmName: string;
    farmReference: string;
}

export const queuedFuelRequestSchema = fuelRequestSchema.extend({
    member: queuedMemberSchema,
    /** What the ERP calls the farm. */
    farmReference: z.string(),
});
export type QueuedFuelRequest = z.infer<typeof queuedFuelRequestSchema>;

export function toFuelRequest(row: FuelRequestRow): FuelRequest {
    const {fuelType, litres, mode, farmId, farmName} = row;
    return {...toMemberRequest(row), fuelType, litres, mode, farmId, farmName};
}

export function toQueuedFuelRequest(row: FuelRequestRow): QueuedFuelRequest {
    return {...toFuelRequest(row), member: memberOf(row), farmReference: row.farmReference};
}
