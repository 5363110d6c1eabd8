import {
    CONTACT_FIELDS,
    type NewUpdateRequest,
    type UpdateRequest,
    type UpdateStatus,
} from '../../../../domain/updateRequests';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';
import type {Outline, SentOutline} from '../../Requests/outline';

const TONES: Record<UpdateStatus, Tone> = {pending: 'warning', applied: 'primary', rejected: 'error'};

interface UpdateOutlines {
    ofDraft(draft: NewUpdateRequest): Outline;
    ofRequest(request: UpdateRequest): SentOutline;
}

export function useUpdateOutlines(): UpdateOutlines {
    const texts = useTexts().updateRequests;

    function ofDraft({changes}: NewUpdateRequest): Outline {
        const facts = CONTACT_FIELDS.flatMap(field => {
            const value = changes[field];
            return value ? [{label: texts.newValues[field], value}] : [];
        });
        return {
            icon: 'account-edit-outline',
            figure: texts.namesOf(changes),
            caption: texts.changeCount(facts.length),
            facts,
        };
    }

    return {
        ofDraft,
        ofRequest: request => ({
            ...ofDraft(request),
            listCaption: Object.values(request.changes).join('\n'),
            status: {...texts.statuses[request.status], tone: TONES[request.status]},
        }),
    };
}
