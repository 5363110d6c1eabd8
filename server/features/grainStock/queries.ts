import type {GrainForSale, GrainStock} from '../../../domain/grainStock';
import type {Context} from '../../context';

interface GrainStockQueries {
    storedBy(memberId: string): GrainStock[];
    forSaleSeenBy(memberId: string): GrainForSale[];
}

export function grainStockQueries({db}: Context): GrainStockQueries {
    const selectStored = db.prepare<{memberId: string}, GrainStock>(`
        SELECT
            product, harvest_year AS harvestYear,
            sum(kilograms) / 1000.0 AS tonnes, sum(kilograms * for_sale) / 1000.0 AS forSaleTonnes
        FROM grain_stock
        WHERE member_id = :memberId AND kilograms > 0
        GROUP BY product, harvest_year
        ORDER BY harvest_year DESC, product
    `);
    const selectForSale = db.prepare<{memberId: string}, GrainForSale>(`
        SELECT iif(member_id IS NULL, 'cooperative', 'member') AS owner, product, sum(kilograms) / 1000.0 AS tonnes
        FROM grain_stock
        WHERE (member_id = :memberId OR member_id IS NULL) AND for_sale AND kilograms > 0
        GROUP BY owner, product
        ORDER BY owner DESC, tonnes DESC, product
    `);

    return {
        storedBy: memberId => selectStored.all({memberId}),
        forSaleSeenBy: memberId => selectForSale.all({memberId}),
    };
}
