import type {ReactElement} from 'react';
import {atItsOffset} from '../../../../../domain/dates';
import {cancelDeadline, isInTimeToChange} from '../../../../../domain/seedPickups';
import type {Slot} from '../../../../../domain/units';
import {Banner} from '../../../../components/Banner';
import {useFormats} from '../../../../hooks/useFormats';
import {useServices} from '../../../../hooks/useServices';
import {useTexts} from '../../../../hooks/useTexts';

/** Says, before the member commits to a slot, how long they can still change their mind. */
export function DeadlineBanner({slot}: {slot: Slot}): ReactElement {
    const texts = useTexts().slots;
    const formats = useFormats();
    const {clock} = useServices();
    const start = atItsOffset(slot.start);

    if (isInTimeToChange(start, clock())) {
        return <Banner tone="info" text={texts.deadline(formats.dayAndTime(cancelDeadline(start)))} />;
    }
    return <Banner tone="warning" text={texts.tooNear} />;
}
