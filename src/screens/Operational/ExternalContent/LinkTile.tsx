import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {ExternalLink} from '../../../../domain/externalLinks';
import {Caption} from '../../../components/Caption';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useNavigation} from '../../../navigation/useNavigation';
import type {Tone} from '../../../styles/theme';

/** Two fit side by side on most phones, and one on a narrow phone or with large text. */
const MIN_WIDTH = 150;

const TOPIC_LOOKS: Record<ExternalLink['topic'], {icon: IconName; tone: Tone}> = {
    research: {icon: 'flask-outline', tone: 'info'},
    agronomy: {icon: 'sprout-outline', tone: 'primary'},
    publications: {icon: 'newspaper-variant-outline', tone: 'warning'},
    figures: {icon: 'chart-box-outline', tone: 'info'},
    other: {icon: 'web', tone: 'primary'},
};

export function LinkTile({link}: {link: ExternalLink}): ReactElement {
    const navigation = useNavigation();
    const {fontScale} = useWindowDimensions();

    return (
        <Touchable
            onPress={() => navigation.openModal('Operational/ExternalContent/Browser', {link})}
            style={[styles.tile, {flexBasis: MIN_WIDTH * fontScale}]}>
            <Card style={styles.face}>
                <View style={styles.icons}>
                    <IconTile size="heading" {...TOPIC_LOOKS[link.topic]} />
                    <Icon name="arrow-top-right" color="outline" size={20} />
                </View>
                <View style={styles.words}>
                    <Text variant="section">{link.title}</Text>
                    {link.description !== null && <Caption>{link.description}</Caption>}
                </View>
            </Card>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {flexGrow: 1, flexShrink: 1},
    face: {flexGrow: 1},
    icons: {flexDirection: 'row', justifyContent: 'space-between'},
    words: {gap: 4},
});
