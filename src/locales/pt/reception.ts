import type * as en from '../en';

export const reception: typeof en.reception = {
    title: 'Recepção de safra',
    hint: 'Suas cargas e as da sua família',
    keywords:
        'cargas caminhão fila descarga moega classificação pesagem balança colheita recebimento grupo familiar unidade mais próxima',
    familyGroup: 'Grupo familiar',
    sharedByNobody: 'Ninguém compartilha cargas com você',
    sharedByOne: name => `${name} compartilha com você`,
    sharedByMany: count => `${count} cooperados compartilham com você`,
    member: 'Cooperado',
    allMembers: 'Todos',
    you: 'Você',
    status: 'Etapa',
    anyStatus: 'Todas as etapas',
    loadsToday: 'Cargas hoje',
    atTheUnit: 'Na unidade',
    delivered: 'Entregue',
    none: {
        title: 'Nenhuma carga nos últimos 7 dias',
        hint: 'A carga aparece aqui quando o caminhão chega a uma unidade de recebimento.',
    },
    noMatch: {title: 'Nenhuma carga nesta etapa', hint: 'Escolha outra etapa para ver as demais.'},
    atReception: count => `${count} ${count === 1 ? 'carga' : 'cargas'} na recepção`,
    stages: {
        in_queue: 'na fila',
        sampling: 'na classificação',
        weighing: 'na balança',
        unloaded: 'com a descarga feita',
        closed: 'com o romaneio fechado',
    },
    atStage: (count, stage) => (count === 1 ? `uma está ${stage}` : `${count} estão ${stage}`),
};

export const receptionUnits: typeof en.receptionUnits = {
    title: 'Unidades de recebimento',
    shortTitle: 'Unidades',
    nearestUnit: 'Unidade mais próxima',
    findIt: 'Encontre pela sua localização',
    others: 'Outras unidades',
    distance: kilometres => `${kilometres} km`,
    locating: 'Buscando sua localização…',
    noPosition:
        'Não conseguimos sua localização, então mostramos todas as unidades. Permita o acesso nos ajustes do celular para ver a mais próxima.',
    straightLine: 'As distâncias são em linha reta. Sua localização não é armazenada.',
    none: {
        title: 'Nenhuma unidade de recebimento',
        hint: 'As unidades que recebem grãos aparecem aqui quando a cooperativa as cadastra.',
    },
};
