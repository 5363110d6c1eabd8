import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/Caption';
import {Card} from '../../components/Card';
import {InitialsAvatar} from '../../components/InitialsAvatar';
import {Text} from '../../components/Text';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';

interface PersonCardProps {
    name: string;
    caption: string;
    accessory?: ReactNode;
}

/** Opens a screen that is about one person. */
export function PersonCard({name, caption, accessory}: PersonCardProps): ReactElement {
    return (
        <Card style={[layout.row, styles.card]}>
            <InitialsAvatar name={name} prominent />
            <View style={layout.fill}>
                <Text variant="strong" style={styles.name}>
                    {name}
                </Text>
                <Caption>{caption}</Caption>
            </View>
            {accessory}
        </Card>
    );
}

const styles = StyleSheet.create({card: {gap: SIZES.gap}, name: {fontSize: 19, lineHeight: 25}});
