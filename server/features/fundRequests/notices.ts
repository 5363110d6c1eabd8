import {FORMATS} from '../../../domain/formats';
import type {FundRequest, FundStatus} from '../../../domain/fundRequests';
import type {Language} from '../../../domain/languages';
import type {Notice} from '../notifications/notifier';
import {moveNotice} from '../queues/moveNotice';

const TITLES: Record<FundStatus, Record<Language, string>> = {
    submitted: {en: 'Funds requested for you', pt: 'Recursos solicitados em seu nome'},
    approved: {en: 'Fund request approved', pt: 'Solicitação de recursos aprovada'},
    rejected: {en: 'Fund request rejected', pt: 'Solicitação de recursos recusada'},
    paid: {en: 'Fund request paid', pt: 'Solicitação de recursos paga'},
};

export function fundRequestNotice(request: FundRequest): Notice {
    const {id, status, staffNote, amountCents, purposeLabel, holderName, delegateName} = request;
    const what = (language: Language): string => `${FORMATS[language].money(amountCents)} (${purposeLabel})`;
    const subject = delegateName
        ? {
              en: `${delegateName} asked for ${what('en')} on the account of ${holderName}.`,
              pt: `${delegateName} solicitou ${what('pt')} na conta de ${holderName}.`,
          }
        : {en: `You asked for ${what('en')}.`, pt: `Você solicitou ${what('pt')}.`};

    return moveNotice({link: `fund-requests/${id}`, title: TITLES[status], subject, staffNote});
}
