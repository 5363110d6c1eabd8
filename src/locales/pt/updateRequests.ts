import {capitalized} from '../../../domain/formats';
import {namesOfChanges} from '../../../domain/updateRequests';
import type * as en from '../en';

export const updateRequests: typeof en.updateRequests = {
    title: 'Atualização cadastral',
    hint: 'Altere seu telefone, e-mail ou endereço',
    keywords: 'atualizar cadastro alterar mudar trocar corrigir dados contato celular whatsapp número email mudança',
    formTitle: 'Alterar meus dados',
    onFile: 'Cadastro atual',
    notGiven: 'Não informado',
    none: {title: 'Nenhuma atualização solicitada', hint: 'Se algum dado seu mudou, avise a cooperativa por aqui.'},
    intro: {title: 'O que mudou?', text: 'Seu cadastro continua igual até a cooperativa fazer a alteração.'},
    fields: {phone: 'Telefone', email: 'E-mail', address: 'Endereço'},
    newValues: {phone: 'Novo telefone', email: 'Novo e-mail', address: 'Novo endereço'},
    problems: {
        invalidPhone: 'Digite como (42) 99912-3456, com o DDD',
        invalidEmail: 'Digite o e-mail como nome@exemplo.com',
    },
    namesOf: changes => capitalized(namesOfChanges(changes, 'pt')),
    changeCount: count => (count === 1 ? '1 alteração' : `${count} alterações`),
    pendingNotice: {title: 'Atualização pendente', hint: 'Aguardando a cooperativa'},
    rejectedNotice: {title: 'Atualização recusada', hint: 'Seu cadastro não foi alterado'},
    statuses: {
        pending: {label: 'Pendente', outlook: 'Seu cadastro continua igual até a cooperativa fazer a alteração.'},
        applied: {label: 'Concluída', outlook: 'A cooperativa atualizou seu cadastro.'},
        rejected: {label: 'Recusada', outlook: 'Seu cadastro não foi alterado. Você pode enviar outra solicitação.'},
    },
};
