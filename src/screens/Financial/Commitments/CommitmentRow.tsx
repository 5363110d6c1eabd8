import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Commitment} from '../../../../domain/commitments';
import {Caption} from '../../../components/Caption';
import {DateTile} from '../../../components/DateTile';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {SIZES, type Tone} from '../../../styles/theme';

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
        <View accessible style={styles.row}>
            <DateTile date={due} tone={COMMITMENT_TONES[status]} />
            <View style={styles.lines}>
                <View style={layout.spread}>
                    <Text variant="strong" style={layout.shrink}>
                        {commitment.description}
                    </Text>
                    <Text variant="strong" color={kind === 'receivable' ? 'primary' : 'text'} style={layout.shrink}>
                        {formats.money(commitment.amountCents)}
                    </Text>
                </View>
                <View style={layout.spread}>
                    <Caption>{due.year === now.year ? kindText : `${kindText} · ${due.year}`}</Caption>
                    <Tag tone={COMMITMENT_TONES[status]} label={texts.statuses[status]} />
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SIZES.gap, paddingHorizontal: 14, paddingVertical: 11},
    lines: {flex: 1, gap: 2},
});
