import type {ReactElement} from 'react';
import {View} from 'react-native';
import {subtotalsOf, type SurplusReport} from '../../../../domain/surplus';
import {BandCard} from '../../../components/BandCard';
import {Caption} from '../../../components/Caption';
import {figureVariant} from '../../../components/Figure';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';

export function SurplusTotal({report}: {report: SurplusReport}): ReactElement {
    const texts = useTexts().surplus;
    const formats = useFormats();
    const total = formats.money(report.totalCents);

    return (
        <BandCard accessible>
            <Text color="mutedOnBand">{texts.shareOf(report.year)}</Text>
            <Text variant={figureVariant(total)} color="onBand" numberOfLines={1} adjustsFontSizeToFit>
                {total}
            </Text>
            {subtotalsOf(report).map(({kind, cents}) => (
                <View key={kind} style={layout.spread}>
                    <Caption color="mutedOnBand">{texts[kind]}</Caption>
                    <Text variant="label" color="onBand">
                        {formats.money(cents)}
                    </Text>
                </View>
            ))}
        </BandCard>
    );
}
