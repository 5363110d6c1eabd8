import type {ReactElement} from 'react';
import {failureOf} from '../../../../../domain/errors';
import {Banner} from '../../../../components/Banner';
import {FailureBanner} from '../../../../components/forms/FailureBanner';
import {useTexts} from '../../../../hooks/useTexts';

interface BookingFailureProps {
    error: unknown;
    onRetry(): void;
    onEditSeeds(): void;
    onEditTime(): void;
}

/** Says why a booking was not made, and leads to the step that can mend it. */
export function BookingFailure({error, onRetry, onEditSeeds, onEditTime}: BookingFailureProps): ReactElement {
    const texts = useTexts().booking;
    const failure = failureOf(error);

    if (Object.keys(failure.fields ?? {}).some(path => path.startsWith('items'))) {
        return (
            <Banner
                tone="error"
                text={texts.balanceChanged}
                action={{label: texts.checkQuantities, onPress: onEditSeeds}}
            />
        );
    }
    const isAboutSlot = ['slotFull', 'slotClosed'].includes(failure.error);
    return (
        <FailureBanner
            error={error}
            onRetry={onRetry}
            remedy={isAboutSlot ? {label: texts.chooseAnotherTime, onPress: onEditTime} : undefined}
        />
    );
}
