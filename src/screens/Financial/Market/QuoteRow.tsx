import {DateTime} from 'luxon';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Formats} from '../../../../domain/formats';
import type {Quote} from '../../../../domain/quotes';
import {Caption} from '../../../components/Caption';
import {Text} from '../../../components/Text';
import {useFormats} from '../../../hooks/useFormats';
import {useRoomForText} from '../../../hooks/useRoomForText';
import {useServices} from '../../../hooks/useServices';
import {layout} from '../../../styles/layout';
import {Change} from './Change';
import {DelayedTag} from './DelayedTag';
import {priceText} from './figures';

const MIN_WORDS_WIDTH = 150;

export function QuoteRow({quote}: {quote: Quote}): ReactElement {
    const roomForWords = useRoomForText(MIN_WORDS_WIDTH);
    const formats = useFormats();
    const now = DateTime.fromMillis(useServices().clock());

    return (
        <View accessible style={styles.row}>
            <View style={layout.spread}>
                <View style={[roomForWords, styles.name]}>
                    <Text variant="strong" style={layout.shrink}>
                        {quote.name}
                    </Text>
                    <DelayedTag quote={quote} />
                </View>
                <Text variant="strong">{priceText(formats, quote.price)}</Text>
            </View>
            <View style={layout.spread}>
                <Caption style={roomForWords}>
                    {quote.unit} · {shortMoment(formats, DateTime.fromISO(quote.asOf), now)}
                </Caption>
                <Change percent={quote.changePct} />
            </View>
        </View>
    );
}

/** Leaves out the day when it is today, and the year when it is this one. */
function shortMoment(formats: Formats, moment: DateTime, now: DateTime): string {
    if (moment.year !== now.year) {
        return formats.dateAndTime(moment);
    }
    const time = formats.time(moment);
    return moment.hasSame(now, 'day') ? time : `${formats.dayAndMonth(moment)}, ${time}`;
}

const styles = StyleSheet.create({
    row: {gap: 1, paddingHorizontal: 14, paddingVertical: 12},
    name: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6},
});
