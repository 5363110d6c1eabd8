import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SearchField} from '../../components/forms/SearchField';
import {StaleBanner} from '../../components/queries/StaleBanner';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useTexts} from '../../hooks/useTexts';
import {refresh} from '../../store/api';
import {useBalances} from '../../store/endpoints/balances';
import {useAppDispatch} from '../../store/hooks';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';
import {QuotesTicker} from '../Financial/Market/QuotesTicker';
import {useNextPickup, usePickups} from '../Operational/SeedPickup/usePickups';
import {CategoryTiles} from './CategoryTiles';
import {HomeHeader} from './HomeHeader';
import {NextPickupCard} from './NextPickupCard';
import {SearchResults} from './SearchResults';
import {Today} from './Today';

export function HomeScreen(): ReactElement {
    const texts = useTexts().home;
    const dispatch = useAppDispatch();
    const [typed, setTyped] = useState('');
    const isSearching = typed.trim() !== '';
    const pickups = usePickups();
    const nextPickup = useNextPickup(pickups.currentData?.items);
    const refreshControl = usePullToRefresh(() => dispatch(refresh()));
    // Fetched here so that the balance is on the phone before the signal goes.
    useBalances();

    return (
        <>
            <HomeHeader>
                <SearchField label={texts.search} value={typed} onChange={setTyped} />
            </HomeHeader>
            <ScrollView
                contentContainerStyle={styles.content}
                refreshControl={refreshControl}
                automaticallyAdjustKeyboardInsets
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag">
                {isSearching && <SearchResults typed={typed.trim()} />}
                <View style={[layout.column, isSearching && styles.hidden]}>
                    <StaleBanner query={pickups} />
                    <NextPickupCard pickup={nextPickup} />
                    <CategoryTiles />
                    <QuotesTicker />
                    <Today />
                </View>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, padding: SIZES.margin},
    // Hidden and not unmounted, or each search would end in fetching all of Home again.
    hidden: {display: 'none'},
});
