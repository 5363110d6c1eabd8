import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {layout} from '../../styles/layout';
import {Caption} from '../Caption';
import {Icon} from '../Icon';

export function FieldProblem({text}: {text: string | undefined}): ReactElement | null {
    useAnnouncement(text);
    if (!text) {
        return null;
    }
    return (
        <View style={styles.problem}>
            <Icon name="alert-circle-outline" color="error" size={17} />
            <Caption color="error" role="alert" style={layout.fill}>
                {text}
            </Caption>
        </View>
    );
}

const styles = StyleSheet.create({problem: {flexDirection: 'row', gap: 4}});
