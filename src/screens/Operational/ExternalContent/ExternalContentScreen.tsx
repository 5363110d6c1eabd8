import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Placeholder} from '../../../components/Placeholder';
import {QueryPage} from '../../../components/queries/QueryPage';
import {useTexts} from '../../../hooks/useTexts';
import {useExternalLinksQuery} from '../../../store/endpoints/externalLinks';
import {SIZES} from '../../../styles/theme';
import {LinkTile} from './LinkTile';

export function ExternalContentScreen(): ReactElement {
    const texts = useTexts().externalContent;
    const links = useExternalLinksQuery();

    return (
        <QueryPage query={links}>
            {({items}) =>
                items.length === 0 ? (
                    <Placeholder icon="book-open-variant-outline" {...texts.none} />
                ) : (
                    <>
                        <View style={styles.tiles}>
                            {items.map(link => (
                                <LinkTile key={link.id} link={link} />
                            ))}
                        </View>
                        <Banner tone="info" icon="shield-lock-outline" text={texts.ownSignIn} />
                    </>
                )
            }
        </QueryPage>
    );
}

const styles = StyleSheet.create({tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SIZES.gap}});
