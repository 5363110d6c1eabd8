import {type ReactElement, useEffect} from 'react';
import {driverSchema} from '../../../../../domain/seedPickups';
import type {Slot, Unit} from '../../../../../domain/units';
import {Button} from '../../../../components/Button';
import {FormPage} from '../../../../components/forms/FormPage';
import {IconTile} from '../../../../components/IconTile';
import {OnlineButton} from '../../../../components/OnlineButton';
import {Row} from '../../../../components/Row';
import {RowGroup} from '../../../../components/RowGroup';
import {SectionTitle} from '../../../../components/SectionTitle';
import {StepBar} from '../../../../components/StepBar';
import {showFieldProblems, useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useUnsentInput} from '../../../../navigation/useUnsentInput';
import {driverTyped} from '../../../../store/bookingDraftSlice';
import {useBookPickupMutation} from '../../../../store/endpoints/seedPickups';
import {useAppDispatch, useAppSelector} from '../../../../store/hooks';
import {DriverFields} from '../DriverFields';
import {DeadlineBanner} from '../Slots/DeadlineBanner';
import {usePickupWording} from '../usePickupWording';
import {BookingFailure} from './BookingFailure';
import type {ChosenSeeds} from './ChooseTimeScreen';
import {BOOKING_STEPS} from './useStartBooking';

interface ReviewScreenProps extends ChosenSeeds {
    unit: Unit;
    slot: Slot;
}

export function ReviewScreen({items, unit, slot, keyFor, onEditSeeds, onBooked}: ReviewScreenProps): ReactElement {
    const {booking: texts, slots, common} = useTexts();
    const wording = usePickupWording();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const [book, attempt] = useBookPickupMutation();
    const typedDriver = useAppSelector(state => state.bookingDraft.driver);
    const form = useSchemaForm(driverSchema, typedDriver);
    useUnsentInput(true);
    useEffect(
        () => form.subscribe({formState: {values: true}, callback: ({values}) => dispatch(driverTyped({...values}))}),
        [form, dispatch],
    );

    const confirm = form.handleSubmit(async driver => {
        const body = {
            slotId: slot.id,
            items: items.map(({productCode, quantity}) => ({productCode, quantity})),
            ...driver,
        };
        const {data: pickup, error} = await book({key: keyFor(body), body});
        if (pickup) {
            await navigation.closeModal();
            onBooked(pickup);
        } else {
            showFieldProblems(form, error, ['driverName', 'plate']);
        }
    });

    return (
        <FormPage
            action={
                <>
                    <BookingFailure
                        error={attempt.error}
                        onRetry={confirm}
                        onEditSeeds={onEditSeeds}
                        onEditTime={navigation.goBack}
                    />
                    <OnlineButton
                        label={texts.confirm}
                        busy={attempt.isLoading || attempt.isSuccess}
                        onPress={confirm}
                    />
                </>
            }>
            <StepBar step={3} steps={BOOKING_STEPS} />
            <SectionTitle title={texts.check} />
            <RowGroup>
                <Row
                    leading={<IconTile icon="seed-outline" />}
                    title={wording.total(items)}
                    subtitle={wording.lines(items)}
                    accessory={<Button kind="plain" label={common.edit} onPress={onEditSeeds} />}
                />
                <Row
                    leading={<IconTile icon="calendar-check-outline" />}
                    title={wording.when(slot)}
                    subtitle={slots.unit(unit.name)}
                    accessory={<Button kind="plain" label={common.edit} onPress={navigation.goBack} />}
                />
            </RowGroup>
            <DriverFields form={form} />
            <DeadlineBanner slot={slot} />
        </FormPage>
    );
}
