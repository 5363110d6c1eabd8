import {z} from 'zod';
import type {Language} from './languages';
import {memberRequestSchema, referenceSchema} from './requests';

export const FUEL_TYPES = ['diesel_s10', 'diesel_s500', 'gasoline'] as const;
type FuelType = (typeof FUEL_TYPES)[number];

export const FUEL_NAMES: Record<Language, Record<FuelType, string>> = {
    en: {diesel_s10: 'Diesel S10', diesel_s500: 'Diesel S500', gasoline: 'Gasoline'},
    pt: {diesel_s10: 'Diesel S10', diesel_s500: 'Diesel S500', gasoline: 'Gasolina'},
};

export const FUEL_MODES = ['delivery', 'pickup'] as const;

/** More than the largest road tanker holds. */
export const MAX_LITRES = 100_000;

const litresSchema = z.number().positive('notPositive').max(MAX_LITRES).int('notWhole');

export const newFuelRequestSchema = z.object({
    fuelType: z.enum(FUEL_TYPES),
    litres: litresSchema,
    mode: z.enum(FUEL_MODES),
    farmId: referenceSchema,
});
export type NewFuelRequest = z.infer<typeof newFuelRequestSchema>;

/** Litres are whole, so `2.000` and `2,000` are both two thousand. `2,5` keeps its decimal, and is then refused. */
function readLitres(typed: string): number {
    const isGrouped = /^[1-9]\d{0,2}([.,\s]\d{3})+$/.test(typed);
    return Number(isGrouped ? typed.replace(/\D/g, '') : typed.replace(',', '.'));
}

export const typedFuelRequestSchema = newFuelRequestSchema.extend({
    litres: z.string().trim().min(1).transform(readLitres).pipe(litresSchema),
});
export type TypedFuelRequest = z.input<typeof typedFuelRequestSchema>;

export const fuelStatusSchema = z.enum(['submitted', 'scheduled', 'delivered', 'cancelled']);
export type FuelStatus = z.infer<typeof fuelStatusSchema>;

export const fuelRequestSchema = memberRequestSchema.extend({
    ...newFuelRequestSchema.shape,
    status: fuelStatusSchema,
    farmName: z.string(),
});
export type FuelRequest = z.infer<typeof fuelRequestSchema>;

export type FuelStage = FuelStatus | 'collected';

/** The status as a member is told it: fuel that they fetched themselves was collected, not delivered. */
export function stageOf({status, mode}: Pick<FuelRequest, 'status' | 'mode'>): FuelStage {
    return status === 'delivered' && mode === 'pickup' ? 'collected' : status;
}
