import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {Commitment} from '../../../../domain/commitments';
import {DateTile} from '../../../components/DateTile';
import {Row} from '../../../components/Row';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import type {Tone} from '../../../styles/theme';

export const COMMITMENT_TONES: Record<Commitment['status'], Tone> = {
    overdue: 'error',
    open: 'warning',
    paid: 'primary',
};

export function CommitmentRow({commitment}: {commitment: Commitment}): ReactElement {
    const texts = useTexts().commitments;
    const formats = useFormats();
    const now = DateTime.fromMillis(useServices().clock());
    const {kind, status} = commitment;
    const due = DateTime.fromISO(commitment.dueDate);
    const kindText = status === 'paid' ? texts.settledKinds[kind] : texts.kinds[kind];

    return (
        <Row
            leading={<DateTile date={due} tone={COMMITMENT_TONES[status]} />}
            title={commitment.description}
            subtitle={due.year === now.year ? kindText : `${kindText} · ${due.year}`}
            trailing={
                <>
                    <Text variant="strong" color={kind === 'receivable' ? 'primary' : 'text'}>
                        {formats.money(commitment.amountCents)}
                    </Text>
                    <Tag tone={COMMITMENT_TONES[status]} label={texts.statuses[status]} />
                </>
            }
        />
    );
}
