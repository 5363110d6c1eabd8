import {bagsIn} from '../../../../domain/grainStock';
import {fromThousandths} from '../../../../domain/quantities';
import {useFormats} from '../../../hooks/useFormats';

interface GrainWording {
    /** `17.28`: rounded to two decimals, and without its unit. */
    tonnes(kilograms: number): string;
    /** `288 bags` */
    bags(kilograms: number): string;
}

export function useGrainWording(): GrainWording {
    const formats = useFormats();
    return {
        tonnes: kilograms => formats.fixed(fromThousandths(kilograms), 2),
        bags: kilograms => formats.quantity(bagsIn(kilograms), 'bag'),
    };
}
