import type * as en from '../en';

export const notifications: typeof en.notifications = {
    title: 'Notificações',
    hint: 'Respostas e avisos',
    keywords: 'mensagens alertas avisos recados comunicados',
    none: {
        title: 'Nenhuma notificação ainda',
        hint: 'Você fica sabendo aqui quando a cooperativa responde a um pedido ou altera uma retirada.',
    },
    unread: 'Nova',
    newCount: count => (count === 1 ? '1 nova' : `${count} novas`),
    readAll: 'Ler todas',
    alertsOff: 'Os alertas estão desligados neste celular, então você não recebe lembretes de retirada.',
    openSettings: 'Abrir ajustes',
};
