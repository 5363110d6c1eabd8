import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DaySummary} from '../../../../domain/reception';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {useGrainWording} from '../GrainStock/useGrainWording';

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

function Tally({label, value, suffix = ''}: {label: string; value: string; suffix?: string}): ReactElement {
    return (
        <View accessible>
            <Caption>{label}</Caption>
            <Figure variant="title" value={value} suffix={suffix} />
        </View>
    );
}
