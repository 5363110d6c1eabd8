import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import type {Commitment} from '../../../../domain/commitments';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/Row';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {COMMITMENT_TONES} from './CommitmentRow';

export function NextCommitmentRow({commitment}: {commitment: Commitment}): ReactElement {
    const texts = useTexts().commitments;
    const formats = useFormats();
    const navigation = useNavigation();
    const now = DateTime.fromMillis(useServices().clock());
    const due = DateTime.fromISO(commitment.dueDate);
    const day = due.year === now.year ? formats.dayAndMonth(due) : formats.date(due);
    const amount = formats.money(commitment.amountCents);

    return (
        <Row
            leading={<IconTile icon="calendar-clock-outline" tone={COMMITMENT_TONES[commitment.status]} />}
            title={commitment.status === 'overdue' ? texts.overdueSince(amount, day) : texts.dueOn(amount, day)}
            subtitle={`${texts.kinds[commitment.kind]} · ${commitment.description}`}
            onPress={() => navigation.push('Financial/Commitments')}
        />
    );
}
