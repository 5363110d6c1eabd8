import type * as en from '../en';

export const transfers: typeof en.transfers = {
    title: 'Transferências',
    hint: 'Envie dinheiro para suas contas',
    keywords: 'transferir banco saque sacar pix ted pagar mandar comprovante',
    statuses: {pending: 'Pendente', done: 'Concluída', rejected: 'Recusada'},
    none: {title: 'Nenhuma transferência ainda', hint: 'Envie dinheiro da sua conta na cooperativa para o seu banco.'},
    to: 'Para',
    bank: 'Banco',
    note: 'Observação',
};

export const newTransfer: typeof en.newTransfer = {
    title: 'Nova transferência',
    destination: 'Conta de destino',
    accountProblems: {required: 'Escolha uma conta', unknownAccount: 'Essa conta foi alterada. Escolha de novo.'},
    noAccounts: {
        title: 'Nenhuma conta cadastrada',
        hint: 'Para sua segurança, só a cooperativa cadastra contas bancárias. Peça o cadastro da sua.',
    },
    amount: 'Valor',
    available: amount => `Disponível: ${amount}`,
    exceedsBalance: 'O valor passa do seu saldo disponível',
    onlyAvailable: amount => `Seu saldo disponível é de ${amount}`,
    note: 'Observação (opcional)',
    review: 'Revisar',
    check: 'Você vai transferir',
    askForCode: 'Em seguida, pedimos o código do seu autenticador.',
    mayBeSent: 'Esta transferência pode ter sido registrada. Confirme de novo para saber: ela não sai duas vezes.',
    confirm: 'Confirmar transferência',
    purpose: (amount, account) => `Você está enviando ${amount} para ${account}.`,
};

export const receipt: typeof en.receipt = {
    title: 'Comprovante',
    captions: {
        pending: 'Transferência solicitada',
        done: 'Transferência concluída',
        rejected: 'Transferência não realizada',
    },
    requested: 'Solicitada em',
    completed: 'Concluída em',
    answered: 'Respondida em',
    reference: 'Protocolo',
    from: 'De',
    status: 'Situação',
    outlooks: {
        pending: 'Avisaremos quando a cooperativa concluir a transferência.',
        done: 'O dinheiro foi enviado, e o débito está no seu extrato.',
        rejected: 'O valor voltou a ficar disponível na sua conta.',
    },
    share: 'Compartilhar comprovante',
};
