import type * as en from '../en';

export const requests: typeof en.requests = {
    review: 'Revisar',
    summaryTitle: 'Confira e envie',
    checkFirst: 'Ainda não foi enviado. Confira os dados, pois não será possível editá-los depois.',
    send: 'Enviar solicitação',
    requested: 'Solicitado em',
    lastUpdate: 'Atualizado em',
    staffNote: 'Recado da cooperativa',
};
