import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {siteOf} from '../../../../domain/externalLinks';
import {ActionBar} from '../../../components/ActionBar';
import {Banner} from '../../../components/Banner';
import {Caption} from '../../../components/Caption';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {useServices} from '../../../hooks/useServices';
import {useTexts} from '../../../hooks/useTexts';
import {layout} from '../../../styles/layout';

interface BrowserToolbarProps {
    url: string;
    canGoBack: boolean;
    onBack(): void;
}

export function BrowserToolbar({url, canGoBack, onBack}: BrowserToolbarProps): ReactElement {
    const texts = useTexts().browser;
    const {links, sharing} = useServices();
    const [hasNoBrowser, setHasNoBrowser] = useState(false);

    async function openOutside(): Promise<void> {
        setHasNoBrowser(!(await links.open(url)));
    }

    return (
        <ActionBar>
            {hasNoBrowser && (
                <Banner
                    tone="error"
                    text={texts.cannotOpen}
                    action={{label: texts.copyAddress, onPress: () => sharing.copyText(url)}}
                />
            )}
            <View style={layout.row}>
                <IconButton
                    icon="arrow-left"
                    color="primary"
                    label={texts.previousPage}
                    disabled={!canGoBack}
                    onPress={onBack}
                />
                <View style={styles.site}>
                    <Icon name="lock-outline" size={16} />
                    {/* The end of a site's name says whose it is, so a long one loses its start. */}
                    <Caption numberOfLines={1} ellipsizeMode="head" style={layout.shrink}>
                        {siteOf(url)}
                    </Caption>
                </View>
                <IconButton icon="open-in-new" color="primary" label={texts.openOutside} onPress={openOutside} />
            </View>
        </ActionBar>
    );
}

const styles = StyleSheet.create({
    site: {flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4},
});
