import {randomUUID} from 'node:crypto';
import type {Farm} from '../../../domain/members';
import type {Context} from '../../context';

export interface FarmRow extends Omit<Farm, 'id'> {
    memberId: string;
    reference: string;
}

interface FarmQueries {
    /** Leaves out those that the member no longer works, which the ERP sends with an area of 0. */
    listOf(memberId: string): Farm[];
    /** Says whether it added or altered anything. */
    save(farm: FarmRow): boolean;
}

export function farmQueries({db}: Context): FarmQueries {
    const selectFarms = db.prepare<{memberId: string}, Farm>(`
        SELECT id, name, municipality, area_ha AS areaHa
        FROM farms
        WHERE member_id = :memberId AND area_ha > 0
        ORDER BY area_ha DESC, reference
    `);
    const saveFarm = db.prepare<FarmRow & {id: string}>(`
        INSERT INTO farms (id, member_id, reference, name, municipality, area_ha)
        VALUES (:id, :memberId, :reference, :name, :municipality, :areaHa)
        ON CONFLICT (member_id, reference) DO UPDATE SET (name, municipality, area_ha) = (:name, :municipality, :areaHa)
        WHERE (name, municipality, area_ha) IS NOT (:name, :municipality, :areaHa)
    `);

    return {
        listOf: memberId => selectFarms.all({memberId}),
        save: farm => saveFarm.run({...farm, id: randomUUID()}).changes > 0,
    };
}
