import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ExchangeRates, latestChangePct} from '../../../../domain/exchangeRates';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Chip, ChipRow} from '../../../components/Chip';
import {Placeholder} from '../../../components/Placeholder';
import {Text} from '../../../components/Text';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {Change} from './Change';
import {rateText} from './figures';
import {RateChart} from './RateChart';

export function ExchangeRateCard({rates: {from, to, items}}: {rates: ExchangeRates}): ReactElement {
    const texts = useTexts().exchangeRates;
    const formats = useFormats();
    const dayOf = useDayHeading();
    const [chosenCurrency, setChosenCurrency] = useState<string>();
    const shown = items.find(({currency}) => currency === chosenCurrency) ?? items[0];
    const latest = shown?.points.at(-1);
    if (!shown || !latest) {
        return <Placeholder icon="chart-line" {...texts.none} />;
    }

    const change = latestChangePct(shown.points);
    return (
        <Card>
            <View style={[layout.spread, styles.heading]}>
                <View accessible style={layout.shrink}>
                    <Caption>
                        {texts.currencyName(shown.currency)} · {dayOf(latest.date)}
                    </Caption>
                    <Text variant="title">
                        {rateText(formats, latest.rate)} {change !== null && <Change percent={change} />}
                    </Text>
                </View>
                {items.length > 1 && (
                    <View style={layout.shrink}>
                        <ChipRow>
                            {items.map(({currency}) => (
                                <Chip
                                    key={currency}
                                    label={currency}
                                    selected={currency === shown.currency}
                                    onPress={() => setChosenCurrency(currency)}
                                />
                            ))}
                        </ChipRow>
                    </View>
                )}
            </View>
            <RateChart history={{from, to, points: shown.points}} />
        </Card>
    );
}

const styles = StyleSheet.create({heading: {rowGap: 8}});
