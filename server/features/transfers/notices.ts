import {FORMATS} from '../../../domain/formats';
import type {Transfer} from '../../../domain/transfers';
import type {Notice} from '../notifications/notifier';

export function doneNotice({id, amountCents, destAccount, staffNote}: Transfer): Notice {
    return {
        link: `transfers/${id}`,
        en: {
            title: 'Transfer completed',
            body: withNote(`${FORMATS.en.money(amountCents)} was sent to ${destAccount}.`, staffNote),
        },
        pt: {
            title: 'Transferência concluída',
            body: withNote(`Enviamos ${FORMATS.pt.money(amountCents)} para ${destAccount}.`, staffNote),
        },
    };
}

export function rejectedNotice({id, amountCents, destAccount, staffNote}: Transfer): Notice {
    return {
        link: `transfers/${id}`,
        en: {
            title: 'Transfer rejected',
            body: withNote(
                `${FORMATS.en.money(amountCents)} was not sent to ${destAccount}, and is available again.`,
                staffNote,
            ),
        },
        pt: {
            title: 'Transferência recusada',
            body: withNote(
                `Não enviamos ${FORMATS.pt.money(amountCents)} para ${destAccount}. O valor voltou a ficar disponível.`,
                staffNote,
            ),
        },
    };
}

function withNote(sentence: string, staffNote: string | null): string {
    return staffNote ? `${sentence} ${staffNote}` : sentence;
}
