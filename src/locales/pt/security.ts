import type * as en from '../en';

export const security: typeof en.security = {
    title: 'Segurança',
    hint: 'Senha, autenticador e aparelhos',
    keywords:
        'trocar alterar mudar senha autenticador duas etapas 2fa código aparelho confiável celular novo perdi roubado sair',
    signOutEverywhere: 'Sair de todos os aparelhos',
    signOutQuestion: {
        title: 'Sair de todos os aparelhos?',
        message: 'Todos, inclusive este, vão pedir sua senha e um código para entrar de novo.',
        confirmLabel: 'Sair',
        cancelLabel: 'Cancelar',
    },
};

export const trustedDevices: typeof en.trustedDevices = {
    title: 'Aparelhos confiáveis',
    explanation: 'Eles entram só com a senha. Transferências e mudanças de segurança ainda pedem o código.',
    none: {title: 'Nenhum aparelho confiável', subtitle: 'O código de 6 dígitos é pedido sempre que você entra.'},
    thisDevice: 'Este aparelho',
    unnamed: 'Aparelho sem nome',
    until: date => `Confiável até ${date}`,
    remove: device => `Remover ${device}`,
    removing: 'Removendo…',
    removeQuestion: device => ({
        title: `Deixar de confiar em ${device}?`,
        message:
            'Ele voltará a pedir o código para entrar. Se foi perdido ou roubado, use também “Sair de todos os aparelhos”.',
        confirmLabel: 'Remover',
        cancelLabel: 'Manter',
    }),
};

export const passwordChange: typeof en.passwordChange = {
    title: 'Alterar senha',
    hint: 'Desconecta seus outros aparelhos',
    intro: {
        title: 'Escolha a nova senha',
        text: 'Você continua na conta neste celular. Seus outros aparelhos serão desconectados.',
    },
    currentPassword: 'Senha atual',
    mayHaveChanged: 'Senha errada. A tentativa anterior pode ter dado certo, então tente a nova senha aqui.',
    purpose: 'Isto altera a sua senha.',
    changed: {
        title: 'Senha alterada',
        hint: 'Seus outros aparelhos foram desconectados. Da próxima vez, entre com a nova senha e um código.',
    },
};

export const factorReset: typeof en.factorReset = {
    title: 'Trocar autenticador',
    hint: 'Para outro celular ou aplicativo',
    intro: {
        title: 'Confirme que é você',
        text: 'Você precisa da senha e de um código do autenticador atual. Ele vale até você confirmar o novo.',
    },
    lost: 'Perdeu o autenticador? A cooperativa pode emitir um código de ativação.',
    purpose: 'Primeiro, um código do autenticador que você usa hoje.',
    startAgain: 'Começar de novo',
    changed: {
        title: 'Autenticador alterado',
        hint: 'Os códigos do anterior não valem mais, e seus outros aparelhos foram desconectados.',
    },
};
