import {DateTime} from 'luxon';
import type {FundRequest, FundStatus} from '../../../../domain/fundRequests';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';
import type {Fact, Outline, SentOutline} from '../../Requests/outline';

const TONES: Record<FundStatus, Tone> = {submitted: 'warning', approved: 'info', rejected: 'error', paid: 'primary'};

type Terms = Pick<FundRequest, 'amountCents' | 'purposeLabel' | 'desiredDate'>;

interface FundOutlines {
    ofDraft(terms: Terms, accountName: string): Outline;
    ofRequest(request: FundRequest): SentOutline;
}

export function useFundOutlines(): FundOutlines {
    const texts = useTexts().fundRequests;
    const formats = useFormats();

    function outline({amountCents, purposeLabel, desiredDate}: Terms, people: Fact[]): Outline {
        return {
            icon: 'hand-coin-outline',
            figure: formats.money(amountCents),
            caption: purposeLabel,
            facts: [...people, {label: texts.desiredDate, value: formats.date(DateTime.fromISO(desiredDate))}],
        };
    }

    function peopleOf({holderName, delegateName}: FundRequest): Fact[] {
        const account = {label: texts.account, value: holderName};
        return delegateName ? [account, {label: texts.requestedBy, value: delegateName}] : [account];
    }

    return {
        ofDraft: (terms, accountName) => outline(terms, [{label: texts.account, value: accountName}]),
        ofRequest: request => ({
            ...outline(request, peopleOf(request)),
            listCaption: request.delegateName
                ? `${request.purposeLabel}\n${texts.requestedBy} ${request.delegateName}`
                : undefined,
            status: {...texts.statuses[request.status], tone: TONES[request.status]},
        }),
    };
}
