import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import type {Tone} from '../styles/theme';
import {figureVariant} from './Figure';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Tag} from './Tag';
import {Text} from './Text';

interface RecordHeaderProps {
    icon: IconName;
    /** The icon's. */
    tone?: Tone;
    caption: string;
    figure: string;
    /** A summary of what is still to be sent has none. */
    status?: {label: string; tone: Tone};
}

/** Opens a receipt or a request: what it is, how much, and where it stands. */
export function RecordHeader({icon, tone, caption, figure, status}: RecordHeaderProps): ReactElement {
    return (
        <View style={[layout.centered, styles.header]}>
            <IconTile icon={icon} tone={tone} size="hero" />
            <Text color="muted" align="center">
                {caption}
            </Text>
            <Text variant={figureVariant(figure)} role="heading" align="center">
                {figure}
            </Text>
            {status && <Tag {...status} />}
        </View>
    );
}

const styles = StyleSheet.create({header: {paddingTop: 12, paddingBottom: 8}});
