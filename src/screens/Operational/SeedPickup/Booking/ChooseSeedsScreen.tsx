import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {type Balance, bookingProblem} from '../../../../../domain/balances';
import type {Pickup} from '../../../../../domain/seedPickups';
import {Button} from '../../../../components/Button';
import {Caption} from '../../../../components/Caption';
import {FormPage} from '../../../../components/forms/FormPage';
import {QueryPage} from '../../../../components/queries/QueryPage';
import {StaleBanner} from '../../../../components/queries/StaleBanner';
import {SectionTitle} from '../../../../components/SectionTitle';
import {StepBar} from '../../../../components/StepBar';
import {Text} from '../../../../components/Text';
import {useFormats} from '../../../../hooks/useFormats';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useUnsentInput} from '../../../../navigation/useUnsentInput';
import {useBalances} from '../../../../store/endpoints/balances';
import {useAppSelector} from '../../../../store/hooks';
import {useIdempotencyKeys} from '../../../../store/idempotency';
import {layout} from '../../../../styles/layout';
import {useSlotOffer} from '../Slots/useSlotOffer';
import {usePickupWording} from '../usePickupWording';
import {NothingToBook} from './NothingToBook';
import {SeedChoice} from './SeedChoice';
import {readQuantity, writeQuantity} from './typedQuantity';
import {BOOKING_STEPS} from './useStartBooking';

interface ChooseSeedsScreenProps {
    firstSeed: Balance | undefined;
    onBooked(pickup: Pickup): void;
}

export function ChooseSeedsScreen({firstSeed, onBooked}: ChooseSeedsScreenProps): ReactElement {
    const texts = useTexts().booking;
    const formats = useFormats();
    const wording = usePickupWording();
    const navigation = useNavigation();
    const keyFor = useIdempotencyKeys();
    const balances = useBalances();
    const [typedByCode, setTypedByCode] = useState<Record<string, string | undefined>>(
        firstSeed ? {[firstSeed.productCode]: writeQuantity(firstSeed.freeToBook, formats.decimalMark)} : {},
    );
    // Fetched while the member chooses seeds, so that the next step opens with no wait.
    useSlotOffer(useAppSelector(state => state.bookingDraft.slotChoice));

    const seeds = balances.currentData?.items.filter(balance => balance.isSeed) ?? [];
    const offered = seeds.filter(seed => seed.freeToBook > 0 || typedByCode[seed.productCode] !== undefined);
    const items = seeds.flatMap(seed => {
        const typed = typedByCode[seed.productCode];
        return typed === undefined ? [] : [{...seed, quantity: readQuantity(typed)}];
    });
    const isReady = items.length > 0 && items.every(item => bookingProblem(item.quantity, item) === null);
    useUnsentInput(items.length > 0);

    function chooseTime(): void {
        navigation.push('Operational/SeedPickup/ChooseTime', {
            items,
            keyFor,
            onBooked,
            onEditSeeds: navigation.returnHere,
        });
    }

    if (offered.length === 0) {
        return <QueryPage query={balances}>{() => <NothingToBook seeds={seeds} />}</QueryPage>;
    }
    return (
        <FormPage
            action={
                <>
                    {isReady && (
                        <View accessible style={layout.spread}>
                            <Caption>{texts.oneTrip(items.length)}</Caption>
                            <Text variant="strong">{wording.total(items)}</Text>
                        </View>
                    )}
                    <Button label={texts.chooseTime} disabled={!isReady} onPress={chooseTime} />
                </>
            }>
            <StepBar step={1} steps={BOOKING_STEPS} />
            <StaleBanner query={balances} />
            <SectionTitle title={texts.what} />
            {offered.map(seed => (
                <SeedChoice
                    key={seed.productCode}
                    seed={seed}
                    typed={typedByCode[seed.productCode]}
                    onChange={typed => setTypedByCode({...typedByCode, [seed.productCode]: typed})}
                />
            ))}
        </FormPage>
    );
}
