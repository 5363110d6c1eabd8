import type * as en from '../en';

export const program: typeof en.program = {
    title: 'Programa',
    hint: 'Como funciona e como participar',
    keywords:
        'programa da cooperativa benefícios bônus bonificação fidelidade certificação regulamento adesão participar',
    updatedOn: date => `Atualizado em ${date}`,
    none: {title: 'Nenhum programa publicado', hint: 'Quando a cooperativa apresentar seu programa, ele aparece aqui.'},
};
