import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../styles/theme';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

export interface PlaceholderProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    /** What to do, or what would make something appear. */
    hint: string;
    action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** Stands where content would be, and says why there is none. */
export function Placeholder({icon, tone = 'warning', title, hint, action}: PlaceholderProps): ReactElement {
    return (
        <View style={styles.placeholder}>
            <IconTile icon={icon} tone={tone} size="hero" />
            <Text variant="strong" role="heading" align="center" style={styles.title}>
                {title}
            </Text>
            <Text color="muted" align="center">
                {hint}
            </Text>
            {action && (
                <View style={styles.action}>
                    <Button kind="tinted" {...action} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    placeholder: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16, paddingBottom: 64},
    title: {marginTop: 6, fontSize: 19, lineHeight: 25},
    action: {minWidth: 160, marginTop: 10},
});
