import type {ReactElement, ReactNode} from 'react';
import {FlatList, type ListRenderItemInfo, View} from 'react-native';
import type {ItemList} from '../../../domain/lists';
import {useOnline} from '../../hooks/useOnline';
import {usePageStyle} from '../../hooks/usePageStyle';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTexts} from '../../hooks/useTexts';
import {layout} from '../../styles/layout';
import {ActionBar} from '../ActionBar';
import {OnlineButton} from '../OnlineButton';
import {Placeholder, type PlaceholderProps} from '../Placeholder';
import {ListCell} from './ListCell';
import {MissingData} from './MissingData';
import {dataToShow, hasFailed, type Query} from './query';
import {StaleBanner} from './StaleBanner';

const FIRST_SCREENFUL = 15;

interface QueryListProps<Item> {
    query: Query<ItemList<Item>>;
    keyOf(item: Item): string;
    renderItem(item: Item): ReactElement;
    empty: PlaceholderProps;
    /** Neighbours with the same heading share a card under it. */
    headingOf?(item: Item): string;
    /** Gives each item a card of its own. */
    separate?: boolean;
    /** Filters and totals, above the list in every state. */
    header?: ReactNode;
    footer?: ReactNode;
    action?: ReactNode;
}

/** A screen that is a list, in its five states: loading, content, empty, failed and offline. */
export function QueryList<Item>({
    query,
    keyOf,
    renderItem,
    empty,
    headingOf,
    separate,
    header,
    footer,
    action,
}: QueryListProps<Item>): ReactElement {
    const texts = useTexts().common;
    const online = useOnline();
    const pageStyle = usePageStyle(Boolean(action));
    const refreshControl = usePullToRefresh(query.refetch);
    const items = dataToShow(query)?.items;

    function sharesCard(item: Item, neighbour: Item | undefined): boolean {
        return !separate && neighbour !== undefined && headingOf?.(item) === headingOf?.(neighbour);
    }

    function renderCell({item, index}: ListRenderItemInfo<Item>): ReactElement {
        return (
            <ListCell
                heading={headingOf?.(item)}
                opensCard={!sharesCard(item, items?.[index - 1])}
                closesCard={!sharesCard(item, items?.[index + 1])}>
                {renderItem(item)}
            </ListCell>
        );
    }

    function continueAtEnd(): void {
        if (query.hasNextPage && online && !query.isFetching && !hasFailed(query)) {
            query.fetchNextPage?.();
        }
    }

    return (
        <>
            <FlatList
                data={items}
                keyExtractor={item => keyOf(item)}
                renderItem={renderCell}
                initialNumToRender={FIRST_SCREENFUL}
                onEndReached={continueAtEnd}
                refreshControl={refreshControl}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={pageStyle}
                ListHeaderComponent={
                    <View style={layout.column}>
                        <StaleBanner query={query} />
                        {header}
                        {/* Gets a gap before it only when something stands above. */}
                        <View />
                    </View>
                }
                ListEmptyComponent={items ? <Placeholder {...empty} /> : <MissingData query={query} />}
                ListFooterComponent={
                    <View style={layout.column}>
                        {items && query.hasNextPage && (
                            <OnlineButton
                                kind="plain"
                                label={texts.showMore}
                                busy={query.isFetching}
                                onPress={() => query.fetchNextPage?.()}
                            />
                        )}
                        {footer}
                    </View>
                }
            />
            {action && <ActionBar>{action}</ActionBar>}
        </>
    );
}
