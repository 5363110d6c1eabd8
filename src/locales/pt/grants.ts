import type * as en from '../en';

export const grants: typeof en.grants = {
    title: 'Acessos e autorizações',
    barTitle: 'Autorizações',
    hint: 'Familiares e representantes',
    keywords:
        'família grupo familiar representante procurador procuração compartilhar permissão autorizar liberar revogar filho filha esposa marido contador',
    explanation: 'Escolha o que cada pessoa pode fazer por você. Para salvar, pedimos seu código de 6 dígitos.',
    none: {
        title: 'Só você vê a sua conta',
        hint: 'Deixe um familiar acompanhar suas cargas, ou um representante ver o extrato e solicitar recursos.',
    },
    add: 'Incluir',
    addPerson: 'Incluir pessoa',
    revoke: 'Revogar acesso',
    notSaved: 'Não salvo',
    sharedWithYou: 'Compartilhado com você',
    myAccount: 'Minha conta',
    relations: {family: 'Familiar', delegate: 'Representante'},
    functions: {
        harvest_loads: {
            name: 'Cargas da safra',
            permission: 'Ver minhas cargas',
            reach: 'Andamento e romaneio de cada carga',
        },
        statement: {name: 'Extrato', permission: 'Ver meu extrato', reach: 'Saldo e lançamentos. Não transfere.'},
        fund_request: {
            name: 'Solicitações de recursos',
            permission: 'Solicitar recursos por mim',
            reach: 'Você recebe um aviso a cada solicitação',
        },
    },
    sharing: (name, functions) => ({
        purpose: `${name} terá acesso a: ${functions}.`,
        outcome: `${name} agora tem acesso a: ${functions}.`,
    }),
    revoking: name => ({
        purpose: `${name} perderá todo o acesso à sua conta.`,
        outcome: `${name} não tem mais acesso à sua conta.`,
    }),
};

export const newGrant: typeof en.newGrant = {
    intro: {title: 'Quem terá acesso?', text: 'A pessoa precisa ser cooperada e entra com a própria senha.'},
    registration: 'Matrícula da pessoa',
    registrationHint: 'Ela encontra o número no topo de Minha Área.',
    problems: {
        unknownMember: 'Nenhum cooperado tem esta matrícula',
        ownRegistration: 'Esta é a sua própria matrícula',
    },
    find: 'Buscar cooperado',
    checkName: 'Não é quem você esperava? Volte e confira o número.',
    alreadyHasAccess: 'Esta pessoa já tem acesso. Passa a valer o que você escolher aqui.',
    relation: 'Vínculo com você',
    whatCanTheyDo: 'O que a pessoa pode fazer?',
    give: 'Dar acesso',
};
