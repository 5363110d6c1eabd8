import type {Cooperative} from './cooperative';
import {COMPANY, HELENA, NEWCOMER, OTTO} from './people';
import type {Timeline} from './timeline';

const FARMS = [
    {owner: HELENA, name: 'Fazenda Pinheiral', municipality: 'Guarapuava, PR', area_ha: 312.5},
    {owner: HELENA, name: 'Sítio Boa Vista', municipality: 'Candói, PR', area_ha: 86},
    {owner: OTTO, name: 'Fazenda Santa Clara', municipality: 'Guarapuava, PR', area_ha: 204.8},
    {owner: COMPANY, name: 'Fazenda Três Pinheiros', municipality: 'Candói, PR', area_ha: 1840},
    {owner: COMPANY, name: 'Fazenda Rio Bonito', municipality: 'Candói, PR', area_ha: 725.25},
    {owner: COMPANY, name: 'Retiro do Faxinal', municipality: 'Pinhão, PR', area_ha: 410},
    {owner: NEWCOMER, name: 'Sítio Ferreira', municipality: 'Turvo, PR', area_ha: 42},
];

export function farms({importRows}: Cooperative, {at, beginning}: Timeline): void {
    const rows = FARMS.map(({owner, ...farm}, index) => ({
        registration: owner.registration,
        reference: `farm-${index + 1}`,
        ...farm,
    }));

    at(beginning, () => importRows('farms', rows));
}
