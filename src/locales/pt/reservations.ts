import type * as en from '../en';

export const reservations: typeof en.reservations = {
    title: 'Reservas',
    hint: 'Crédito e produtos reservados',
    keywords: 'reservar pedido encomenda limite separado',
    active: 'Reservado para você',
    past: 'Anteriores',
    statuses: {active: 'Ativa', consumed: 'Utilizada', cancelled: 'Cancelada'},
    none: {title: 'Nenhuma reserva', hint: 'Peça à sua unidade para reservar crédito ou produtos para a safra.'},
};
