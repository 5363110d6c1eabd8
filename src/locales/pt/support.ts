import type * as en from '../en';

export const support: typeof en.support = {
    title: 'Canais de atendimento',
    hint: 'Ligue ou escreva para a cooperativa',
    keywords: 'ajuda suporte contato telefone ligar email e-mail falar dúvida',
    contact: 'Falar com a cooperativa',
    intro: {
        title: 'Como podemos ajudar?',
        text: 'Tenha sua matrícula em mãos. Nunca informe sua senha nem seu código de 6 dígitos.',
    },
    none: {title: 'Nenhum canal cadastrado', hint: 'Até a cooperativa cadastrar os canais, procure sua unidade.'},
    cannotOpen: {
        phone: number => `Este aparelho não fez a ligação. Disque ${number}.`,
        email: address => `Nenhum aplicativo de e-mail abriu. Escreva para ${address}.`,
    },
    copy: 'Copiar',
};
