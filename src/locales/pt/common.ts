import type * as en from '../en';

export const common: typeof en.common = {
    back: 'Voltar',
    cancel: 'Cancelar',
    choose: 'Escolher',
    clearSearch: 'Limpar busca',
    close: 'Fechar',
    done: 'Concluir',
    edit: 'Editar',
    loading: 'Carregando',
    retry: 'Tentar de novo',
    save: 'Salvar',
    showMore: 'Mostrar mais',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
    today: 'hoje',
    noConnection: 'Sem conexão',
    couldNotLoad: 'Não foi possível carregar',
    couldNotUpdate: 'Não atualizado',
    nothingSaved: 'Nada salvo neste celular',
    nothingSavedHint: 'Você está sem conexão. Os dados carregam sozinhos quando o sinal voltar.',
    asOf: (day, time) => `dados de ${day}, ${time}`,
    stepOf: (step, steps) => `Etapa ${step} de ${steps}`,
    version: version => `Versão ${version}`,
    discardQuestion: {
        title: 'Sair sem enviar?',
        message: 'O que você preencheu será perdido.',
        confirmLabel: 'Sair',
        cancelLabel: 'Continuar preenchendo',
    },
};

export const tabs: typeof en.tabs = {
    Home: 'Início',
    Financial: 'Financeiro',
    Operational: 'Operacional',
    MyArea: 'Minha Área',
};

export const sections: typeof en.sections = {
    inputs: 'Insumos e sementes',
    harvest: 'Safra',
    knowledge: 'Conhecimento',
    account: 'Conta',
    cooperative: 'Cooperativa',
};
