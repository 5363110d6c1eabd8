import {type ReactElement, useState} from 'react';
import {COMMITMENT_KINDS, type CommitmentKind} from '../../../../domain/commitments';
import {Chip, ChipRow} from '../../../components/Chip';
import {QueryList} from '../../../components/queries/QueryList';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useCommitmentsInfiniteQuery} from '../../../store/endpoints/commitments';
import {useJoinedPages} from '../../../store/paging';
import {Totals} from '../Totals';
import {CommitmentRow} from './CommitmentRow';

export function CommitmentsScreen(): ReactElement {
    const texts = useTexts().commitments;
    const formats = useFormats();
    const [kind, setKind] = useState<CommitmentKind>();
    const query = useCommitmentsInfiniteQuery({kind});
    const commitments = useJoinedPages(query);
    // The totals are the same under every filter, so the last ones stay while another loads.
    const totals = query.data?.pages[0];

    return (
        <QueryList
            query={commitments}
            header={
                totals && (
                    <>
                        <Totals
                            totals={[
                                {label: texts.kinds.payable, amount: formats.money(totals.payableCents)},
                                {
                                    label: texts.kinds.receivable,
                                    amount: formats.money(totals.receivableCents),
                                    color: 'primary',
                                },
                            ]}
                        />
                        <ChipRow>
                            <Chip label={texts.all} selected={kind === undefined} onPress={() => setKind(undefined)} />
                            {COMMITMENT_KINDS.map(option => (
                                <Chip
                                    key={option}
                                    label={texts.kinds[option]}
                                    selected={option === kind}
                                    onPress={() => setKind(option)}
                                />
                            ))}
                        </ChipRow>
                    </>
                )
            }
            empty={{
                icon: 'calendar-clock-outline',
                tone: 'info',
                title: texts.none[kind ?? 'all'],
                hint: texts.noneHint,
            }}
            keyOf={commitment => commitment.id}
            headingOf={commitment => texts.headings[commitment.status]}
            renderItem={commitment => <CommitmentRow commitment={commitment} />}
        />
    );
}
