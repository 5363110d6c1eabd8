import type * as en from '../en';

export const home: typeof en.home = {
    greetings: {morning: 'Bom dia,', afternoon: 'Boa tarde,', evening: 'Boa noite,'},
    notifications: unread => `Notificações, ${unread} ${unread === 1 ? 'não lida' : 'não lidas'}`,
    search: 'Buscar serviços',
    noMatch: typed => `Nada encontrado para “${typed}”`,
    noMatchHint: 'Tente outra palavra, como semente, extrato ou diesel.',
    nextPickup: 'Próxima retirada',
    yourSeed: 'Suas sementes',
    yourSeedHint: 'Veja o saldo e agende um horário para retirar',
    myBalance: 'Meu saldo',
    today: 'Hoje',
};
