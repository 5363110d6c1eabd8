import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import type {IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTexts} from '../../hooks/useTexts';
import type {Tab} from '../../navigation/tabs';
import {useNavigation} from '../../navigation/useNavigation';
import type {Tone} from '../../styles/theme';

const CATEGORIES: Array<{tab: Tab; icon: IconName; tone: Tone}> = [
    {tab: 'Financial', icon: 'wallet-outline', tone: 'info'},
    {tab: 'Operational', icon: 'sprout-outline', tone: 'primary'},
    {tab: 'MyArea', icon: 'account-circle-outline', tone: 'warning'},
];

export function CategoryTiles(): ReactElement {
    const texts = useTexts().tabs;
    const navigation = useNavigation();
    return (
        <View style={styles.tiles}>
            {CATEGORIES.map(({tab, icon, tone}) => (
                <Touchable key={tab} onPress={() => navigation.showTab(tab)} style={styles.tile}>
                    <Card style={styles.face}>
                        <IconTile icon={icon} tone={tone} />
                        <Text variant="label">{texts[tab]}</Text>
                    </Card>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    tile: {flexGrow: 1, minWidth: '31%'},
    face: {alignItems: 'center', gap: 8, paddingHorizontal: 4, paddingVertical: 14},
});
