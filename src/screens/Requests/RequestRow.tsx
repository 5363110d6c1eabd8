import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/Caption';
import {IconTile} from '../../components/IconTile';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {layout} from '../../styles/layout';
import {SIZES} from '../../styles/theme';
import type {SentOutline} from './outline';

/** Unlike in a `Row`, the tag shares only the first line, and gives way to an amount that would otherwise break. */
export function RequestRow({outline, onPress}: {outline: SentOutline; onPress(): void}): ReactElement {
    const {icon, figure, caption, listCaption, status} = outline;
    return (
        <Touchable onPress={onPress} style={[layout.row, styles.row]}>
            <IconTile icon={icon} tone={status.tone} />
            <View style={[layout.fill, styles.lines]}>
                <View style={layout.spread}>
                    <Text variant="strong" style={layout.shrink}>
                        {figure}
                    </Text>
                    <Tag label={status.label} tone={status.tone} />
                </View>
                <Caption>{listCaption ?? caption}</Caption>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {gap: SIZES.gap, paddingHorizontal: 14, paddingVertical: 11},
    lines: {gap: 2},
});
