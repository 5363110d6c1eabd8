import {randomUUID} from 'node:crypto';

/** Gives the farm as `GET /me` lists it. */
export function addFarm(cooperative, member, details = {}) {
    const farm = {id: randomUUID(), name: 'Fazenda Pinheiral', municipality: 'Guarapuava', areaHa: 312.5, ...details};
    cooperative.db
        .prepare(
            `INSERT INTO farms (id, member_id, reference, name, municipality, area_ha)
             VALUES (:id, :memberId, :id, :name, :municipality, :areaHa)`,
        )
        .run({...farm, memberId: member.id});
    return farm;
}
