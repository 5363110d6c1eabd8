import {type FuelRequest, type FuelStatus, stageOf} from '../../../../domain/fuelRequests';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';
import type {Outline, SentOutline} from '../../Requests/outline';

const TONES: Record<FuelStatus, Tone> = {
    submitted: 'warning',
    scheduled: 'info',
    delivered: 'primary',
    cancelled: 'neutral',
};

type Terms = Pick<FuelRequest, 'fuelType' | 'litres' | 'mode' | 'farmName'>;

interface FuelOutlines {
    ofDraft(terms: Terms): Outline;
    ofRequest(request: FuelRequest): SentOutline;
}

export function useFuelOutlines(): FuelOutlines {
    const texts = useTexts().fuelRequests;
    const formats = useFormats();

    function ofDraft({fuelType, litres, mode, farmName}: Terms): Outline {
        return {
            icon: mode === 'delivery' ? 'tanker-truck' : 'gas-station-outline',
            figure: formats.quantity(litres, 'l'),
            caption: texts.fuels[fuelType],
            facts: [
                {label: texts.mode, value: texts.modes[mode]},
                {label: texts.farm, value: farmName},
            ],
        };
    }

    return {
        ofDraft,
        ofRequest: request => ({
            ...ofDraft(request),
            listCaption: `${texts.fuels[request.fuelType]} · ${request.farmName}`,
            status: {...texts.statuses[stageOf(request)], tone: TONES[request.status]},
        }),
    };
}
