import type {ReactElement} from 'react';
import {LOAD_STATUSES, type LoadStatus} from '../../../../domain/tickets';
import {StepBar} from '../../../components/StepBar';
import {Tag} from '../../../components/Tag';
import {useTexts} from '../../../hooks/useTexts';

export function LoadTag({status}: {status: LoadStatus}): ReactElement {
    const texts = useTexts().tickets;
    return <Tag label={texts.statuses[status]} tone={status === 'closed' ? 'primary' : 'warning'} />;
}

export function LoadProgress({status}: {status: LoadStatus}): ReactElement {
    return (
        <StepBar
            step={LOAD_STATUSES.indexOf(status) + 1}
            steps={LOAD_STATUSES.length}
            currentColor={status === 'closed' ? 'barGreen' : 'barAmber'}
        />
    );
}
