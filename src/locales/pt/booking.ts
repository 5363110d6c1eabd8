import type * as en from '../en';

export const booking: typeof en.booking = {
    title: 'Agendar retirada',
    shortTitle: 'Agendar',
    what: 'O que vai no caminhão?',
    quantityOf: product => `Quantidade de ${product}`,
    less: product => `Menos ${product}`,
    more: product => `Mais ${product}`,
    all: 'Tudo',
    allOf: product => `Tudo de ${product}`,
    onlyFree: quantity => `Você só tem ${quantity} para agendar`,
    oneTrip: seeds => (seeds === 1 ? '1 semente' : `${seeds} sementes, uma viagem`),
    chooseTime: 'Escolher horário',
    review: 'Revisar',
    check: 'Confira e confirme',
    confirm: 'Confirmar retirada',
    balanceChanged: 'Seu saldo mudou e não cobre mais esta retirada.',
    checkQuantities: 'Conferir quantidades',
    chooseAnotherTime: 'Escolher outro horário',
    noContract: {
        title: 'Nenhum contrato de semente',
        hint: 'Você poderá agendar quando a cooperativa registrar seu contrato de sementes.',
    },
    allBooked: {
        title: 'Toda a semente já está agendada',
        hint: 'Para retirar de outro jeito, altere ou cancele uma das suas retiradas.',
    },
    allWithdrawn: {
        title: 'Toda a semente já foi retirada',
        hint: 'Se precisar de mais, a cooperativa pode ampliar seu contrato.',
    },
};

export const slots: typeof en.slots = {
    where: 'Onde?',
    when: 'Quando?',
    unit: name => `Unidade ${name}`,
    lastUnit: 'Onde você retirou da última vez',
    changeUnit: 'Trocar',
    partsOfDay: {morning: 'Manhã', afternoon: 'Tarde', evening: 'Noite'},
    full: 'Lotado',
    roomInDay: places => (places === 1 ? '1 vaga' : `${places} vagas`),
    roomInSlot: places => (places === 1 ? 'Última vaga' : `${places} vagas`),
    deadline: when => `Você pode alterar ou cancelar até ${when}.`,
    tooNear:
        'Faltam menos de 24 horas para este horário. Depois de agendar, não dá para alterar nem cancelar pelo aplicativo.',
    none: {
        title: 'Nenhum horário aberto',
        hint: 'A cooperativa não abriu horários de retirada para os próximos 30 dias.',
    },
    allFull: {
        title: 'Sem vagas nesta unidade',
        hint: 'Todos os horários dos próximos 30 dias estão lotados. Tente outra unidade ou volte mais tarde.',
    },
};

export const driver: typeof en.driver = {
    title: 'Motorista',
    question: 'Quem retira?',
    member: 'Eu retiro',
    driver: 'Um motorista',
    name: 'Nome do motorista',
    plate: 'Placa do veículo (opcional)',
};
