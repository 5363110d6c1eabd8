import type {ReactElement} from 'react';
import type {DaySummary} from '../../../../domain/reception';
import {Card} from '../../../components/Card';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {useGrainWording} from '../GrainStock/useGrainWording';
import {Tally} from '../Tickets/Tally';

export function DaySummaryCard({summary}: {summary: DaySummary}): ReactElement {
    const texts = useTexts().reception;
    const formats = useFormats();
    const wording = useGrainWording();

    return (
        <Card style={layout.spread}>
            <Tally label={texts.loadsToday} value={formats.number(summary.loadsToday)} />
            <Tally label={texts.atTheUnit} value={formats.number(summary.underWay)} />
            <Tally label={texts.delivered} value={wording.tonnes(summary.deliveredKg)} suffix="t" />
        </Card>
    );
}
