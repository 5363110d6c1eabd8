import type * as en from '../en';

export const tickets: typeof en.tickets = {
    title: 'Romaneios',
    hint: 'Pesos e descontos',
    keywords: 'ticket tíquete pesagem balança bruto tara líquido umidade impureza entregas safra soja milho trigo',
    harvestYear: 'Safra',
    product: 'Produto',
    allProducts: 'Todos os produtos',
    none: {
        title: 'Nenhum romaneio nesta safra',
        hint: 'O romaneio aparece aqui quando sua carga chega a uma unidade de recebimento.',
    },
    adjustedTotal: 'Total líquido final',
    count: count => `${count} ${count === '1' ? 'romaneio' : 'romaneios'}`,
    onlyLatestSaved: 'Só os romaneios mais recentes ficam salvos neste celular.',
    statuses: {
        in_queue: 'Na fila',
        sampling: 'Classificação',
        weighing: 'Pesagem',
        unloaded: 'Descarregada',
        closed: 'Concluída',
    },
};

export const ticket: typeof en.ticket = {
    title: number => `Romaneio ${number}`,
    adjustedNet: 'Peso líquido final',
    weighing: 'Pesagem',
    gross: 'Bruto',
    tare: 'Tara',
    net: 'Líquido',
    discounts: 'Descontos',
    causes: {moisture: 'Umidade', impurity: 'Impureza'},
    // Portuguese keeps the singular below two: 1,2 ponto.
    overLimit: (points, limit) =>
        `${points} ${Number.parseInt(points, 10) < 2 ? 'ponto' : 'pontos'} acima de ${limit}%`,
    shareOfNet: share => `${share}% do líquido`,
    withinLimit: limit => `Sem desconto até ${limit}%`,
    rounding: 'Só o peso final é arredondado, então um desconto pode diferir em até 1 kg da sua conta.',
    waitingFor: {sample: 'Aguardando a amostra', gross: 'Aguardando o peso bruto', tare: 'Aguardando a tara'},
    notRecorded: 'Não registrado',
    load: 'Carga',
    member: 'Cooperado',
    unit: 'Unidade',
    plate: 'Placa',
};
