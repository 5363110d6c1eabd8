import type {ReactElement} from 'react';
import {View} from 'react-native';
import {atItsOffset} from '../../../../../domain/dates';
import {isInTimeToChange, type Pickup} from '../../../../../domain/seedPickups';
import {Banner} from '../../../../components/Banner';
import {Button} from '../../../../components/Button';
import {ButtonRow} from '../../../../components/ButtonRow';
import {Caption} from '../../../../components/Caption';
import {FailureBanner} from '../../../../components/forms/FailureBanner';
import {useFormats} from '../../../../hooks/useFormats';
import {useOnline} from '../../../../hooks/useOnline';
import {useServices} from '../../../../hooks/useServices';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useCancelPickupMutation} from '../../../../store/endpoints/seedPickups';
import {useSupportAction} from '../../../MyArea/Support/useSupportAction';

/** Moving and cancelling, until their deadline. */
export function PassChanges({pickup}: {pickup: Pickup}): ReactElement {
    const {pass: texts, slots} = useTexts();
    const formats = useFormats();
    const {clock, dialogs} = useServices();
    const navigation = useNavigation();
    const contactSupport = useSupportAction();
    const offline = !useOnline();
    const [cancel, cancelling] = useCancelPickupMutation();

    async function askAndCancel(): Promise<void> {
        if (await dialogs.confirm(texts.cancelQuestion)) {
            await cancel(pickup.id);
        }
    }

    if (!isInTimeToChange(atItsOffset(pickup.slot.start), clock())) {
        return <Banner tone="info" text={texts.tooLate} action={contactSupport} />;
    }
    return (
        <>
            <FailureBanner error={cancelling.error} onRetry={() => cancel(pickup.id)} remedy={contactSupport} />
            <View>
                <ButtonRow>
                    <Button
                        kind="plain"
                        label={texts.changeTime}
                        disabled={offline}
                        onPress={() => navigation.openModal('Operational/SeedPickup/ChangeTime', {pickup})}
                    />
                    <Button
                        kind="danger"
                        label={texts.cancel}
                        disabled={offline}
                        busy={cancelling.isLoading}
                        onPress={askAndCancel}
                    />
                </ButtonRow>
                <Caption align="center">
                    {slots.deadline(formats.dayAndTime(atItsOffset(pickup.cancelDeadline)))}
                </Caption>
            </View>
        </>
    );
}
