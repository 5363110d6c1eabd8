import type {Language} from '../../../domain/languages';
import {namesOfChanges, type UpdateRequest, type UpdateStatus} from '../../../domain/updateRequests';
import type {Notice} from '../notifications/notifier';
import {moveNotice} from '../queues/moveNotice';

const TITLES: Record<UpdateStatus, Record<Language, string>> = {
    pending: {en: 'Registration update pending', pt: 'Atualização cadastral pendente'},
    applied: {en: 'Registration updated', pt: 'Cadastro atualizado'},
    rejected: {en: 'Registration update rejected', pt: 'Atualização cadastral recusada'},
};

/** Names the contacts without their values, since an alert shows on a locked phone. */
export function updateRequestNotice({id, status, staffNote, changes}: UpdateRequest): Notice {
    return moveNotice({
        link: `update-requests/${id}`,
        title: TITLES[status],
        subject: {
            en: `You asked to change your ${namesOfChanges(changes, 'en')}.`,
            pt: `Você pediu para alterar seu ${namesOfChanges(changes, 'pt')}.`,
        },
        staffNote,
    });
}
