import {z} from 'zod';

/** Grain is traded by the bag. */
export const KG_PER_BAG = 60;

/** To a tenth of a bag. */
export function bagsIn(kilograms: number): number {
    return Math.round((kilograms * 10) / KG_PER_BAG) / 10;
}

/** What a member has in storage of one product and harvest year. */
export const grainStockSchema = z.object({
    product: z.string(),
    harvestYear: z.int(),
    tonnes: z.number(),
    /** The part of `tonnes` that is available for sale. */
    forSaleTonnes: z.number(),
});
export type GrainStock = z.infer<typeof grainStockSchema>;

/** What one owner has for sale of a product, from all harvest years. `member` is always the one who asks. */
export const grainForSaleSchema = z.object({
    owner: z.enum(['member', 'cooperative']),
    product: z.string(),
    tonnes: z.number(),
});
export type GrainForSale = z.infer<typeof grainForSaleSchema>;
