import type {ReactElement} from 'react';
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

/** What can still be changed about an open pickup. */
export function PassChanges({pickup}: {pickup: Pickup}): ReactElement {
    const {pass: texts, slots} = useTexts();
    const formats = useFormats();
    const {clock, dialogs} = useServices();
    const navigation = useNavigation();
    const contactSupport = useSupportAction();
    const offline = !useOnline();
    const [cancel, cancelling] = useCancelPickupMutation();
    const isInTime = isInTimeToChange(atItsOffset(pickup.slot.start), clock());

    async function askAndCancel(): Promise<void> {
        if (await dialogs.confirm(texts.cancelQuestion)) {
            await cancel(pickup.id);
        }
    }

    return (
        <>
            <FailureBanner error={cancelling.error} onRetry={() => cancel(pickup.id)} remedy={contactSupport} />
            <ButtonRow>
                {isInTime && (
                    <Button
                        kind="plain"
                        label={texts.changeTime}
                        disabled={offline}
                        onPress={() => navigation.openModal('Operational/SeedPickup/ChangeTime', {pickup})}
                    />
                )}
                <Button
                    kind="plain"
                    label={pickup.driverName ? texts.changeDriver : texts.nameDriver}
                    disabled={offline}
                    onPress={() => navigation.openModal('Operational/SeedPickup/ChangeDriver', {pickup})}
                />
                {isInTime && (
                    <Button
                        kind="danger"
                        label={texts.cancel}
                        disabled={offline}
                        busy={cancelling.isLoading}
                        onPress={askAndCancel}
                    />
                )}
            </ButtonRow>
            {isInTime ? (
                <Caption align="center">
                    {slots.deadline(formats.dayAndTime(atItsOffset(pickup.cancelDeadline)))}
                </Caption>
            ) : (
                <Banner tone="info" text={texts.tooLate} action={contactSupport} />
            )}
        </>
    );
}
