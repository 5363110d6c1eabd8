import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Segmented} from '../../../components/Segmented';
import {useTexts} from '../../../hooks/useTexts';
import {SIZES} from '../../../styles/theme';
import {GrainForSaleSegment} from './GrainForSaleSegment';
import {NewsSegment} from './NewsSegment';
import {QuotesSegment} from './QuotesSegment';

const SEGMENTS = ['quotes', 'news', 'grainForSale'] as const;
type Segment = (typeof SEGMENTS)[number];

export function MarketScreen(): ReactElement {
    const texts = useTexts();
    const [segment, setSegment] = useState<Segment>('quotes');
    const options = SEGMENTS.map(value => ({value, label: texts[value].title}));

    return (
        <>
            <View style={styles.segments}>
                <Segmented label={texts.market.title} options={options} value={segment} onChange={setSegment} />
            </View>
            {segment === 'quotes' && <QuotesSegment />}
            {segment === 'news' && <NewsSegment />}
            {segment === 'grainForSale' && <GrainForSaleSegment />}
        </>
    );
}

const styles = StyleSheet.create({segments: {paddingHorizontal: SIZES.margin, paddingTop: 4, paddingBottom: 8}});
