import type {ReactElement} from 'react';
import {Caption} from '../../../components/Caption';
import {MissingData} from '../../../components/queries/MissingData';
import {hasFailed} from '../../../components/queries/query';
import {QueryList} from '../../../components/queries/QueryList';
import {StaleBanner} from '../../../components/queries/StaleBanner';
import {SectionTitle} from '../../../components/SectionTitle';
import {useOnline} from '../../../hooks/useOnline';
import {useTexts} from '../../../hooks/useTexts';
import {refresh} from '../../../store/api';
import {useExchangeRates, useQuotes} from '../../../store/endpoints/market';
import {useAppDispatch} from '../../../store/hooks';
import {ExchangeRateCard} from './ExchangeRateCard';
import {QuoteRow} from './QuoteRow';

export function QuotesSegment(): ReactElement {
    const texts = useTexts();
    const dispatch = useAppDispatch();
    const online = useOnline();
    const quotes = useQuotes();
    const rates = useExchangeRates();
    const hasBannerOnTop = !online || hasFailed(quotes);

    return (
        <QueryList
            query={{...quotes, refetch: () => dispatch(refresh(['Market']))}}
            empty={{icon: 'tag-outline', ...texts.quotes.none}}
            keyOf={quote => quote.symbol}
            renderItem={quote => <QuoteRow quote={quote} />}
            footer={
                quotes.currentData && (
                    <>
                        <SectionTitle
                            title={texts.exchangeRates.title}
                            trailing={<Caption>{texts.exchangeRates.period}</Caption>}
                        />
                        {!hasBannerOnTop && <StaleBanner query={rates} />}
                        {rates.currentData ? (
                            <ExchangeRateCard rates={rates.currentData} />
                        ) : (
                            <MissingData query={rates} />
                        )}
                    </>
                )
            }
        />
    );
}
