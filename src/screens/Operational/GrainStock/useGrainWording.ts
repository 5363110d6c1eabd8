import {bagsIn, KG_PER_BAG} from '../../../../domain/grainStock';
import {fromThousandths} from '../../../../domain/quantities';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';

/** The ways in which a weight of grain reads. */
interface GrainWording {
    /** `17.28`, always with two decimals, since `17.280` could be taken for thousands. */
    tonnes(kilograms: number): string;
    /** `288 bags` */
    bags(kilograms: number): string;
    /** `288 bags of 60 kg` */
    bagsOfSize(kilograms: number): string;
}

export function useGrainWording(): GrainWording {
    const texts = useTexts().tickets;
    const formats = useFormats();
    const bags = (kilograms: number): string => formats.quantity(bagsIn(kilograms), 'bag');

    return {
        tonnes: kilograms => formats.fixed(fromThousandths(kilograms), 2),
        bags,
        bagsOfSize: kilograms => texts.ofBagSize(bags(kilograms), formats.quantity(KG_PER_BAG, 'kg')),
    };
}
