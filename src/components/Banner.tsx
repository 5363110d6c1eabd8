import {useTheme} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useRoomForText} from '../hooks/useRoomForText';
import {layout} from '../styles/layout';
import {SIZES, type Tone} from '../styles/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Action {
    label: string;
    onPress(): void;
}

interface BannerProps {
    tone: Tone;
    icon?: IconName;
    /** Opens the text in bold. */
    lead?: string;
    text: string;
    action?: Action;
}

const MIN_TEXT_WIDTH = 200;

const ICONS: Record<Tone, IconName> = {
    primary: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle-outline',
    info: 'information-outline',
    neutral: 'information-outline',
};

export function Banner({tone, icon = ICONS[tone], lead, text, action}: BannerProps): ReactElement {
    const {colors} = useTheme().theme;
    const roomForText = useRoomForText(MIN_TEXT_WIDTH);
    useAnnouncement(tone === 'error' ? text : undefined);

    return (
        <View style={[styles.banner, {backgroundColor: colors[`${tone}Tint`]}]}>
            <Icon name={icon} color={tone} size={20} />
            <View style={[layout.spread, styles.body]}>
                <Text variant="caption" color={tone} role={tone === 'error' ? 'alert' : undefined} style={roomForText}>
                    {lead && (
                        <Text variant="label" color={tone}>
                            {lead} ·{' '}
                        </Text>
                    )}
                    {text}
                </Text>
                {action && (
                    <Touchable onPress={() => action.onPress()} style={styles.action}>
                        <Text variant="label" color={tone} style={styles.actionLabel}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        borderRadius: SIZES.fieldRadius,
        paddingHorizontal: 14,
    },
    body: {flex: 1, rowGap: 4, paddingVertical: 11},
    // The touch target reaches into the banner's padding.
    action: {marginVertical: -11, minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center'},
    actionLabel: {textDecorationLine: 'underline'},
});
