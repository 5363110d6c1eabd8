import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {layout} from '../styles/layout';
import {Text} from './Text';

export function SectionTitle({title, trailing}: {title: string; trailing?: ReactNode}): ReactElement {
    return (
        <View style={[layout.spread, styles.heading]}>
            <Text variant="section" role="heading" style={layout.shrink}>
                {title}
            </Text>
            {trailing}
        </View>
    );
}

// A title sits nearer to what it names than to what came before.
const styles = StyleSheet.create({heading: {marginTop: 6, marginBottom: -2, paddingHorizontal: 2}});
