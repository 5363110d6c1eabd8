import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Quote} from '../../../../domain/quotes';
import {Button} from '../../../components/Button';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useFormats} from '../../../hooks/useFormats';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useQuotes} from '../../../store/endpoints/market';
import {layout} from '../../../styles/layout';
import {SIZES} from '../../../styles/theme';
import {Change} from './Change';
import {DelayedTag} from './DelayedTag';
import {priceText} from './figures';

const MAX_CARDS = 12;

/** Home's section of quotes. Its cards scroll past the page's margins, out to the edges of the screen. */
export function QuotesTicker(): ReactElement | null {
    const texts = useTexts();
    const navigation = useNavigation();
    const quotes = useQuotes().currentData?.items ?? [];
    const openMarket = (): Promise<void> => navigation.push('Financial/Market');
    if (quotes.length === 0) {
        return null;
    }

    return (
        <View style={styles.section}>
            <SectionTitle
                title={texts.quotes.title}
                trailing={<Button kind="plain" label={texts.market.title} onPress={openMarket} />}
            />
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                style={styles.scroller}
                contentContainerStyle={styles.cards}>
                {quotes.slice(0, MAX_CARDS).map(quote => (
                    <Touchable key={quote.symbol} onPress={openMarket}>
                        <QuoteCard quote={quote} />
                    </Touchable>
                ))}
            </ScrollView>
        </View>
    );
}

function QuoteCard({quote}: {quote: Quote}): ReactElement {
    const formats = useFormats();
    return (
        <Card style={styles.card}>
            <View style={styles.line}>
                <Caption numberOfLines={1} style={layout.shrink}>
                    {quote.name}
                </Caption>
                <Change percent={quote.changePct} />
            </View>
            <Text variant="section">{priceText(formats, quote.price)}</Text>
            <View style={styles.line}>
                <Caption numberOfLines={1} style={layout.shrink}>
                    {quote.unit}
                </Caption>
                <DelayedTag quote={quote} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    // The height of the Market button already sets the title apart from what is above it.
    section: {marginTop: -SIZES.gap},
    scroller: {marginHorizontal: -SIZES.margin},
    cards: {gap: 8, paddingHorizontal: SIZES.margin},
    card: {flexGrow: 1, minWidth: 148, maxWidth: 260, gap: 3, paddingHorizontal: 14, paddingVertical: 12},
    line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8},
});
