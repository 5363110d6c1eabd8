import type {ReactElement} from 'react';
import {IconTile} from '../../../components/IconTile';
import {QueryList} from '../../../components/queries/QueryList';
import {Row} from '../../../components/Row';
import {useDayHeading} from '../../../hooks/useDayHeading';
import {useTexts} from '../../../hooks/useTexts';
import {useNavigation} from '../../../navigation/useNavigation';
import {useNewsInfiniteQuery} from '../../../store/endpoints/market';
import {useJoinedPages} from '../../../store/paging';

export function NewsSegment(): ReactElement {
    const texts = useTexts().news;
    const navigation = useNavigation();
    const dayOf = useDayHeading();
    const pages = useNewsInfiniteQuery();
    const headlines = useJoinedPages(pages);

    return (
        <QueryList
            query={headlines}
            empty={{icon: 'newspaper-variant-outline', ...texts.none}}
            keyOf={headline => headline.id}
            headingOf={headline => dayOf(headline.publishedAt)}
            renderItem={({id, title, excerpt}) => (
                <Row
                    leading={<IconTile icon="newspaper-variant-outline" tone="info" />}
                    title={title}
                    subtitle={excerpt}
                    onPress={() => navigation.push('Financial/Market/Article', {id})}
                />
            )}
        />
    );
}
