import type {ReactElement} from 'react';
import {driverSchema, type Pickup} from '../../../../../domain/seedPickups';
import {FailureBanner} from '../../../../components/forms/FailureBanner';
import {FormPage} from '../../../../components/forms/FormPage';
import {OnlineButton} from '../../../../components/OnlineButton';
import {showFieldProblems, useSchemaForm} from '../../../../hooks/useSchemaForm';
import {useTexts} from '../../../../hooks/useTexts';
import {useNavigation} from '../../../../navigation/useNavigation';
import {useUnsentInput} from '../../../../navigation/useUnsentInput';
import {useChangePickupMutation} from '../../../../store/endpoints/seedPickups';
import {DriverFields} from '../DriverFields';

export function ChangeDriverScreen({pickup}: {pickup: Pickup}): ReactElement {
    const texts = useTexts().common;
    const navigation = useNavigation();
    const [change, attempt] = useChangePickupMutation();
    const form = useSchemaForm(driverSchema, {driverName: pickup.driverName ?? '', plate: pickup.plate ?? ''});
    useUnsentInput(form.formState.isDirty);

    const save = form.handleSubmit(async driver => {
        const {error} = await change({id: pickup.id, ...driver});
        if (error) {
            showFieldProblems(form, error, ['driverName', 'plate']);
        } else {
            await navigation.closeModal();
        }
    });

    return (
        <FormPage
            action={
                <>
                    <FailureBanner error={attempt.error} onRetry={save} />
                    <OnlineButton label={texts.save} busy={attempt.isLoading} onPress={save} />
                </>
            }>
            <DriverFields form={form} />
        </FormPage>
    );
}
