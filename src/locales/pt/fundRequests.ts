import type * as en from '../en';

export const fundRequests: typeof en.fundRequests = {
    title: 'Solicitação de recursos',
    hint: 'Peça recursos à cooperativa',
    keywords: 'dinheiro empréstimo crédito adiantamento financiamento custeio numerário verba capital pedido',
    formTitle: 'Solicitar recursos',
    none: {title: 'Nenhuma solicitação de recursos', hint: 'Peça recursos à cooperativa e acompanhe a resposta aqui.'},
    noneForHolder: {
        title: 'Você não solicitou nada para esta conta',
        hint: 'Aqui aparecem só as solicitações que você fizer para ela.',
    },
    noPurposes: {
        title: 'As solicitações não estão abertas',
        hint: 'A cooperativa ainda não cadastrou as finalidades dos recursos.',
    },
    howItWorks: 'A cooperativa analisa cada solicitação e responde pelo aplicativo.',
    account: 'Conta',
    accountNotShared: 'Não é mais compartilhada com você',
    holderIsTold: 'O titular será avisado de que você solicitou',
    requestedBy: 'Solicitado por',
    amount: 'Valor',
    upTo: limit => `Até ${limit}`,
    overLimit: limit => `Solicite no máximo ${limit}`,
    purpose: 'Finalidade',
    purposeProblems: {
        required: 'Escolha uma finalidade',
        unknownPurpose: 'Essa finalidade não está mais disponível. Escolha outra.',
    },
    desiredDate: 'Data desejada',
    dateProblems: {required: 'Escolha uma data', inThePast: 'Esse dia já passou na cooperativa. Escolha outro.'},
    statuses: {
        submitted: {label: 'Enviada', outlook: 'Avisaremos quando a cooperativa responder.'},
        approved: {label: 'Aprovada', outlook: 'Avisaremos quando o pagamento for feito.'},
        rejected: {label: 'Recusada', outlook: 'Você pode enviar outra solicitação ou falar com a cooperativa.'},
        paid: {label: 'Paga', outlook: 'A cooperativa liberou os recursos.'},
    },
};
