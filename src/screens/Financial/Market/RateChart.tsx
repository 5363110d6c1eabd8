import {useTheme} from '@rneui/themed';
import {DateTime} from 'luxon';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {addDays} from '../../../../domain/dates';
import {RATE_HISTORY_DAYS} from '../../../../domain/exchangeRates';
import {Caption} from '../../../components/Caption';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';
import {decimalsFor, rateText} from './figures';
import {type Plot, plotRates, type RateHistory} from './plotRates';

const HEIGHT = 136;
const DOT_RADIUS = 4;
const FEWEST_AXIS_DECIMALS = 2;
/** Beyond this the labels would run into each other. */
const MAX_LABEL_SCALE = 1.3;

export function RateChart({history}: {history: RateHistory}): ReactElement {
    const {colors} = useTheme().theme;
    const texts = useTexts().exchangeRates;
    const formats = useFormats();
    const [width, setWidth] = useState(0);
    const {gridLines, spots} = plotRates(history, {width: width - 2 * DOT_RADIUS, height: HEIGHT});
    const decimals = Math.max(...gridLines.map(({rate}) => decimalsFor(rate, FEWEST_AXIS_DECIMALS)));
    const dates = [history.from, addDays(history.from, RATE_HISTORY_DAYS / 2), history.to];
    const rates = history.points.map(point => point.rate);
    const summary = texts.chart(rateText(formats, Math.min(...rates)), rateText(formats, Math.max(...rates)));

    return (
        <View accessible role="img" aria-label={summary} style={styles.chart}>
            <View style={styles.rates}>
                {gridLines.map(({rate}) => (
                    <AxisLabel key={rate} text={formats.fixed(rate, decimals)} />
                ))}
            </View>
            <View style={layout.fill} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
                <Svg width={width} height={HEIGHT}>
                    {gridLines.map(({rate, top}) => (
                        <Line key={rate} x1={0} x2={width} y1={top} y2={top} stroke={colors.divider} />
                    ))}
                    <Curve gridLines={gridLines} spots={spots} />
                </Svg>
                <View style={styles.dates}>
                    {dates.map(date => (
                        <AxisLabel key={date} text={formats.dayAndMonth(DateTime.fromISO(date))} />
                    ))}
                </View>
            </View>
        </View>
    );
}

function Curve({gridLines, spots}: Plot): ReactElement | null {
    const {colors} = useTheme().theme;
    const [first] = spots;
    const last = spots.at(-1);
    if (!first || !last) {
        return null;
    }

    const floor = Math.max(...gridLines.map(({top}) => top));
    const line = `M${spots.map(({left, top}) => `${left},${top}`).join(' L')}`;
    return (
        <G transform={`translate(${DOT_RADIUS} 0)`}>
            <Path d={`${line} V${floor} H${first.left} Z`} fill={colors.barGreen} fillOpacity={0.15} />
            <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
            <Circle cx={last.left} cy={last.top} r={DOT_RADIUS} fill={colors.primary} />
        </G>
    );
}

function AxisLabel({text}: {text: string}): ReactElement {
    return <Caption maxFontSizeMultiplier={MAX_LABEL_SCALE}>{text}</Caption>;
}

const styles = StyleSheet.create({
    chart: {flexDirection: 'row', gap: 8},
    rates: {height: HEIGHT, alignItems: 'flex-end', justifyContent: 'space-around'},
    dates: {flexDirection: 'row', justifyContent: 'space-between'},
});
