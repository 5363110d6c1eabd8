import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Caption} from '../../../components/Caption';
import {Figure} from '../../../components/Figure';

/** One of a few figures that stand side by side in a card. */
export function Tally({label, value, suffix = ''}: {label: string; value: string; suffix?: string}): ReactElement {
    return (
        <View accessible>
            <Caption>{label}</Caption>
            <Figure variant="title" value={value} suffix={suffix} />
        </View>
    );
}
