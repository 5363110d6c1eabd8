import {FORMATS} from '../../../domain/formats';
import type {Transfer} from '../../../domain/transfers';
import type {Notice} from '../notifications/notifier';
import {moveNotice} from '../queues/moveNotice';

export function doneNotice({id, amountCents, destAccount, staffNote}: Transfer): Notice {
    return moveNotice({
        link: `transfers/${id}`,
        title: {en: 'Transfer completed', pt: 'Transferência concluída'},
        subject: {
            en: `${FORMATS.en.money(amountCents)} was sent to ${destAccount}.`,
            pt: `Enviamos ${FORMATS.pt.money(amountCents)} para ${destAccount}.`,
        },
        staffNote,
    });
}

export function rejectedNotice({id, amountCents, destAccount, staffNote}: Transfer): Notice {
    return moveNotice({
        link: `transfers/${id}`,
        title: {en: 'Transfer rejected', pt: 'Transferência recusada'},
        subject: {
            en: `${FORMATS.en.money(amountCents)} was not sent to ${destAccount}, and is available again.`,
            pt: `Não enviamos ${FORMATS.pt.money(amountCents)} para ${destAccount}. O valor voltou a ficar disponível.`,
        },
        staffNote,
    });
}
