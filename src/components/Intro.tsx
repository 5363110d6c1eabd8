import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {Text} from './Text';

interface IntroProps {
    icon?: IconName;
    title: string;
    text: string;
}

/** Opens a screen that asks for one thing. */
export function Intro({icon, title, text}: IntroProps): ReactElement {
    return (
        <View style={styles.intro}>
            {icon && <IconTile icon={icon} size="heading" />}
            <Text variant="headline" role="heading" style={icon && styles.underIcon}>
                {title}
            </Text>
            <Text color="muted">{text}</Text>
        </View>
    );
}

const styles = StyleSheet.create({intro: {gap: 8, paddingTop: 4, paddingBottom: 8}, underIcon: {marginTop: 6}});
